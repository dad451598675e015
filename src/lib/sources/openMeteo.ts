import * as v from 'valibot';

import { HOUR, SECOND, type IsoDate } from '../calendar';
import { rounded } from '../places/coordinates';
import type { Coordinates } from '../places/types';
import { Instant } from '../schemas';
import { localDate, resolveZone, type Zone } from '../zone';

import type { Params } from './http';

const MOST_ROWS = 500;

export const UnixTime = v.pipe(
  v.number(),
  v.transform((seconds) => seconds * SECOND),
  Instant,
);

export const ZoneFields = v.object({
  timezone: v.pipe(v.string(), v.maxLength(64)),
  utc_offset_seconds: v.pipe(
    v.number(),
    v.check((seconds) => Math.abs(seconds) * SECOND <= 14 * HOUR),
  ),
});

type ZonedAnswer = v.InferOutput<typeof ZoneFields>;

/** A series that the provider may leave out. */
export function series<T>(
  value: v.GenericSchema<unknown, T>,
): v.OptionalSchema<v.GenericSchema<unknown[], T[]>, undefined> {
  return v.optional(v.array(value));
}

/** Stamps exactly `step` apart, so that no row is skipped or repeated. */
export function timeAxis(step: number): v.GenericSchema<number[]> {
  return v.pipe(
    v.array(UnixTime),
    v.minLength(1),
    v.maxLength(MOST_ROWS),
    v.everyItem((time, row, times) => row === 0 || times[row - 1] === time - step),
  );
}

/** Parallel arrays. When their lengths differ, no value can be matched to its time. */
export function columns<T extends { time: number[] } & Record<string, unknown[] | undefined>>(
  block: v.GenericSchema<unknown, T>,
): v.GenericSchema<unknown, T> {
  return v.pipe(
    block,
    v.check((arrays) =>
      Object.values(arrays).every((array) => array?.length === arrays.time.length),
    ),
  );
}

export function placeParams(position: Coordinates): Params {
  const { lat, lon } = rounded(position);
  return { latitude: lat, longitude: lon, timezone: 'auto', timeformat: 'unixtime' };
}

export function zoneOf(answer: ZonedAnswer, fetchedAt: number, times: number[]): Zone {
  return resolveZone(answer.timezone, answer.utc_offset_seconds * SECOND, fetchedAt, times);
}

/** A daily stamp is midnight at the answer's one offset, even after the clocks have changed. */
export function dateOf(stamp: number, answer: ZonedAnswer): IsoDate {
  return localDate(stamp, {
    name: answer.timezone,
    offset: answer.utc_offset_seconds * SECOND,
    change: null,
  });
}
