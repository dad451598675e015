import * as v from 'valibot';

import { LANGUAGES, type Language } from '../language';
import type { Coordinates, Favourite } from '../places/types';
import { goodRows, Latitude, Longitude } from '../schemas';
import { UNITS, type Unit } from '../weather/units';

import type { Format } from './rows';

export interface Settings {
  language: Language;
  unit: Unit;
  activePlaceId: string;
  onboarded: boolean;
}

export interface Places {
  favourites: Favourite[];
  /** Rounded positions of the device, the latest first. */
  fixes: Coordinates[];
}

/** A damaged field reads as absent, so that it costs none of the others. */
function forgiving<T>(
  schema: v.GenericSchema<unknown, T>,
): v.GenericSchema<unknown, T | undefined> {
  return v.fallback(v.optional(schema), undefined);
}

export const SETTINGS_FORMAT: Format<Partial<Settings>> = {
  version: 1,
  schema: v.object({
    language: forgiving(v.picklist(LANGUAGES)),
    unit: forgiving(v.picklist(UNITS)),
    activePlaceId: forgiving(v.string()),
    onboarded: forgiving(v.boolean()),
  }),
};

const position = { lat: Latitude, lon: Longitude };

const StoredFavourite = v.object({
  ...position,
  ...v.entriesFromList(['id', 'name', 'country', 'timezone', 'createdAt'], v.string()),
  ...v.entriesFromList(
    ['nameUz', 'nameRu', 'nameEn', 'region', 'countryCode'],
    v.optional(v.string()),
  ),
  source: v.picklist(['bundled', 'search', 'gps']),
  sortOrder: v.number(),
});

export const PLACES_FORMAT: Format<Partial<Places>> = {
  version: 1,
  schema: v.object({
    favourites: forgiving(goodRows(StoredFavourite)),
    fixes: forgiving(goodRows(v.object(position))),
  }),
};
