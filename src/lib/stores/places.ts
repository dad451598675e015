import { isSamePlace } from '../places/coordinates';
import { withLatestFix } from '../places/fixes';
import type { Coordinates } from '../places/types';
import { PLACES_ROW, type Places } from '../storage/userFormats';

import { createSavedStore } from './savedStore';

export const {
  useStore: usePlaces,
  load: loadPlaces,
  update: changePlaces,
  onDisk: placesOnDisk,
} = createSavedStore<Places>(PLACES_ROW, (saved) => ({
  favourites: saved.favourites ?? [],
  fixes: saved.fixes ?? [],
}));

export function rememberFix(position: Coordinates): void {
  const { fixes } = usePlaces.getState();
  const hasMoved = !fixes[0] || !isSamePlace(fixes[0], position);
  if (hasMoved) changePlaces({ fixes: withLatestFix(fixes, position) });
}
