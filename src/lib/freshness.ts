import { DAY, HOUR, MINUTE, SECOND, type IsoDate } from './calendar';
import { nextMidnight, TASHKENT, type Zone } from './zone';

const REFRESH_GAP = 30 * MINUTE;
const OLD_AFTER = 6 * HOUR;

export const QUICK_RETRY = SECOND;

/** Why Sabo is checking what is due. */
export type Occasion = 'timer' | 'screenOpened' | 'appOpened' | 'reconnected';

export interface Failure {
  inARow: number;
  /** The wait that a busy provider asked for, or 0. Absent for any other cause. */
  retryAfter?: number;
}

/** Weather and air are also due at the place's midnight, which brings a new last day. */
export function seriesDueAt({ fetchedAt, zone }: { fetchedAt: number; zone: Zone }): number {
  return Math.min(fetchedAt + REFRESH_GAP, nextMidnight(fetchedAt, zone));
}

/** Due once their date is over in Tashkent. The gap spares the bank a weekend of asking. */
export function ratesDueAt({
  fetchedAt,
  rateDate,
}: {
  fetchedAt: number;
  rateDate: IsoDate;
}): number {
  return Math.max(fetchedAt + REFRESH_GAP, Date.parse(rateDate) + DAY - TASHKENT.offset);
}

/**
 * An answer that starts before the saved one, and is behind the phone too, is an old one sent again.
 * By their hours, because a wrong clock may have stamped the saved one.
 */
export function mayReplaceForecast<T extends { clockError: number; hours: { time: number }[] }>(
  saved: T,
  fresh: T,
): boolean {
  return fresh.clockError < HOUR || (fresh.hours[0]?.time ?? 0) >= (saved.hours[0]?.time ?? 0);
}

/** How long to wait after a failure. A lost signal may be back at any moment; a limit is not. */
export function retryGap({ inARow, retryAfter }: Failure, occasion: Occasion): number {
  const growing = Math.min(2 ** inARow * MINUTE, REFRESH_GAP);
  if (retryAfter !== undefined) {
    return Math.min(Math.max(retryAfter, inARow === 1 ? QUICK_RETRY : growing), DAY);
  }
  if (occasion === 'reconnected') return 0;
  return occasion === 'timer' ? growing : MINUTE / 2;
}

/** Data this old must show its date wherever it has no status pill of its own. */
export function isOld({ fetchedAt }: { fetchedAt: number }, now: number): boolean {
  return Math.abs(now - fetchedAt) > OLD_AFTER;
}
