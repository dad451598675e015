import { DAY } from '../calendar';

import type { RateSet } from './types';

const WEEK = 7 * DAY;

// The bank has dated Friday's list for Monday.
function isMisdated({ rateDate }: RateSet, now: number): boolean {
  return Date.parse(rateDate) > now + 3 * DAY;
}

/** False for a list that is older than the saved one, dated far ahead, or only a part of one. */
export function mayReplaceRates(saved: RateSet, fresh: RateSet): boolean {
  if (isMisdated(saved, fresh.fetchedAt)) return true;
  const newerBy = Date.parse(fresh.rateDate) - Date.parse(saved.rateDate);
  // A list that is still short after a week is really so.
  const isWhole = fresh.rows.length > saved.rows.length / 2 || newerBy > WEEK;
  return newerBy >= 0 && isWhole && !isMisdated(fresh, fresh.fetchedAt);
}
