import { activePlaceOf } from '../places/active';
import { validActiveId } from '../places/favourites';
import type { Place } from '../places/types';
import { usePlaces } from '../stores/places';
import { useSettings } from '../stores/settings';

export function useIsActive(id: string): boolean {
  const favourites = usePlaces((places) => places.favourites);
  return useSettings(({ activePlaceId }) => validActiveId(favourites, activePlaceId) === id);
}

/** A React key that changes with the place, but not when a fix moves within its town. */
export function usePlaceIdentity(): string {
  const id = useSettings((settings) => settings.activePlaceId);
  return `${id}/${useActivePlace()?.name}`;
}

export function useActivePlace(): Place | undefined {
  const favourites = usePlaces((places) => places.favourites);
  const latestFix = usePlaces((places) => places.fixes[0]);
  const id = useSettings((settings) => settings.activePlaceId);
  return activePlaceOf(id, favourites, latestFix);
}
