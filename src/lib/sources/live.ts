import { watchConnection } from './connection';
import { locate } from './location';
import type { Sources } from './types';

// The first frame shows saved data, so each adapter loads only when it is first called.
const requests = (): Promise<typeof import('./requests')> => import('./requests');

export const liveSources: Sources = {
  forecast: async (...asked) => (await requests()).fetchForecast(...asked),
  lastYear: async (...asked) => (await requests()).fetchLastYear(...asked),
  air: async (...asked) => (await requests()).fetchAir(...asked),
  searchPlaces: async (...asked) => (await requests()).searchPlaces(...asked),
  rates: async () => (await requests()).fetchRates(),
  locate: (options) => locate(options),
  watchConnection: (onChange) => watchConnection(onChange),
};
