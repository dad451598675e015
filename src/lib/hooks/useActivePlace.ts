import { useState } from 'react';

import { activePlaceOf } from '../places/active';
import { validActiveId } from '../places/favourites';
import type { Place } from '../places/types';
import { usePlaces } from '../stores/places';
import { useSettings } from '../stores/settings';

export function useIsActive(id: string): boolean {
  const favourites = usePlaces((places) => places.favourites);
  return useSettings(({ activePlaceId }) => validActiveId(favourites, activePlaceId) === id);
}

/** Changes with the place, but not when a fix moves within its town. */
export function usePlaceIdentity(): string {
  const id = useSettings((settings) => settings.activePlaceId);
  return `${id}/${useActivePlace()?.name}`;
}

/** State that starts anew at another place. A key would rebuild the screen, at twice the cost. */
export function useStateAtPlace<T>(initial: T): [T, (value: T) => void] {
  const identity = usePlaceIdentity();
  const [state, setState] = useState({ identity, value: initial });
  if (state.identity !== identity) setState({ identity, value: initial });
  return [state.value, (value) => setState({ identity, value })];
}

export function useActivePlace(): Place | undefined {
  const favourites = usePlaces((places) => places.favourites);
  const latestFix = usePlaces((places) => places.fixes[0]);
  const id = useSettings((settings) => settings.activePlaceId);
  return activePlaceOf(id, favourites, latestFix);
}
