import { fetchAir } from './air';
import { watchConnection } from './connection';
import { fetchForecast } from './forecast';
import { fetchLastYear } from './lastYear';
import { locate } from './location';
import { searchPlaces } from './placeSearch';
import { fetchRates } from './rates';
import type { Sources } from './types';

// Wrapped, so that Metro's inline requires load each adapter at its first call.
export const liveSources: Sources = {
  forecast: (...args) => fetchForecast(...args),
  lastYear: (...args) => fetchLastYear(...args),
  air: (...args) => fetchAir(...args),
  searchPlaces: (...args) => searchPlaces(...args),
  rates: () => fetchRates(),
  locate: (options) => locate(options),
  watchConnection: (onChange) => watchConnection(onChange),
};
