import type { ReactElement } from 'react';

import { NoPlace } from '@/components/places/NoPlace';
import { PlaceScreen } from '@/components/places/PlaceScreen';
import { WeatherCards } from '@/components/weather/WeatherCards';
import { WeatherSkeleton } from '@/components/weather/WeatherSkeleton';
import { useActivePlace } from '@/lib/hooks/useActivePlace';
import { useForecast } from '@/lib/hooks/useForecast';
import type { Place } from '@/lib/places/types';

export default function WeatherTab(): ReactElement {
  const place = useActivePlace();
  return place ? <WeatherAt place={place} /> : <NoPlace />;
}

function WeatherAt({ place }: { place: Place }): ReactElement {
  const query = useForecast(place);
  return (
    <PlaceScreen query={query} skeleton={<WeatherSkeleton place={place} />}>
      {query.data && <WeatherCards place={query.place} forecast={query.data} />}
    </PlaceScreen>
  );
}
