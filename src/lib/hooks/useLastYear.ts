import { useQuery } from '@tanstack/react-query';

import { yearBefore, type IsoDate } from '../calendar';
import type { Place } from '../places/types';
import { savedQueryOptions } from '../queries/options';
import type { LastYear } from '../weather/types';

import { useSources } from './useSources';

/** The past does not change, so one answer serves the whole day. */
export function useLastYear(
  place: Place,
  today: IsoDate,
): { lastYear: LastYear | undefined; isLoading: boolean } {
  const sources = useSources();
  const date = yearBefore(today);
  const { data, isFetching, errorUpdateCount } = useQuery({
    ...savedQueryOptions('lastYear', (signal) => sources.lastYear(place, date, signal), place),
    enabled: ({ state }) => state.data?.date !== date,
  });
  return {
    lastYear: data?.date === date ? data : undefined,
    isLoading: isFetching && errorUpdateCount === 0,
  };
}
