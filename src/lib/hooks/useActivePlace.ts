import { activePlaceOf } from '../places/active';
import { validActiveId } from '../places/favourites';
import type { Place } from '../places/types';
import { usePlaces } from '../stores/places';
import { useSettings } from '../stores/settings';

/** Checked against the favourites, since the app can quit between saving the one and the other. */
export function useActivePlaceId(): string {
  const savedId = useSettings((settings) => settings.activePlaceId);
  return usePlaces(({ favourites }) => validActiveId(favourites, savedId));
}

export function useActivePlace(): Place | undefined {
  const favourites = usePlaces((places) => places.favourites);
  const latestFix = usePlaces((places) => places.fixes[0]);
  return activePlaceOf(useActivePlaceId(), favourites, latestFix);
}
