import type { ReactElement } from 'react';

import { useLocationRequest, useSilentFix } from '@/lib/hooks/useLocation';
import { CURRENT } from '@/lib/places/favourites';
import { activatePlace } from '@/lib/stores/settings';

import { LocationProblemNotice } from './locationNotices';
import { LocateButton, PickPlaceButton } from './placeButtons';

/** The two ways to get a first place, and why the first of them failed, if it did. */
export function PlaceChoice(): ReactElement {
  const { request, isLocating, problem: askedProblem } = useLocationRequest();
  const silentProblem = useSilentFix();
  const problem = askedProblem ?? silentProblem;

  return (
    <>
      {/* A permission that nobody asked for needs no excuse. */}
      {problem && problem !== 'lapsed' && <LocationProblemNotice problem={problem} />}
      <LocateButton isLocating={isLocating} onPress={() => request(() => activatePlace(CURRENT))} />
      <PickPlaceButton />
    </>
  );
}
