// What a phone that has been in use holds in its storage.
import { yearBefore } from '@/lib/calendar';
import { placeKey } from '@/lib/places/coordinates';
import { MOUNTAIN_PLACES } from '@/lib/places/mountains';
import { placeOfTown, TOWNS } from '@/lib/places/towns';
import { localDate } from '@/lib/zone';

import { sampleAir } from '../../dev/samples/air';
import { sampleRates } from '../../dev/samples/rates';
import { sampleForecast, sampleLastYear } from '../../dev/samples/weather';

export const inTashkent = (time) => Date.parse(`${time}+05:00`);

export const AFTERNOON = inTashkent('2026-10-14T14:12');

export const town = (name) =>
  placeOfTown([...TOWNS, ...MOUNTAIN_PLACES].find(({ nameEn }) => nameEn === name));

/** Towns from all over the country. */
export const someTowns = (count) =>
  TOWNS.filter((_, position) => position % 10 === 0)
    .slice(0, count)
    .map(placeOfTown);

export const row = (data) => JSON.stringify({ version: 'clockError' in data ? 2 : 1, data });

export const rowName = (kind, place) => `sabo/cache/${kind}/${placeKey(place)}`;

/** The first place is the active one; with none, the current location is. */
export function userRows(places, { fixes = [], ...settings } = {}) {
  const favourites = places.map((place, sortOrder) => ({
    ...place,
    id: `id-${sortOrder}`,
    sortOrder,
    createdAt: '2026-10-01T00:00:00.000Z',
  }));
  const activePlaceId = favourites[0]?.id ?? 'current';
  return {
    'sabo/settings': row({
      language: 'en',
      unit: 'C',
      activePlaceId,
      onboarded: true,
      ...settings,
    }),
    'sabo/places': row({ favourites, fixes }),
  };
}

/** As after a launch, which gives the settings and the places a second copy. */
export const withCopies = (rows) => ({
  ...rows,
  'sabo/settings/copy': rows['sabo/settings'],
  'sabo/places/copy': rows['sabo/places'],
});

export function cacheRows(places, fetchedAt) {
  const rows = { 'sabo/cache/rates': row(sampleRates(fetchedAt)) };
  for (const place of places) {
    const forecast = sampleForecast(place, fetchedAt);
    const lastYear = yearBefore(localDate(fetchedAt, forecast.zone));
    rows[rowName('forecast', place)] = row(forecast);
    rows[rowName('air', place)] = row(sampleAir(place, fetchedAt));
    rows[rowName('lastYear', place)] = row(sampleLastYear(place, lastYear, fetchedAt));
  }
  return rows;
}

export const usedPhone = (places, fetchedAt = AFTERNOON, settings = {}) => ({
  ...userRows(places, settings),
  ...cacheRows(places, fetchedAt),
});
