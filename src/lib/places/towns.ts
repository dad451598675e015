import townsFile from '@assets/towns.json';

import { NAME_FIELD, type Language } from '../language';
import { TASHKENT } from '../zone';

import { isSamePlace, within } from './coordinates';
import { MOUNTAIN_PLACES } from './mountains';
import type { BundledTown, Coordinates, Place } from './types';

/** Tashkent comes first, and in each region its capital. */
export const TOWNS = townsFile as [BundledTown, ...BundledTown[]];

export const [CAPITAL] = TOWNS;

// Farther off, the height and so the weather are another's.
const MOUNTAIN_REACH_KM = 3;

export function mountainPlaceNear(position: Coordinates): BundledTown | undefined {
  return within(MOUNTAIN_REACH_KM, position, MOUNTAIN_PLACES)[0];
}

/** By position, so that all places which share their saved data ask for the same height. */
export function elevationAt(position: Coordinates): number | undefined {
  return MOUNTAIN_PLACES.find((place) => isSamePlace(place, position))?.elevation;
}

// prettier-ignore
export const REGION_CODES = [
  'UZ-TK', 'UZ-AN', 'UZ-BU', 'UZ-FA', 'UZ-JI', 'UZ-NG', 'UZ-NW',
  'UZ-QA', 'UZ-QR', 'UZ-SA', 'UZ-SI', 'UZ-SU', 'UZ-TO', 'UZ-XO',
] as const;

export type RegionCode = (typeof REGION_CODES)[number];

const LARGEST = [
  'Tashkent',
  'Samarkand',
  'Namangan',
  'Andijan',
  'Nukus',
  'Fergana',
  'Bukhara',
  'Karshi',
];

export function largestCities(): BundledTown[] {
  return LARGEST.flatMap((name) => TOWNS.filter(({ nameEn }) => nameEn === name));
}

/** The capital, then the rest by their names in that language. */
export function townsOf(region: RegionCode, language: Language): BundledTown[] {
  const field = NAME_FIELD[language];
  const towns = TOWNS.filter(({ regionCode }) => regionCode === region);
  return [...towns.slice(0, 1), ...towns.slice(1).sort((a, b) => (a[field] < b[field] ? -1 : 1))];
}

export function placeOfTown({ nameUz, nameRu, nameEn, regionCode, lat, lon }: BundledTown): Place {
  return {
    name: nameEn,
    nameUz,
    nameRu,
    nameEn,
    region: regionCode,
    country: 'Uzbekistan',
    countryCode: 'UZ',
    lat,
    lon,
    timezone: TASHKENT.name,
    source: 'bundled',
  };
}
