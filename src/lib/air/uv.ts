import { dayAfter, type IsoDate } from '../calendar';
import { highestBy, type Measure } from '../numbers';
import { spellsOf, type Span } from '../spells';
import { hoursOn, localHour } from '../zone';

import type { AirHour, AirMoment } from './types';

export type UvLevel = 'low' | 'moderate' | 'high' | 'veryHigh' | 'extreme';

export interface SunnyDay {
  kind: 'sunny';
  /** 06:00 to 18:00, and any sunny hour beyond. */
  daylight: AirHour[];
  peak: AirHour | undefined;
  protection: Span;
  /** Shade and a hat are not enough in the hours that are left. */
  isFierce: boolean;
}

export type UvOutlook =
  SunnyDay | { kind: 'lowAllDay' | 'unknown' } | { kind: 'tomorrow'; peak: AirHour };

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

/** The night's zeros say nothing about a day whose midday is missing. */
function peakOn(date: IsoDate, { hours, zone }: AirMoment): AirHour | undefined {
  const known = hoursOn(date, hours, zone).filter(({ uv }) => uv !== null);
  const knownHours = known.map(({ time }) => localHour(time, zone));
  return MIDDAY_HOURS.every((hour) => knownHours.includes(hour))
    ? highestBy(known, ({ uv }) => uv)
    : undefined;
}

/** What is worth saying about the sun at this hour. */
export function uvOutlook(moment: AirMoment, today: IsoDate): UvOutlook {
  const { hours, hour, zone } = moment;
  const day = hoursOn(today, hours, zone);
  const isLeft = ({ time }: AirHour): boolean => time >= hour.time;
  const isLit = ({ uv }: AirHour): boolean => uv !== null && uv >= 0.5;
  const peak = peakOn(today, moment);
  const [protection] = spellsOf(
    day,
    ({ uv }) => (uv === null ? null : uvLevel(uv) !== 'low'),
    Infinity,
  );

  if (protection?.hours.some(isLeft)) {
    return {
      kind: 'sunny',
      daylight: day.filter((one) => Math.abs(localHour(one.time, zone) - 12) <= 6 || isLit(one)),
      peak,
      protection,
      isFierce: protection.hours.filter(isLeft).some(({ uv }) => isFierceUv(uv)),
    };
  }
  const isMiddayLeft = day
    .filter(isLeft)
    .some(({ time }) => MIDDAY_HOURS.includes(localHour(time, zone)));
  if (peak && !protection && isMiddayLeft) return { kind: 'lowAllDay' };
  const tomorrow = peakOn(dayAfter(today), moment);
  return tomorrow ? { kind: 'tomorrow', peak: tomorrow } : { kind: 'unknown' };
}
