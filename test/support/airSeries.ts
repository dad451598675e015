import { INDEXED_POLLUTANTS, POLLUTANTS } from '@/lib/air/types';
import { HOUR } from '@/lib/calendar';
import { TASHKENT } from '@/lib/zone';

import { inTashkent } from './storedRows';

/** Reads `14×22, 60, –`: 14 for 22 hours, then 60, then a missing hour. */
export const values = (text) =>
  text.split(', ').flatMap((run) => {
    const [value, hours = 1] = run.split('×');
    return Array(Number(hours)).fill(value === '–' ? null : Number(value));
  });

const missing = (names) => Object.fromEntries(names.map((name) => [name, null]));

/** Hours from `start` on, with nothing in them but what `rows` gives. `now` is a position. */
export function airMoment(rows, now = rows.length - 1, start = '2026-10-13T00:00') {
  const hours = rows.map(({ aqi = null, uv = null, subIndex, ...concentration }, hour) => ({
    time: inTashkent(start) + hour * HOUR,
    aqi,
    uv,
    concentration: { ...missing(POLLUTANTS), ...concentration },
    subIndex: { ...missing(INDEXED_POLLUTANTS), ...subIndex },
  }));
  return { hours, hour: hours[now], zone: TASHKENT };
}
