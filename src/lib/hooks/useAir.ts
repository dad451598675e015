import { lastStoredAirHour, nearestHour } from '../air/moment';
import type { AirMoment, AirSeries } from '../air/types';
import { isOld } from '../freshness';
import { isSamePlace } from '../places/coordinates';
import type { Place } from '../places/types';
import { savedQueryOptions } from '../queries/options';
import type { Forecast } from '../weather/types';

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

export interface AirBeside {
  /** The present hour, if the saved air has it. */
  moment: AirMoment | undefined;
  /** When the air was fetched, if that is long before the time in Weather's status pill. */
  oldSince: number | undefined;
  isLoading: boolean;
}

/** The air as Weather shows it, where it has no status pill of its own. */
export function useAirBeside(place: Place, forecast: Forecast): AirBeside {
  const query = useAir(place);
  // A neighbour's air must not pass for this place's.
  const series = isSamePlace(query.place, place) ? query.data : undefined;
  const shown = useAirMoment(series);
  const moment = shown?.isOutOfDate ? undefined : shown;
  const isBehind =
    series && series.fetchedAt < forecast.fetchedAt && isOld(series, forecast.fetchedAt);
  return {
    moment,
    oldSince: isBehind ? series.fetchedAt : undefined,
    isLoading: !moment && !query.isOffline,
  };
}
