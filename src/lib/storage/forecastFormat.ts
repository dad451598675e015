import * as v from 'valibot';

import { CalendarDate, Instant, StoredZone } from '../schemas';
import { codeOfHour } from '../weather/conditions';
import type { Forecast } from '../weather/types';

import type { Format } from './rows';

const Measure = v.nullable(v.number());

const weather1 = {
  ...v.entriesFromList(['temp', 'feelsLike', 'windKmh', 'humidity', 'code'], Measure),
  isDay: v.nullable(v.boolean()),
};
const hour1 = { ...weather1, time: Instant, rainChance: Measure };

const Version1 = v.object({
  fetchedAt: Instant,
  zone: StoredZone,
  current: v.nullable(v.object(weather1)),
  hours: v.array(v.object(hour1)),
  days: v.array(
    v.object({
      date: CalendarDate,
      ...v.entriesFromList(['max', 'min', 'code'], Measure),
      ...v.entriesFromList(['sunrise', 'sunset'], v.nullable(Instant)),
    }),
  ),
});

const Version2 = v.object({
  ...Version1.entries,
  clockError: v.number(),
  elevation: Measure,
  current: v.nullable(v.object({ ...weather1, windFrom: Measure })),
  hours: v.array(
    v.object({
      ...hour1,
      ...v.entriesFromList(['windFrom', 'gustKmh', 'rainMm', 'snowCm'], Measure),
    }),
  ),
});

/** Version 1 had no amounts, gusts or directions, and kept a wet code on the hour after its rain. */
function fromVersion1({ current, hours, ...rest }: v.InferOutput<typeof Version1>): Forecast {
  return {
    ...rest,
    clockError: 0,
    elevation: null,
    current: current && { ...current, windFrom: null },
    hours: hours.map((hour, row) => ({
      ...hour,
      code: codeOfHour(hour.code, hours[row + 1]?.code, hour.rainChance),
      windFrom: null,
      gustKmh: null,
      rainMm: null,
      snowCm: null,
    })),
  };
}

export const FORECAST_FORMAT: Format<Forecast> = [
  v.pipe(Version1, v.transform(fromVersion1)),
  Version2,
];
