import * as v from 'valibot';

import { DAY, isIsoDate } from './calendar';
import { isPresent, type Measure } from './numbers';

/** Milliseconds since 1970, before the year 3000: far larger ones make `Date` throw. */
export const Instant = v.pipe(v.number(), v.minValue(0), v.maxValue(Date.UTC(3000, 0)));

export const CalendarDate = v.pipe(v.string(), v.check(isIsoDate));
export const Latitude = v.pipe(v.number(), v.minValue(-90), v.maxValue(90));
export const Longitude = v.pipe(v.number(), v.minValue(-180), v.maxValue(180));
export const CurrencyCode = v.pipe(v.string(), v.regex(/^[A-Z]{3}$/));

const Offset = v.pipe(v.number(), v.minValue(-DAY), v.maxValue(DAY));

export const StoredZone = v.object({
  name: v.string(),
  offset: Offset,
  change: v.nullable(v.object({ at: Instant, offset: Offset })),
});

/** Null, absent or impossible is missing. Anything but a number is refused. */
export function measure(min: number, max: number): v.GenericSchema<unknown, Measure> {
  return v.pipe(
    v.nullish(v.number(), null),
    v.transform((value) => (value !== null && value >= min && value <= max ? value : null)),
  );
}

// What is possible, for an answer and a stored row alike.
export const Celsius = measure(-100, 70);
export const UvIndex = measure(0, 25);
export const AirIndex = measure(0, 5000);
export const Concentration = measure(0, 50_000);
export const Nominal = v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(1e6));
export const Price = v.pipe(v.number(), v.minValue(0.01), v.maxValue(1e8));
export const PriceChange = measure(-1e8, 1e8);

/** A list in which a bad row costs only that row. */
export function goodRows<T>(row: v.GenericSchema<unknown, T>): v.GenericSchema<unknown[], T[]> {
  return v.pipe(
    v.array(v.fallback(v.nullable(row), null)),
    v.transform((rows) => rows.filter(isPresent)),
  );
}
