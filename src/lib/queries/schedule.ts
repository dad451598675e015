import type { QueryState, UseQueryOptions } from '@tanstack/react-query';

import { DAY, isYoungerThan, MINUTE, SECOND } from '../calendar';
import { seriesDueAt } from '../freshness';
import type { Zone } from '../zone';

const RETRY_GAP = 2 * MINUTE;

interface Fetched {
  fetchedAt: number;
}

type Schedule<T> = Omit<UseQueryOptions<T>, 'queryKey'>;

/** Query options that fetch when `dueAt` says so, and at no other moment. */
export function refreshWhenDue<T extends Fetched>(
  dueAt: (data: T, state: QueryState<T>) => number,
  retryGapWithData: number = RETRY_GAP,
): Schedule<T> {
  function timeLeft({ state }: { state: QueryState<T> }): number {
    const now = Date.now();
    if (state.status === 'error') {
      return state.errorUpdatedAt + (state.data ? retryGapWithData : RETRY_GAP) - now;
    }
    // A stamp in the future was made by a wrong clock.
    return !state.data || state.data.fetchedAt > now ? 0 : dueAt(state.data, state) - now;
  }

  const isDue = (query: { state: QueryState<T> }): boolean => timeLeft(query) <= 0;

  return {
    staleTime: (query) => (isDue(query) ? 0 : Infinity),
    refetchOnMount: (query) => isDue(query) && 'always',
    refetchOnWindowFocus: (query) => isDue(query) && 'always',
    refetchOnReconnect: (query) => (query.state.status === 'error' || isDue(query)) && 'always',
    refetchInterval: (query) =>
      query.state.fetchStatus === 'idle' && Math.min(DAY, Math.max(SECOND, timeLeft(query))),
  };
}

/** Weather and air also refresh whenever the app is opened. */
export function seriesSchedule<T extends Fetched & { zone: Zone }>(): Schedule<T> {
  return {
    // No update yet means that the data came from storage, at a cold start.
    ...refreshWhenDue<T>((data, { dataUpdateCount }) => (dataUpdateCount ? seriesDueAt(data) : 0)),
    // Closing a system dialog also looks like a return to the app.
    refetchOnWindowFocus: ({ state }) =>
      !isYoungerThan(MINUTE, state.data?.fetchedAt ?? 0, Date.now()) && 'always',
  };
}
