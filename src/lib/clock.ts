import { DAY, isYoungerThan, MINUTE } from './calendar';

const QUARTER = 15 * MINUTE;

// An answer takes a while to arrive.
const SLACK = 2 * MINUTE;

interface Correction {
  /** How far the phone's clock was ahead of the true time; negative when it was behind. */
  clockError: number;
  /** The true time at which that was found. */
  fetchedAt: number;
}

const NONE: Correction = { clockError: 0, fetchedAt: 0 };

let correction = NONE;

export function correctClock({ clockError, fetchedAt }: Correction = NONE): void {
  correction = { clockError, fetchedAt };
}

/** The time as Sabo knows it: the phone's, corrected by the latest forecast. */
export function currentTime(): number {
  const corrected = Date.now() - correction.clockError;
  // Before that forecast, or a day after it, the phone's clock may well have been set since.
  if (isYoungerThan(DAY, correction.fetchedAt, corrected)) return corrected;
  correction = NONE;
  return Date.now();
}

/** The likeliest true time, given that it lies within `interval` after the provider's stamp. */
export function trueTime(phoneTime: number, stamp: number, interval: number = QUARTER): number {
  const ahead = phoneTime - stamp;
  if (ahead >= 0 && ahead < interval + SLACK) return phoneTime;
  if (ahead < 0 && ahead > -QUARTER) return stamp;
  // A wrong zone or date is off by whole quarter hours, so the phone's minutes still count.
  return stamp + (((ahead % interval) + interval) % interval);
}

/** Only a wrong clock is earlier than the stored hours: they are then read as of their fetch. */
export function plausibleTime(
  { hours, fetchedAt }: { hours: { time: number }[]; fetchedAt: number },
  clockTime: number,
): number {
  return clockTime < (hours[0]?.time ?? 0) ? fetchedAt : clockTime;
}
