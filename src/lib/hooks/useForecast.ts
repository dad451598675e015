import { useQuery, useQueryClient, type UseQueryOptions } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { currentTime } from '../clock';
import { isOld } from '../freshness';
import type { Place } from '../places/types';
import { savedQueryOptions } from '../queries/options';
import type { Sources } from '../sources/types';
import { momentAt, type WeatherMoment } from '../weather/moment';
import type { Forecast } from '../weather/types';

import { useClock } from './useClock';
import { useIsOnline, usePlaceQuery, type PlaceQuery } from './useSavedQuery';
import { useSources } from './useSources';

function forecastQuery(sources: Sources, place: Place): UseQueryOptions<Forecast> {
  return savedQueryOptions('forecast', (signal) => sources.forecast(place, signal), place);
}

export function useForecast(place: Place): PlaceQuery<Forecast> {
  const sources = useSources();
  return usePlaceQuery(place, (at) => forecastQuery(sources, at));
}

export function useWeatherMoment(forecast: Forecast | undefined): WeatherMoment | undefined {
  return useClock(useShallow((now) => forecast && momentAt(forecast, now)));
}

/** Never fetches. */
export function useSavedForecast(place: Place): Forecast | undefined {
  return useQuery({ ...forecastQuery(useSources(), place), enabled: false }).data;
}

/** Fetches these places' old or missing forecasts. One at a time: the provider refuses a burst. */
export function useRenewOldForecasts(places: Place[]): void {
  const sources = useSources();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  useEffect(() => {
    let isWanted = isOnline;
    async function renew(): Promise<void> {
      for (const place of places) {
        const options = forecastQuery(sources, place);
        const saved = queryClient.getQueryData<Forecast>(options.queryKey);
        if (isWanted && (!saved || isOld(saved, currentTime()))) {
          await queryClient.fetchQuery({ ...options, retry: 1 });
        }
      }
    }
    // Two failures in a row end it, and the remaining rows keep their dates.
    renew().catch(() => undefined);
    return () => {
      isWanted = false;
    };
  }, [places, isOnline, sources, queryClient]);
}
