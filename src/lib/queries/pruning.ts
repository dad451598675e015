import type { QueryClient } from '@tanstack/react-query';

import { placeKey } from '../places/coordinates';
import { fixesWorthKeeping } from '../places/fixes';
import type { Coordinates } from '../places/types';
import { changePlaces, usePlaces } from '../stores/places';

import { PLACE_DATA_KINDS, queryKeyOf, type PlaceDataKind } from './keys';

function prune(queryClient: QueryClient): void {
  const { favourites, fixes } = usePlaces.getState();
  const has =
    (kind: PlaceDataKind) =>
    (fix: Coordinates): boolean =>
      queryClient.getQueryData(queryKeyOf(kind, fix)) !== undefined;

  const keptFixes = fixesWorthKeeping(fixes, [has('forecast'), has('air')]);
  if (keptFixes.length < fixes.length) changePlaces({ fixes: keptFixes });

  const keptKeys: unknown[] = [...favourites, ...keptFixes].map(placeKey);
  for (const kind of PLACE_DATA_KINDS) {
    queryClient.removeQueries({
      queryKey: [kind],
      predicate: ({ queryKey }) => !keptKeys.includes(queryKey[1]),
    });
  }
}

/** Drops the data of places that are no longer of use, until the returned function is called. */
export function keepPruning(queryClient: QueryClient): () => void {
  prune(queryClient);
  const stops = [
    usePlaces.subscribe(() => prune(queryClient)),
    queryClient.getQueryCache().subscribe((event) => {
      const isAnswer = event.type === 'updated' && event.action.type === 'success';
      if (isAnswer && PLACE_DATA_KINDS.includes(event.query.queryKey[0])) prune(queryClient);
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
