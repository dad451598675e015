import * as v from 'valibot';

import { LANGUAGES, type Language } from '../language';
import { withFavourite } from '../places/favourites';
import { renamed } from '../places/fixes';
import type { Coordinates, Favourite } from '../places/types';
import { goodRows, Latitude, Longitude } from '../schemas';
import { UNITS, type Unit } from '../weather/units';

import type { UserRow } from './backedUpRow';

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

const StoredSettings = v.partial(
  v.object({
    language: v.picklist(LANGUAGES),
    unit: v.picklist(UNITS),
    activePlaceId: v.string(),
    onboarded: v.boolean(),
  }),
);

const position = { lat: Latitude, lon: Longitude };

const StoredFavourite = v.object({
  ...position,
  ...v.entriesFromList(['id', 'name', 'country', 'timezone', 'createdAt'], v.string()),
  ...v.entriesFromList(
    ['nameUz', 'nameRu', 'nameEn', 'region', 'district', 'countryCode'],
    v.optional(v.string()),
  ),
  source: v.picklist(['bundled', 'search', 'gps']),
  sortOrder: v.number(),
});

const StoredPlaces = v.object({
  favourites: v.array(StoredFavourite),
  fixes: v.array(v.object(position)),
});

/** Version 1 spelt seven towns in an unusual way, and named parts of Tashkent after its suburbs. */
function fromVersion1({ favourites, fixes }: Places): Places {
  return { favourites: favourites.map(renamed), fixes };
}

const FIELD = /"\w+":("[^"]*"|true|false)/g;
const FLAT_OBJECT = /\{[^{}]*\}/g;

function wholePieces<T>(pieces: string[], schema: v.GenericSchema<unknown, T>): T[] {
  return v.parse(goodRows(v.pipe(v.string(), v.parseJson(), schema)), pieces);
}

export const SETTINGS_ROW: UserRow<Partial<Settings>> = {
  name: 'sabo/settings',
  format: [StoredSettings],
  salvage(text) {
    const fields = (text.match(FIELD) ?? []).map((field) => `{${field}}`);
    return Object.assign({}, ...wholePieces(fields, StoredSettings));
  },
};

export const PLACES_ROW: UserRow<Partial<Places>> = {
  name: 'sabo/places',
  format: [v.pipe(StoredPlaces, v.transform(fromVersion1)), StoredPlaces],
  salvage(text) {
    const objects = text.match(FLAT_OBJECT) ?? [];
    return {
      favourites: wholePieces(objects, StoredFavourite).reduce(withFavourite, []),
      fixes: wholePieces(objects, v.strictObject(position)),
    };
  },
};
