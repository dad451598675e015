import { tzOffset } from '@date-fns/tz/tzOffset';

import { DAY, HOUR, MINUTE, type IsoDate } from './calendar';

/** A place's clock over the days that one answer covers. Times and offsets are in milliseconds. */
export interface Zone {
  name: string;
  offset: number;
  /** Set when the clocks go forward or back within those days. */
  change: { at: number; offset: number } | null;
}

export const TASHKENT: Zone = { name: 'Asia/Tashkent', offset: 5 * HOUR, change: null };

/**
 * The provider's offset decides, because a phone's zone table may be old. That table only adds a
 * clock change among `times`, and none when the phone does not know the zone.
 */
export function resolveZone(name: string, offset: number, askedAt: number, times: number[]): Zone {
  const phoneOffset = (time: number): number => tzOffset(name, new Date(time)) * MINUTE;
  const whenAsked = phoneOffset(askedAt);
  const offsetAt = (time: number): number => offset + (phoneOffset(time) - whenAsked || 0);

  const first = offsetAt(times[0] ?? askedAt);
  const last = offsetAt(times.at(-1) ?? askedAt);
  const at = first === last ? undefined : times.find((time) => offsetAt(time) === last);
  return { name, offset: first, change: at === undefined ? null : { at, offset: last } };
}

function wallClock(time: number, { offset, change }: Zone): number {
  return time + (change && time >= change.at ? change.offset : offset);
}

export function localDate(time: number, zone: Zone): IsoDate {
  return new Date(wallClock(time, zone)).toISOString().slice(0, 10);
}

/** For a time that lies on one of the two. */
export function todayOrTomorrow(time: number, zone: Zone, today: IsoDate): 'today' | 'tomorrow' {
  return localDate(time, zone) === today ? 'today' : 'tomorrow';
}

/** As `23:40`, in every language. */
export function localTime(time: number, zone: Zone): string {
  return new Date(wallClock(time, zone)).toISOString().slice(11, 16);
}

/** The end of a span: midnight is `24:00` of the day that it ends. */
export function localEndTime(time: number, zone: Zone): string {
  return localTime(time, zone).replace('00:00', '24:00');
}

/** As `07:00–10:00`. */
export function localTimeSpan({ from, to }: { from: number; to: number }, zone: Zone): string {
  return `${localTime(from, zone)}–${localEndTime(to, zone)}`;
}

export function localHour(time: number, zone: Zone): number {
  return Math.floor((wallClock(time, zone) % DAY) / HOUR);
}

export function nextMidnight(time: number, zone: Zone): number {
  return time + DAY - (wallClock(time, zone) % DAY);
}

export function hoursOn<T extends { time: number }>(date: IsoDate, hours: T[], zone: Zone): T[] {
  const dayNumber = Date.parse(date) / DAY;
  return hours.filter(({ time }) => Math.floor(wallClock(time, zone) / DAY) === dayNumber);
}
