import type { ReactElement } from 'react';

import { AirCards } from '@/components/air/AirCards';
import { NoPlace } from '@/components/places/NoPlace';
import { PlaceScreen } from '@/components/places/PlaceScreen';
import { SkeletonCards } from '@/components/ui/Skeleton';
import { useActivePlace } from '@/lib/hooks/useActivePlace';
import { useAir } from '@/lib/hooks/useAir';
import { useForecast } from '@/lib/hooks/useForecast';
import type { Place } from '@/lib/places/types';

/** The AQI, the pollutants and UV. */
const CARD_HEIGHTS = [350, 254, 280];

export default function AirTab(): ReactElement {
  const place = useActivePlace();
  return place ? <AirAt place={place} /> : <NoPlace />;
}

function AirAt({ place }: { place: Place }): ReactElement {
  // Only the forecast tells the true time, and a link can open Air before Weather.
  useForecast(place);
  const query = useAir(place);
  return (
    <PlaceScreen query={query} skeleton={<SkeletonCards heights={CARD_HEIGHTS} />}>
      {query.data && <AirCards place={query.place} series={query.data} />}
    </PlaceScreen>
  );
}
