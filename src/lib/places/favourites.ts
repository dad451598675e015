import { isSamePlace } from './coordinates';
import type { Coordinates, Favourite } from './types';

export const MAX_FAVOURITES = 20;

/** The active place's id when Sabo follows the device's position. */
export const CURRENT = 'current';

type Unordered = Omit<Favourite, 'sortOrder'>;

function numbered(favourites: Unordered[]): Favourite[] {
  return favourites.map((favourite, sortOrder) => ({ ...favourite, sortOrder }));
}

export function favouriteAt(favourites: Favourite[], position: Coordinates): Favourite | undefined {
  return favourites.find((favourite) => isSamePlace(favourite, position));
}

/** The same list when the place is in it already, or there is no room. */
export function withFavourite(favourites: Favourite[], added: Unordered): Favourite[] {
  const isRefused = favouriteAt(favourites, added) || favourites.length >= MAX_FAVOURITES;
  return isRefused ? favourites : numbered([...favourites, added]);
}

export function withoutFavourite(favourites: Favourite[], id: string): Favourite[] {
  return numbered(favourites.filter((favourite) => favourite.id !== id));
}

export function withFavouriteMoved(favourites: Favourite[], id: string, to: number): Favourite[] {
  const reordered = withoutFavourite(favourites, id);
  reordered.splice(Math.max(0, to), 0, ...favourites.filter((favourite) => favourite.id === id));
  return numbered(reordered);
}

/**
 * An id whose favourite is gone gives way to the first favourite, or to the current location.
 * Readers check it too, since the app can quit between saving the list and saving the id.
 */
export function validActiveId(favourites: Favourite[], id: string): string {
  const isValid = id === CURRENT || favourites.some((favourite) => favourite.id === id);
  return isValid ? id : (favourites[0]?.id ?? CURRENT);
}
