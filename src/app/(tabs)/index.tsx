import { memo, type ReactElement } from 'react';

import { PlaceScreen } from '@/components/layout/PlaceScreen';
import { useLagWhileHidden } from '@/components/layout/TabPage';
import { NoPlace } from '@/components/places/emptyScreens';
import { WeatherCards } from '@/components/weather/WeatherCards';
import { WeatherSkeleton } from '@/components/weather/WeatherSkeleton';
import { useActivePlace } from '@/lib/hooks/useActivePlace';
import { useForecast } from '@/lib/hooks/useForecast';
import type { Place } from '@/lib/places/types';

export default function WeatherTab(): ReactElement {
  const place = useLagWhileHidden(useActivePlace());
  return place ? <WeatherAt place={place} /> : <NoPlace />;
}

const WeatherAt = memo(function WeatherAt({ place }: { place: Place }): ReactElement {
  const query = useForecast(place);
  return (
    <PlaceScreen query={query} skeleton={<WeatherSkeleton place={place} />}>
      {query.data && <WeatherCards place={query.place} forecast={query.data} />}
    </PlaceScreen>
  );
});
