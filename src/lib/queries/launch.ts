import type { QueryClient } from '@tanstack/react-query';

import { correctClock } from '../clock';
import { neighboursOf } from '../places/fixes';
import { rowNames } from '../storage/rows';
import { getActivePlace } from '../stores/activePlace';
import { loadPlaces, usePlaces } from '../stores/places';
import { loadSettings } from '../stores/settings';
import type { Forecast } from '../weather/types';

import { createPruner } from './pruning';
import { keepSaving, queryKeysOf, restoreQueries } from './queryPersister';
import { queryKeyOf, SAVED_KINDS, type SavedKind } from './savedQueries';

const READ_TRIES = 5;
const READ_PAUSE = 250;

async function loadStores(triesLeft: number = READ_TRIES): Promise<void> {
  try {
    await Promise.all([loadSettings(), loadPlaces()]);
  } catch (error) {
    if (triesLeft === 1) throw error;
    await new Promise((resolve) => setTimeout(resolve, READ_PAUSE));
    await loadStores(triesLeft - 1);
  }
}

/** Reads all that the first screen shows. Rejects when the settings or places cannot be read. */
export async function launch(queryClient: QueryClient): Promise<void> {
  await loadStores();
  const { favourites, fixes } = usePlaces.getState();
  const place = getActivePlace();

  for (const shown of [place, ...(place ? neighboursOf(place, favourites, fixes) : [])]) {
    await restoreQueries(
      queryClient,
      SAVED_KINDS.map((kind) => queryKeyOf(kind, shown)),
    );
    // A farther place's data shows only where no nearer one has any.
    const has = (kind: SavedKind): boolean =>
      queryClient.getQueryData(queryKeyOf(kind, shown)) !== undefined;
    if (has('forecast') && has('air')) break;
  }
  correctClock(queryClient.getQueryData<Forecast>(queryKeyOf('forecast', place)));
}

async function restoreOtherPlaces(queryClient: QueryClient): Promise<void> {
  // One at a time, so that a phone can answer a touch between two rows.
  for (const queryKey of queryKeysOf(await rowNames().catch(() => []))) {
    await restoreQueries(queryClient, [queryKey]);
  }
}

/** After launch: keeps the cache and its rows in step, until the returned function is called. */
export function keepStored(queryClient: QueryClient): () => void {
  const prune = createPruner(queryClient);
  void restoreOtherPlaces(queryClient).then(prune);
  const stops = [keepSaving(queryClient, prune), usePlaces.subscribe(prune)];
  return () => stops.forEach((stop) => stop());
}
