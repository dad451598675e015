import { HOUR, type IsoDate } from '../calendar';
import { highest, type Measure } from '../numbers';
import { hoursOn, localHour } from '../zone';

import type { AirHour, AirMoment } from './types';

export type UvLevel = 'low' | 'moderate' | 'high' | 'veryHigh' | 'extreme';

export interface UvDay {
  /** 06:00 to 18:00, and any sunny hour beyond. */
  daylight: AirHour[];
  peak: AirHour | null;
  protection: { from: number; to: number } | 'notNeeded' | 'unknown';
}

const LEVEL_TOPS: [UvLevel, number][] = [
  ['low', 2],
  ['moderate', 5],
  ['high', 7],
  ['veryHigh', 10],
];
const MIDDAY_HOURS = [10, 11, 12, 13, 14, 15];

/** Rounds first, so that the level always matches the number shown. */
export function uvLevel(uv: Measure): UvLevel | null {
  if (uv === null) return null;
  return LEVEL_TOPS.find(([, top]) => Math.round(uv) <= top)?.[0] ?? 'extreme';
}

/** From "very high" on, shade and a hat are not enough: the advice is to stay in. */
export function isFierceUv(uv: Measure): boolean {
  const level = uvLevel(uv);
  return level === 'veryHigh' || level === 'extreme';
}

export function uvDay({ hours, zone }: AirMoment, date: IsoDate): UvDay {
  const day = hoursOn(date, hours, zone);
  const known = day.filter(({ uv }) => uv !== null);
  const strong = known.filter(({ uv }) => uvLevel(uv) !== 'low');
  const [first, last] = [strong[0], strong.at(-1)];
  const top = highest(known.map(({ uv }) => uv));
  // The night's zeros say nothing about a day whose midday is missing.
  const knownHours = known.map(({ time }) => localHour(time, zone));
  const isMiddayKnown = MIDDAY_HOURS.every((hour) => knownHours.includes(hour));
  const withoutStrongHours = isMiddayKnown ? 'notNeeded' : 'unknown';

  return {
    daylight: day.filter(
      ({ time, uv }) => Math.abs(localHour(time, zone) - 12) <= 6 || (uv !== null && uv >= 0.5),
    ),
    peak: top && isMiddayKnown ? (known.find(({ uv }) => uv === top) ?? null) : null,
    protection: first && last ? { from: first.time, to: last.time + HOUR } : withoutStrongHours,
  };
}
