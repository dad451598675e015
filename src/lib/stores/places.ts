import { withLatestFix } from '../places/fixes';
import type { Coordinates } from '../places/types';
import { PLACES_FORMAT, type Places } from '../storage/userFormats';

import { createSavedStore } from './savedStore';

export const {
  useStore: usePlaces,
  load: loadPlaces,
  update: changePlaces,
} = createSavedStore<Places>('sabo/places', PLACES_FORMAT, (saved) => ({
  favourites: saved.favourites ?? [],
  fixes: saved.fixes ?? [],
}));

export function rememberFix(position: Coordinates): void {
  changePlaces({ fixes: withLatestFix(usePlaces.getState().fixes, position) });
}
