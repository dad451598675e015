import * as v from 'valibot';

import { INDEXED_POLLUTANTS, POLLUTANTS, type AirSeries } from '../air/types';
import { DAY } from '../calendar';
import type { RateSet } from '../rates/types';
import { CalendarDate, CurrencyCode, Instant } from '../schemas';
import type { Forecast, LastYear } from '../weather/types';

import type { Format } from './rows';

const Measure = v.nullable(v.number());
const Offset = v.pipe(v.number(), v.minValue(-DAY), v.maxValue(DAY));

const Zone = v.object({
  name: v.string(),
  offset: Offset,
  change: v.nullable(v.object({ at: Instant, offset: Offset })),
});

const weather = {
  ...v.entriesFromList(['temp', 'feelsLike', 'windKmh', 'humidity', 'code'], Measure),
  isDay: v.nullable(v.boolean()),
};

const forecast: Format<Forecast> = {
  version: 1,
  schema: v.object({
    fetchedAt: Instant,
    zone: Zone,
    current: v.nullable(v.object(weather)),
    hours: v.array(v.object({ ...weather, time: Instant, rainChance: Measure })),
    days: v.array(
      v.object({
        date: CalendarDate,
        ...v.entriesFromList(['max', 'min', 'code', 'rainChance'], Measure),
        ...v.entriesFromList(['sunrise', 'sunset'], v.nullable(Instant)),
      }),
    ),
  }),
};

const lastYear: Format<LastYear> = {
  version: 1,
  schema: v.object({ fetchedAt: Instant, date: CalendarDate, max: v.number(), min: v.number() }),
};

const air: Format<AirSeries> = {
  version: 1,
  schema: v.object({
    fetchedAt: Instant,
    zone: Zone,
    hours: v.array(
      v.object({
        time: Instant,
        aqi: Measure,
        uv: Measure,
        concentration: v.object(v.entriesFromList(POLLUTANTS, Measure)),
        subIndex: v.object(v.entriesFromList(INDEXED_POLLUTANTS, Measure)),
      }),
    ),
  }),
};

const rates: Format<RateSet> = {
  version: 1,
  schema: v.object({
    fetchedAt: Instant,
    rateDate: CalendarDate,
    rows: v.array(
      v.object({
        code: CurrencyCode,
        ...v.entriesFromList(['nameUz', 'nameRu', 'nameEn'], v.string()),
        nominal: v.number(),
        rate: v.number(),
        diff: Measure,
      }),
    ),
  }),
};

/** The queries that are kept on the device, by the first part of their key. */
export const CACHE_FORMATS = new Map<unknown, Format<unknown>>(
  Object.entries({ forecast, lastYear, air, rates }),
);
