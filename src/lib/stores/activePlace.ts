import { activePlaceOf } from '../places/active';
import type { Place } from '../places/types';

import { usePlaces } from './places';
import { useSettings } from './settings';

/** For code outside React. Components have `useActivePlace`. */
export function getActivePlace(): Place | undefined {
  const { favourites, fixes } = usePlaces.getState();
  return activePlaceOf(useSettings.getState().activePlaceId, favourites, fixes[0]);
}
