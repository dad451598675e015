import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { placeKey } from '../places/coordinates';
import { fixesWorthKeeping } from '../places/fixes';
import type { Coordinates } from '../places/types';
import { setAsidePrefix } from '../storage/backedUpRow';
import { removeRows, rowNames } from '../storage/rows';
import { PLACES_ROW, type Places } from '../storage/userFormats';
import { changePlaces, placesOnDisk, usePlaces } from '../stores/places';

import { queryKeysOf, rowNameOf } from './queryPersister';
import { declarationOf, queryKeyOf } from './savedQueries';

function keysOf({ favourites, fixes }: Places): unknown[] {
  return [...favourites, ...fixes].map(placeKey);
}

/** An older fix is kept until a newer one has its data on disk, and not merely in memory. */
function usefulFixes(
  queryClient: QueryClient,
  fixes: Coordinates[],
  rows: readonly string[],
): Coordinates[] {
  return fixesWorthKeeping(
    fixes,
    (['forecast', 'air'] as const).flatMap((kind) => [
      (fix) => rows.includes(rowNameOf(queryKeyOf(kind, fix))),
      (fix) => queryClient.getQueryData(queryKeyOf(kind, fix)) !== undefined,
    ]),
  );
}

/** Gives the function that drops the data of places no longer in use. It goes by the disk alone. */
export function createPruner(queryClient: QueryClient): () => void {
  const everListed = new Set(keysOf(usePlaces.getState()));
  let lastRun = Promise.resolve();

  async function prune(): Promise<void> {
    const places = await placesOnDisk();
    const rows = await rowNames();
    if (places !== usePlaces.getState()) return;

    const listed = keysOf(places);
    listed.forEach((key) => everListed.add(key));
    const fixes = usefulFixes(queryClient, places.fixes, rows);
    // Their rows go at the next run, once the shorter list is on disk.
    if (fixes.length < places.fixes.length) return changePlaces({ fixes });

    // An unknown place may be a favourite in a text that could not be read.
    const isListWhole = !rows.some((name) => name.startsWith(setAsidePrefix(PLACES_ROW)));
    const isUnused = (queryKey: QueryKey): boolean =>
      declarationOf(queryKey)?.isPerPlace === true &&
      !listed.includes(queryKey[1]) &&
      (isListWhole || everListed.has(queryKey[1]));

    queryClient.removeQueries({ predicate: ({ queryKey }) => isUnused(queryKey) });
    await removeRows(queryKeysOf(rows).filter(isUnused).map(rowNameOf));
  }

  return () => {
    // What a failing storage leaves behind goes at a later run.
    lastRun = lastRun.then(prune).catch(() => undefined);
  };
}
