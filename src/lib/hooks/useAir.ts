import { useQuery, type UseQueryOptions } from '@tanstack/react-query';

import { lastStoredAirHour, nearestHour } from '../air/moment';
import type { AirMoment, AirSeries } from '../air/types';
import { isOld } from '../freshness';
import { isSamePlace } from '../places/coordinates';
import type { Place } from '../places/types';
import { savedQueryOptions } from '../queries/options';
import type { Sources } from '../sources/types';
import type { Forecast } from '../weather/types';

import { useClock } from './useClock';
import { usePlaceQuery, type PlaceQuery } from './useSavedQuery';
import { useSources } from './useSources';

export interface ShownAirMoment extends AirMoment {
  isOutOfDate: boolean;
}

function airQuery(sources: Sources, place: Place): UseQueryOptions<AirSeries> {
  return savedQueryOptions('air', (signal) => sources.air(place, signal), place);
}

export function useAir(place: Place): PlaceQuery<AirSeries> {
  const sources = useSources();
  return usePlaceQuery(place, (at) => airQuery(sources, at));
}

function isBehind(series: AirSeries, { fetchedAt }: Forecast): boolean {
  return series.fetchedAt < fetchedAt && isOld(series, fetchedAt);
}

/** The present hour of the saved air, unless it is much older than the forecast. Never fetches. */
export function useSavedAirMoment(
  place: Place,
  forecast: Forecast | undefined,
): AirMoment | undefined {
  const { data } = useQuery({ ...airQuery(useSources(), place), enabled: false });
  const moment = useAirMoment(data && forecast && !isBehind(data, forecast) ? data : undefined);
  return moment?.isOutOfDate ? undefined : moment;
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
  return {
    moment,
    oldSince: series && isBehind(series, forecast) ? series.fetchedAt : undefined,
    isLoading: !moment && !query.isOffline,
  };
}
