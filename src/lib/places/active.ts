import { validActiveId } from './favourites';
import { placeOfFix } from './fixes';
import type { Coordinates, Favourite, Place } from './types';

/** Undefined when the current location is active but no position was ever found. */
export function activePlaceOf(
  activeId: string,
  favourites: Favourite[],
  latestFix?: Coordinates,
): Place | undefined {
  const id = validActiveId(favourites, activeId);
  return (
    favourites.find((favourite) => favourite.id === id) ?? (latestFix && placeOfFix(latestFix))
  );
}
