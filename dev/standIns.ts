import { locate } from '@/lib/sources/location';
import type { Sources } from '@/lib/sources/types';

import { remembered, useConnected } from './connection';
import { sampleAir } from './samples/air';
import { sampleRates } from './samples/rates';
import { sampleForecast, sampleLastYear } from './samples/weather';
import { sampleSearch } from './samples/world';

// Long enough to see the loading states.
const DELAY = 350;

async function answer<T>(make: (now: number) => T): Promise<T> {
  await remembered;
  if (!useConnected.getState()) throw new Error('The stand-ins are cut off');
  await new Promise((resolve) => setTimeout(resolve, DELAY));
  return make(Date.now());
}

export const standIns: Sources = {
  forecast: (position) => answer((now) => sampleForecast(position, now)),
  lastYear: (position, date) => answer((now) => sampleLastYear(position, date, now)),
  air: (position) => answer((now) => sampleAir(position, now)),
  searchPlaces: (query, language) => answer(() => sampleSearch(query, language)),
  rates: () => answer(sampleRates),
  // The device's own, so that the permission prompt can be tried.
  locate,
  watchConnection(onChange) {
    onChange(useConnected.getState());
    return useConnected.subscribe(onChange);
  },
};
