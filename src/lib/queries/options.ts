import type { UseQueryOptions } from '@tanstack/react-query';

import type { Coordinates } from '../places/types';

import { queryKeyOf, SAVED_QUERIES, type SavedData, type SavedKind } from './savedQueries';
import { isDue } from './schedule';

/** React Query's options for a saved query, as its declaration and the schedule have them. */
export function savedQueryOptions<Kind extends SavedKind>(
  kind: Kind,
  fetch: (signal: AbortSignal) => Promise<SavedData[Kind]>,
  place?: Coordinates,
): UseQueryOptions<SavedData[Kind]> {
  return {
    queryKey: queryKeyOf(kind, place),
    async queryFn({ client, queryKey, signal }) {
      const fresh = await fetch(signal);
      const saved = client.getQueryData<SavedData[Kind]>(queryKey);
      if (saved && SAVED_QUERIES[kind].mayReplace?.(saved, fresh) === false) {
        throw new Error('The answer is worse than the saved one');
      }
      SAVED_QUERIES[kind].onAccepted?.(fresh);
      return fresh;
    },
    staleTime: (query) => (isDue(query, 'screenOpened') ? 0 : Infinity),
    retryOnMount: (query) => isDue(query, 'screenOpened'),
    // `keepFresh` sees to these.
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  };
}
