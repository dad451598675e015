import * as v from 'valibot';

import { INDEXED_POLLUTANTS, POLLUTANTS, type AirSeries } from '../air/types';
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
  StoredZone,
  UvIndex,
} from '../schemas';
import type { LastYear } from '../weather/types';

import type { Format } from './rows';

export const LAST_YEAR_FORMAT: Format<LastYear> = [
  v.object({ fetchedAt: Instant, date: CalendarDate, max: v.number(), min: v.number() }),
];

export const AIR_FORMAT: Format<AirSeries> = [
  v.object({
    fetchedAt: Instant,
    zone: StoredZone,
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
