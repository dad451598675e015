import { compassPoint } from '../compass';
import { NAME_FIELD, type Language } from '../language';
import { bearing, distanceKm, positionLabel } from '../places/coordinates';
import { townAt } from '../places/fixes';
import type { Place } from '../places/types';

import { TRANSLATIONS } from './translations';

import { i18n } from '.';

const CENTRE_KM = 2;

export function regionName(language: Language, code: string = ''): string {
  const names: Record<string, string> = TRANSLATIONS[language].regions;
  return names[code] ?? '';
}

export function placeName(language: Language, place: Place): string {
  return place[NAME_FIELD[language]] || place.name || TRANSLATIONS[language].places.current;
}

/** A fix shares its name with the whole town, so its area says where in it. */
function areaOfFix(language: Language, place: Place): string {
  const town = townAt(place);
  const km = town ? Math.round(distanceKm(town, place)) : 0;
  return town && km >= CENTRE_KM
    ? i18n.t(`places.offCentre.${compassPoint(bearing(town, place))}`, { km, lng: language })
    : regionName(language, place.region);
}

/** Ways to say where a place is, from the shortest to the most exact. */
function areasOf(language: Language, place: Place): string[] {
  const { name, district, region, source } = place;
  const country = place.country || place.countryCode;
  const list = (...parts: (string | undefined)[]): string =>
    [...new Set(parts)].filter(Boolean).join(', ');
  const position = positionLabel(place);

  if (source === 'bundled') return [regionName(language, region)];
  if (source === 'gps') {
    const area = areaOfFix(language, place);
    return [area, `${area} · ${position}`];
  }
  const area = list(region === name ? undefined : region, country);
  return area ? [area, list(district, region, country), `${area} · ${position}`] : [position];
}

/** The shortest area that tells a place from its namesakes in a list. */
export function placeArea(language: Language, place: Place, among: readonly Place[] = []): string {
  const areas = areasOf(language, place);
  const taken = among
    .filter((other) => other !== place && placeName(language, other) === placeName(language, place))
    .flatMap((namesake) => areasOf(language, namesake));
  return areas.find((area) => !taken.includes(area)) ?? areas.at(-1) ?? '';
}
