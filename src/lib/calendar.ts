import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { subYears } from 'date-fns/subYears';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A calendar date with no time or zone, as `2026-10-14`. Such strings sort by date. */
export type IsoDate = string;

function toIsoDate(date: Date): IsoDate {
  return formatISO(date, { representation: 'date' });
}

export function isIsoDate(text: string): boolean {
  return /^\d{4}-\d\d-\d\d$/.test(text) && new Date(text).toJSON()?.slice(0, 10) === text;
}

export function dayAfter(date: IsoDate): IsoDate {
  return toIsoDate(addDays(parseISO(date), 1));
}

/** 29 February gives 28 February. */
export function yearBefore(date: IsoDate): IsoDate {
  return toIsoDate(subYears(parseISO(date), 1));
}

/** 1 is January. */
export function monthOf(date: IsoDate): number {
  return Number(date.slice(5, 7));
}

/** 0 is Sunday. */
export function weekdayOf(date: IsoDate): number {
  return new Date(date).getUTCDay();
}

export function isWeekend(date: IsoDate): boolean {
  return [0, 6].includes(weekdayOf(date));
}

/** False for a stamp in the future too, which only a wrong clock can have made. */
export function isYoungerThan(age: number, stamp: number, now: number): boolean {
  return stamp <= now && now - stamp < age;
}
