import { useQuery, type UseQueryOptions } from '@tanstack/react-query';

import type { Place } from '../places/types';
import { queryKeyOf } from '../queries/keys';
import { seriesSchedule } from '../queries/schedule';
import type { Sources } from '../sources/types';
import type { Forecast } from '../weather/types';

import { usePlaceQuery, type PlaceQuery } from './useSavedQuery';
import { useSources } from './useSources';

function forecastQuery(sources: Sources, place: Place): UseQueryOptions<Forecast> {
  return {
    ...seriesSchedule<Forecast>(),
    queryKey: queryKeyOf('forecast', place),
    queryFn: ({ signal }) => sources.forecast(place, signal),
  };
}

export function useForecast(place: Place): PlaceQuery<Forecast> {
  const sources = useSources();
  return usePlaceQuery(place, (at) => forecastQuery(sources, at));
}

/** Never fetches. */
export function useSavedForecast(place: Place): Forecast | undefined {
  return useQuery({ ...forecastQuery(useSources(), place), enabled: false }).data;
}
