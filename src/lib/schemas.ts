import * as v from 'valibot';

import { isIsoDate } from './calendar';
import { isPresent } from './numbers';

/** Milliseconds since 1970, before the year 3000: far larger ones make `Date` throw. */
export const Instant = v.pipe(v.number(), v.minValue(0), v.maxValue(Date.UTC(3000, 0)));

export const CalendarDate = v.pipe(v.string(), v.check(isIsoDate));
export const Latitude = v.pipe(v.number(), v.minValue(-90), v.maxValue(90));
export const Longitude = v.pipe(v.number(), v.minValue(-180), v.maxValue(180));
export const CurrencyCode = v.pipe(v.string(), v.regex(/^[A-Z]{3}$/));

/** A list in which a bad row costs only that row. */
export function goodRows<T>(row: v.GenericSchema<unknown, T>): v.GenericSchema<unknown[], T[]> {
  return v.pipe(
    v.array(v.fallback(v.nullable(row), null)),
    v.transform((rows) => rows.filter(isPresent)),
  );
}
