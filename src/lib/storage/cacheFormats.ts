import * as v from 'valibot';

import { INDEXED_POLLUTANTS, POLLUTANTS, type AirSeries } from '../air/types';
import { DAY } from '../calendar';
import type { RateSet } from '../rates/types';
import {
  AirIndex,
  CalendarDate,
  Concentration,
  CurrencyCode,
  goodRows,
  Instant,
  Nominal,
  Price,
  PriceChange,
  UvIndex,
} from '../schemas';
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

export const FORECAST_FORMAT: Format<Forecast> = [
  v.object({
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
];

export const LAST_YEAR_FORMAT: Format<LastYear> = [
  v.object({ fetchedAt: Instant, date: CalendarDate, max: v.number(), min: v.number() }),
];

export const AIR_FORMAT: Format<AirSeries> = [
  v.object({
    fetchedAt: Instant,
    zone: Zone,
    hours: v.array(
      v.object({
        time: Instant,
        aqi: AirIndex,
        uv: UvIndex,
        concentration: v.object(v.entriesFromList(POLLUTANTS, Concentration)),
        subIndex: v.object(v.entriesFromList(INDEXED_POLLUTANTS, AirIndex)),
      }),
    ),
  }),
];

export const RATES_FORMAT: Format<RateSet> = [
  v.object({
    fetchedAt: Instant,
    rateDate: CalendarDate,
    rows: goodRows(
      v.object({
        code: CurrencyCode,
        ...v.entriesFromList(['nameUz', 'nameRu', 'nameEn'], v.string()),
        nominal: Nominal,
        rate: Price,
        diff: PriceChange,
      }),
    ),
  }),
];
