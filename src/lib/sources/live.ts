import { watchConnection } from './connection';
import type { Sources } from './types';

// The first frame shows saved data, so the adapters load only with the first request.
const requests = (): Promise<typeof import('./requests')> => import('./requests');

export const liveSources: Sources = {
  forecast: async (...asked) => (await requests()).fetchForecast(...asked),
  pastDay: async (...asked) => (await requests()).fetchPastDay(...asked),
  air: async (...asked) => (await requests()).fetchAir(...asked),
  searchPlaces: async (...asked) => (await requests()).searchPlaces(...asked),
  rates: async () => (await requests()).fetchRates(),
  locate: async (options) => (await requests()).locate(options),
  watchConnection,
};
