import type { Measure } from '../numbers';
import type { Zone } from '../zone';

import { isAbroad } from './abroad';
import { distanceKm, within } from './coordinates';
import { CAPITAL, mountainPlaceNear, TOWNS } from './towns';
import type { Place } from './types';

export type Skyline =
  'mountains' | 'abroad' | 'tashkent' | 'samarkand' | 'bukhara' | 'khiva' | 'plain' | 'valley';

const MOUNTAIN_METRES = 1200;
const CAPITAL_KM = 20;

const BY_REGION: Record<string, Skyline> = {
  'UZ-SA': 'samarkand',
  'UZ-BU': 'bukhara',
  'UZ-XO': 'khiva',
  'UZ-QR': 'plain',
  'UZ-NW': 'plain',
  'UZ-SI': 'plain',
};

export function skylineOf(place: Place, known?: { zone: Zone; elevation?: Measure }): Skyline {
  if (isAbroad(place, known?.zone)) return 'abroad';
  if (mountainPlaceNear(place) || (known?.elevation ?? 0) >= MOUNTAIN_METRES) return 'mountains';
  if (distanceKm(place, CAPITAL) <= CAPITAL_KM) return 'tashkent';
  // A searched place, or a fix in the desert, has no region code of its own.
  const region = place.region?.startsWith('UZ-')
    ? place.region
    : within(Infinity, place, TOWNS)[0]?.regionCode;
  return BY_REGION[region ?? ''] ?? 'valley';
}
