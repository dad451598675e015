import { onlineManager, useQueries, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { neighboursOf } from '../places/fixes';
import type { Place } from '../places/types';
import { usePlaces } from '../stores/places';

/** What a screen needs to know of one source. There is no error: a failure is being offline. */
export interface SavedQuery<T> {
  data: T | undefined;
  isOffline: boolean;
  isFetching: boolean;
  refresh(): Promise<unknown>;
}

export interface PlaceQuery<T> extends SavedQuery<T> {
  /** Whose data this is. Show this name, not that of the place asked for. */
  place: Place;
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

export function useSavedQuery<T>(options: UseQueryOptions<T>): SavedQuery<T> {
  const { data, isError, errorUpdateCount, isFetching, refetch } = useQuery(options);
  const isOnline = useIsOnline();
  // A query without data forgets its error while it tries again.
  const hasFailed = data === undefined ? errorUpdateCount > 0 : isError;
  return {
    data,
    isOffline: hasFailed || !isOnline,
    isFetching,
    // On a weak signal, starting again at each tap would never let an answer arrive.
    refresh: () => refetch({ cancelRefetch: false }),
  };
}

/** Until a new fix has data of its own, it shows the nearest that is saved. */
export function usePlaceQuery<T>(
  place: Place,
  optionsFor: (place: Place) => UseQueryOptions<T>,
): PlaceQuery<T> {
  const query = useSavedQuery(optionsFor(place));
  const { favourites, fixes } = usePlaces();
  const neighbours = query.data ? [] : neighboursOf(place, favourites, fixes);
  const saved = useQueries({
    queries: neighbours.map((neighbour) => ({ ...optionsFor(neighbour), enabled: false })),
  });

  const nearest = saved.findIndex(({ data }) => data !== undefined);
  return {
    ...query,
    place: neighbours[nearest] ?? place,
    data: saved[nearest]?.data ?? query.data,
  };
}
