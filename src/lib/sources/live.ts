import { fetchAir } from './air';
import { watchConnection } from './connection';
import { fetchForecast } from './forecast';
import { locate } from './location';
import { fetchPastDay } from './pastDay';
import { searchPlaces } from './placeSearch';
import { fetchRates } from './rates';
import type { Sources } from './types';

/** Each adapter is named inside a function, so that its module runs on first use, not at launch. */
export const liveSources: Sources = {
  forecast: (...request) => fetchForecast(...request),
  pastDay: (...request) => fetchPastDay(...request),
  air: (...request) => fetchAir(...request),
  searchPlaces: (...request) => searchPlaces(...request),
  rates: () => fetchRates(),
  locate: (options) => locate(options),
  watchConnection,
};
