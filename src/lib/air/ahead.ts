import { HOUR, type IsoDate } from '../calendar';
import { highest, highestBy, isPresent, sum, type Measure } from '../numbers';
import { spellsOf, type Span } from '../spells';
import { hoursOn, localDate, localHour, type Zone } from '../zone';

import { indexedHours, type IndexedHour } from './hourlyIndex';
import { isAbove, severity } from './levels';
import type { AirMoment } from './types';

export type BestHours =
  { kind: 'steady' } | { kind: 'cleanest' | 'leastPolluted'; from: number; to: number };

export interface AirDay {
  date: IsoDate;
  hours: IndexedHour[];
  worst: Measure;
  /** The longest run at the worst level; null when that is the whole day. */
  worstSpan: Span | null;
}

const WARNING_HOURS = 6;
const WINDOW_HOURS = 3;
const WAKING_HOURS = { from: 6, to: 22 };
const HOURS_TO_JUDGE_A_DAY = 18;

function knownIndices(hours: IndexedHour[]): number[] {
  return hours.map(({ index }) => index).filter(isPresent);
}

/** The first hour soon that is bad, and a level above both the lead and the present hour. */
export function worsening([now, ...later]: IndexedHour[], lead: Measure): IndexedHour | undefined {
  const present = Math.max(severity(lead), severity(now?.index ?? null));
  return later
    .slice(0, WARNING_HOURS)
    .find(({ index }) => isAbove('moderate', index) && severity(index) > present);
}

/** Null for an hour with no index. */
export function isUnhealthy(index: Measure): boolean | null {
  return index === null ? null : isAbove('sensitive', index);
}

/** When air that is unhealthy now stops being so, if these hours tell. */
export function easingTime(hours: IndexedHour[]): number | undefined {
  const [spell] = spellsOf(hours, ({ index }) => isUnhealthy(index));
  return spell && spell.from === hours[0]?.time && !spell.isOpenEnded ? spell.to : undefined;
}

export function bestHours(hours: IndexedHour[], zone: Zone): BestHours | null {
  const windows = hours
    .map(({ time }, position) => ({
      from: time,
      indices: knownIndices(hours.slice(position, position + WINDOW_HOURS)),
    }))
    .filter(({ from, indices }) => {
      const start = localHour(from, zone);
      return (
        indices.length === WINDOW_HOURS &&
        start >= WAKING_HOURS.from &&
        start + WINDOW_HOURS <= WAKING_HOURS.to
      );
    });
  const best = highestBy(windows, ({ indices }) => -sum(indices));
  if (!best) return null;

  const levels = knownIndices(hours).map(severity);
  if (levels.length >= HOURS_TO_JUDGE_A_DAY && new Set(levels).size === 1)
    return { kind: 'steady' };
  const kind = isAbove('moderate', highest(best.indices)) ? 'leastPolluted' : 'cleanest';
  return { kind, from: best.from, to: best.from + WINDOW_HOURS * HOUR };
}

function dayOf(date: IsoDate, hours: IndexedHour[]): AirDay {
  const worst = highest(knownIndices(hours));
  const runs = spellsOf(hours, ({ index }) => severity(index) === severity(worst), 0);
  const longest = highestBy(runs, (run) => run.hours.length);
  return {
    date,
    hours,
    worst,
    worstSpan: longest && longest.hours.length < hours.length ? longest : null,
  };
}

export function comingDays(moment: AirMoment, today: IsoDate): AirDay[] {
  const hours = indexedHours(moment);
  return [...new Set(hours.map(({ time }) => localDate(time, moment.zone)))]
    .filter((date) => date > today)
    .map((date) => dayOf(date, hoursOn(date, hours, moment.zone)))
    .filter((day) => knownIndices(day.hours).length >= HOURS_TO_JUDGE_A_DAY);
}
