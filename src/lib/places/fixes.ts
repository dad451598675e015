import { isSamePlace, placeKey, within } from './coordinates';
import { placeOfTown, TOWNS } from './towns';
import type { BundledTown, Coordinates, Place } from './types';

const TOWN_REACH_KM = 30;
const CAPITAL_REACH_KM = 10;
const SAME_WEATHER_KM = 10;

function townAt(position: Coordinates): BundledTown | undefined {
  // Much of Tashkent lies nearer to a suburb's point than to the city's own.
  const capital = within(CAPITAL_REACH_KM, position, TOWNS).find(
    (town) => town.regionCode === 'UZ-TK',
  );
  return capital ?? within(TOWN_REACH_KM, position, TOWNS)[0];
}

export function placeOfFix(position: Coordinates): Place {
  const town = townAt(position);
  const described = town ? placeOfTown(town) : { name: '', country: '', timezone: '' };
  return { ...described, ...position, source: 'gps' };
}

/** Once saved, a nameless fix is no longer the "current location", so its position names it. */
export function namedForSaving(place: Place): Place {
  return { ...place, name: place.name || placeKey(place).replace(',', ', ') };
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
