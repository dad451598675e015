import uuid from 'react-native-uuid';

import {
  favouriteAt,
  validActiveId,
  withFavourite,
  withFavouriteMoved,
  withoutFavourite,
} from '../places/favourites';
import { namedForSaving } from '../places/fixes';
import type { Favourite, Place } from '../places/types';

import { changePlaces, usePlaces } from './places';
import { changeSettings, useSettings } from './settings';

/** The favourite at that place, new or not; undefined when there was no room for it. */
export function saveFavourite(place: Place): Favourite | undefined {
  const added = { ...namedForSaving(place), id: uuid.v4(), createdAt: new Date().toISOString() };
  const before = usePlaces.getState().favourites;
  const favourites = withFavourite(before, added);
  if (favourites !== before) changePlaces({ favourites });
  return favouriteAt(favourites, place);
}

export function deleteFavourite(id: string): void {
  const favourites = withoutFavourite(usePlaces.getState().favourites, id);
  changePlaces({ favourites });
  changeSettings({
    activePlaceId: validActiveId(favourites, useSettings.getState().activePlaceId),
  });
}

export function moveFavourite(id: string, to: number): void {
  changePlaces({ favourites: withFavouriteMoved(usePlaces.getState().favourites, id, to) });
}
