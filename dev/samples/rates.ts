import type { RateSet } from '@/lib/rates/types';
import { localDate, TASHKENT } from '@/lib/zone';

import { chance } from './climate';
// The currencies that the bank lists, under its own names for them, with rough rates.
import currencies from './currencies.json';

function inTiyin(amount: number): number {
  return Math.round(amount * 100) / 100 || 0;
}

export function sampleRates(now: number): RateSet {
  const rateDate = localDate(now, TASHKENT);
  const rows = currencies.map((currency) => {
    const drift = chance(currency.code, rateDate) - 0.5;
    const diff = Math.abs(drift) < 0.06 ? 0 : inTiyin(currency.rate * drift * 0.01);
    return { ...currency, rate: inTiyin(currency.rate * 1.0037 + diff), diff };
  });
  return { rateDate, fetchedAt: now, rows };
}
