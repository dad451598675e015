import { memoize } from '../memoize';

import { distanceKm, isSamePlace, positionLabel, within } from './coordinates';
import { CAPITAL, mountainPlaceNear, placeOfTown, TOWNS } from './towns';
import type { BundledTown, Coordinates, Place } from './types';

const TOWN_REACH_KM = 30;
const TOWN_CENTRE_KM = 1;
const SAME_WEATHER_KM = 10;

/** Two circles that cover the city, much of which lies nearer to a suburb's point than to its own. */
const CAPITAL_AREA = [
  { lat: 41.32, lon: 69.28, km: 11.5 },
  { lat: 41.23, lon: 69.2, km: 8 },
];

export function townAt(position: Coordinates): BundledTown | undefined {
  const [nearest] = within(TOWN_REACH_KM, position, TOWNS);
  if (nearest && distanceKm(nearest, position) <= TOWN_CENTRE_KM) return nearest;
  if (CAPITAL_AREA.some((circle) => distanceKm(circle, position) <= circle.km)) return CAPITAL;
  return mountainPlaceNear(position) ?? nearest;
}

/** A saved town or fix, under the names that it would get today. */
export function renamed<T extends Place>(place: T): T {
  const { lat, lon, source } = place;
  const town = source === 'search' ? undefined : townAt(place);
  return town ? { ...place, ...placeOfTown(town), lat, lon, source } : place;
}

function describe(position: Coordinates): Place {
  const town = townAt(position);
  const described = town ? placeOfTown(town) : { name: '', country: '', timezone: '' };
  return { ...described, ...position, source: 'gps' };
}

// Many components ask about the same fix, and each answer takes a search of all the towns.
export const placeOfFix = memoize(describe);

/** Once saved, a nameless fix is no longer the "current location", so its position names it. */
export function namedForSaving(place: Place): Place {
  return { ...place, name: place.name || positionLabel(place) };
}

/** The places whose saved data may serve a fix without any, nearest first. A favourite has none. */
export function neighboursOf(place: Place, favourites: Place[], fixes: Coordinates[]): Place[] {
  if (favourites.includes(place)) return [];
  return within(SAME_WEATHER_KM, place, [...favourites, ...fixes.map(placeOfFix)]).filter(
    (other, position, all) =>
      ![place, ...all.slice(0, position)].some((seen) => isSamePlace(seen, other)),
  );
}

export function withLatestFix(fixes: Coordinates[], latest: Coordinates): Coordinates[] {
  return [latest, ...fixes.filter((fix) => !isSamePlace(fix, latest))];
}

/** The latest fix, and for each kind of data the latest fix that has it. No trail is kept. */
export function fixesWorthKeeping(
  fixes: Coordinates[],
  hasDataOfKind: ((fix: Coordinates) => boolean)[],
): Coordinates[] {
  const useful = [fixes[0], ...hasDataOfKind.map((hasData) => fixes.find(hasData))];
  return fixes.filter((fix) => useful.includes(fix));
}
