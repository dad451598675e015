import { lastStoredAirHour, nearestHour } from '../air/moment';
import type { AirMoment, AirSeries } from '../air/types';
import type { Place } from '../places/types';
import { savedQueryOptions } from '../queries/options';

import { useClock } from './useClock';
import { usePlaceQuery, type PlaceQuery } from './useSavedQuery';
import { useSources } from './useSources';

export interface ShownAirMoment extends AirMoment {
  isOutOfDate: boolean;
}

export function useAir(place: Place): PlaceQuery<AirSeries> {
  const sources = useSources();
  return usePlaceQuery(place, (at) =>
    savedQueryOptions('air', (signal) => sources.air(at, signal), at),
  );
}

/** The hour nearest to now or, once the clock has left the series, its last one. */
export function useAirMoment(series: AirSeries | undefined): ShownAirMoment | undefined {
  const current = useClock((now) => series && nearestHour(series, now));
  if (!series) return undefined;
  const hour = current ?? lastStoredAirHour(series);
  return hour && { hours: series.hours, zone: series.zone, hour, isOutOfDate: !current };
}
