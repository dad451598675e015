import * as v from 'valibot';

import type { Language } from '../language';
import type { Place } from '../places/types';
import { goodRows, Latitude, Longitude } from '../schemas';

import { getJson } from './http';

const URL = 'https://geocoding-api.open-meteo.com/v1/search';
const MOST_RESULTS = 10;

const Label = v.pipe(
  v.string(),
  v.transform((text) => text.replace(/\s+/g, ' ').trim()),
  v.nonEmpty(),
  v.maxLength(200),
);
const OptionalLabel = v.fallback(v.optional(Label), undefined);

const Result = v.pipe(
  v.object({
    name: Label,
    latitude: v.optional(Latitude),
    longitude: v.optional(Longitude),
    admin1: OptionalLabel,
    admin2: OptionalLabel,
    country: OptionalLabel,
    country_code: OptionalLabel,
    timezone: OptionalLabel,
  }),
  v.check((result) => 'latitude' in result || 'longitude' in result),
);

const Answer = v.union([
  v.object({ results: v.pipe(goodRows(Result), v.nonEmpty()) }),
  v.object({ results: v.strictTuple([]) }),
  // No match comes with no `results` at all.
  v.object({ generationtime_ms: v.number(), results: v.optional(v.never()) }),
]);

function placeOf(result: v.InferOutput<typeof Result>): Place {
  return {
    name: result.name,
    region: result.admin1,
    district: result.admin2,
    country: result.country ?? '',
    countryCode: result.country_code,
    // The provider leaves out every empty field, and that includes a coordinate of exactly 0.
    lat: result.latitude ?? 0,
    lon: result.longitude ?? 0,
    timezone: result.timezone ?? '',
    source: 'search',
  };
}

export async function searchPlaces(
  query: string,
  language: Language,
  signal?: AbortSignal,
): Promise<Place[]> {
  const params = { name: query, count: MOST_RESULTS, language, format: 'json' };
  const { results = [] } = v.parse(Answer, await getJson(URL, params, signal));
  return results.slice(0, MOST_RESULTS).map(placeOf);
}
