import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { activePlaceOf } from '../places/active';
import { neighboursOf } from '../places/fixes';
import { watchDevice } from '../queries/client';
import { PLACE_DATA_KINDS, queryKeyOf } from '../queries/keys';
import { keepPruning } from '../queries/pruning';
import { createQueryPersister, type QueryPersister } from '../storage/queryPersister';
import { loadPlaces, usePlaces } from '../stores/places';
import { loadSettings, useSettings } from '../stores/settings';

import { afterPaint, useAfterPaint } from './useAfterPaint';
import { useSources } from './useSources';

export interface Launch {
  /** `success` once the first screen can show; `error` when the storage keeps failing. */
  status: 'pending' | 'error' | 'success';
  /** Until this is true, nothing may be fetched: a saved answer could make it needless. */
  isFullyRestored: boolean;
  retry(): void;
}

async function loadFirstScreen(rows: QueryPersister): Promise<true> {
  await Promise.all([loadSettings(), loadPlaces()]);
  const { favourites, fixes } = usePlaces.getState();
  const place = activePlaceOf(useSettings.getState().activePlaceId, favourites, fixes[0]);
  const shown = place ? [place, ...neighboursOf(place, favourites, fixes)] : [];
  await rows.restore(shown.flatMap((at) => PLACE_DATA_KINDS.map((kind) => queryKeyOf(kind, at))));
  return true;
}

async function loadTheRest(rows: QueryPersister): Promise<true> {
  // The frame on its way holds the hourly forecast.
  await new Promise<void>(afterPaint);
  await rows.restore();
  return true;
}

/** Reads what the first screen needs, and the rest of the saved data once that screen is up. */
export function useLaunch(): Launch {
  const sources = useSources();
  const queryClient = useQueryClient();
  const [rows] = useState(() => createQueryPersister(queryClient));

  const { status, refetch } = useQuery({
    queryKey: ['launch', 'firstScreen'],
    queryFn: () => loadFirstScreen(rows),
    staleTime: 'static',
    retry: 4,
    retryDelay: 250,
  });

  const { isSuccess: isFullyRestored } = useQuery({
    queryKey: ['launch', 'theRest'],
    queryFn: () => loadTheRest(rows),
    staleTime: 'static',
    enabled: useAfterPaint(status === 'success'),
  });

  useEffect(() => {
    if (!isFullyRestored) return undefined;
    const stops = [rows.keepSaving(), keepPruning(queryClient), watchDevice(sources)];
    return () => stops.forEach((stop) => stop());
  }, [isFullyRestored, rows, queryClient, sources]);

  return { status, isFullyRestored, retry: () => void refetch() };
}
