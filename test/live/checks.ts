import { getDotPath } from 'valibot';

import { MINUTE, yearBefore } from '@/lib/calendar';
import { isMostlyPresent } from '@/lib/numbers';
import { fetchAir } from '@/lib/sources/air';
import { fetchForecast } from '@/lib/sources/forecast';
import { fetchLastYear } from '@/lib/sources/lastYear';
import { searchPlaces } from '@/lib/sources/placeSearch';
import { fetchRates } from '@/lib/sources/rates';
import { localDate, TASHKENT } from '@/lib/zone';

import { town } from '../support/storedRows';

/** An adapter forgives a missing field, so each one is looked for here. */
function emptyFields(path, values) {
  if (!isMostlyPresent(values)) return [`${path} is missing`];
  const sample = values.find(Boolean);
  if (typeof sample !== 'object') return [];
  return Object.keys(sample).flatMap((key) =>
    emptyFields(
      `${path}.${key}`,
      values.map((value) => value?.[key]),
    ),
  );
}

/** Each gives its complaints, and `false` for what is right. */
const CHECKS = {
  async 'Forecast, Tashkent'() {
    const { current, hours, days, clockError } = await fetchForecast(town('Tashkent'));
    return [
      ...emptyFields('current', [current]),
      ...emptyFields('hours', hours),
      ...emptyFields('days', days),
      days.length !== 14 && `it has ${days.length} days, not 14`,
      Math.abs(clockError) > 5 * MINUTE &&
        `its time is ${Math.round(clockError / MINUTE)} minutes behind this computer's`,
    ];
  },
  async 'Forecast, Kamchik Pass'() {
    const { elevation } = await fetchForecast(town('Kamchik Pass'));
    return [elevation !== 2268 && `elevation is ${elevation}, not the 2268 asked for`];
  },
  async 'Last year, Kamchik Pass'() {
    await fetchLastYear(town('Kamchik Pass'), yearBefore(localDate(Date.now(), TASHKENT)));
    return [];
  },
  async 'Air quality, Tashkent'() {
    return emptyFields('hours', (await fetchAir(town('Tashkent'))).hours);
  },
  async 'Search, Самарканд'() {
    const places = await searchPlaces('Самарканд', 'ru');
    return [
      !places.some(({ name, countryCode }) => name === 'Самарканд' && countryCode === 'UZ') &&
        'no result is Самарканд in UZ',
    ];
  },
  async 'Central Bank'() {
    const { rows } = await fetchRates();
    const named = (rate, field) => (rate[field] === rate.code ? null : rate[field]);
    return [
      ...['nameUz', 'nameRu', 'nameEn', 'diff'].flatMap((field) =>
        emptyFields(
          `rows.${field}`,
          rows.map((rate) => named(rate, field)),
        ),
      ),
      ...['USD', 'EUR', 'RUB'].map(
        (code) => !rows.some((rate) => rate.code === code) && `${code} is not listed`,
      ),
    ];
  },
};

function complaintsOf(error) {
  const issues = error.issues ?? error.cause?.issues;
  if (!issues) return [error.message || error.code];
  return issues
    .flatMap((issue) => issue.issues ?? issue)
    .slice(0, 3)
    .map((issue) => `${getDotPath(issue) ?? 'the answer'}: ${issue.message}`);
}

/** By service, what is wrong with it. One at a time, as the provider refuses a burst. */
export async function checkServices() {
  const faults = {};
  for (const [name, check] of Object.entries(CHECKS))
    faults[name] = (await check().catch(complaintsOf)).filter(Boolean);
  return faults;
}
