import * as v from 'valibot';

import { DAY, HOUR } from '../calendar';
import type { Coordinates } from '../places/types';
import { Celsius, measure } from '../schemas';
import { typicalCode } from '../weather/conditions';
import type { Forecast, Weather, WeatherDay, WeatherHour } from '../weather/types';
import { hoursOn, type Zone } from '../zone';

import { getJson } from './http';
import {
  columns,
  dateOf,
  placeParams,
  series,
  timeAxis,
  UnixTime,
  ZoneFields,
  zoneOf,
} from './openMeteo';

const URL = 'https://api.open-meteo.com/v1/forecast';

const VARIABLES = {
  current:
    'temperature_2m,apparent_temperature,relative_humidity_2m,wind_speed_10m,weather_code,is_day',
  hourly:
    'temperature_2m,apparent_temperature,relative_humidity_2m,wind_speed_10m,weather_code,is_day,precipitation_probability',
  daily:
    'temperature_2m_max,temperature_2m_min,weather_code,precipitation_probability_max,sunrise,sunset',
  forecast_days: 14,
};

const Percent = measure(0, 100);
const Speed = measure(0, 500);
const Code = measure(0, 99);
const Flag = v.pipe(
  measure(0, 1),
  v.transform((flag) => (flag === null ? null : flag === 1)),
);

const Answer = v.object({
  ...ZoneFields.entries,
  current: v.nullish(
    v.object({
      time: UnixTime,
      temperature_2m: Celsius,
      apparent_temperature: Celsius,
      relative_humidity_2m: Percent,
      wind_speed_10m: Speed,
      weather_code: Code,
      is_day: Flag,
    }),
  ),
  hourly: columns(
    v.object({
      time: timeAxis(HOUR),
      temperature_2m: v.array(Celsius),
      apparent_temperature: series(Celsius),
      relative_humidity_2m: series(Percent),
      wind_speed_10m: series(Speed),
      weather_code: series(Code),
      is_day: series(Flag),
      precipitation_probability: series(Percent),
    }),
  ),
  daily: columns(
    v.object({
      time: timeAxis(DAY),
      temperature_2m_max: v.array(Celsius),
      temperature_2m_min: v.array(Celsius),
      weather_code: series(Code),
      precipitation_probability_max: series(Percent),
      sunrise: series(v.nullable(UnixTime)),
      sunset: series(v.nullable(UnixTime)),
    }),
  ),
});

type Checked = v.InferOutput<typeof Answer>;

function currentOf({ current }: Checked, fetchedAt: number): Weather | null {
  // A block from another hour, as a stale proxy may send, must not pass for now.
  if (!current || Math.abs(current.time - fetchedAt) > HOUR) return null;
  return {
    temp: current.temperature_2m,
    feelsLike: current.apparent_temperature,
    windKmh: current.wind_speed_10m,
    humidity: current.relative_humidity_2m,
    code: current.weather_code,
    isDay: current.is_day,
  };
}

function hoursOf({ hourly }: Checked): WeatherHour[] {
  return hourly.time.map((time, row) => ({
    time,
    temp: hourly.temperature_2m[row] ?? null,
    feelsLike: hourly.apparent_temperature?.[row] ?? null,
    windKmh: hourly.wind_speed_10m?.[row] ?? null,
    humidity: hourly.relative_humidity_2m?.[row] ?? null,
    code: hourly.weather_code?.[row] ?? null,
    isDay: hourly.is_day?.[row] ?? null,
    // The provider's chance covers the hour before its stamp.
    rainChance: hourly.precipitation_probability?.[row + 1] ?? null,
  }));
}

/** The provider writes a polar night as no time of sun, and a polar day as 24 hours of it. */
function sunTimes(
  sunrise?: number | null,
  sunset?: number | null,
): Pick<WeatherDay, 'sunrise' | 'sunset'> {
  const risesAndSets = sunrise && sunset && (sunset - sunrise) % DAY !== 0;
  return risesAndSets ? { sunrise, sunset } : { sunrise: null, sunset: null };
}

function daysOf(answer: Checked, hours: WeatherHour[], zone: Zone): WeatherDay[] {
  const { daily } = answer;
  return daily.time.map((stamp, row) => {
    const date = dateOf(stamp, answer);
    return {
      date,
      max: daily.temperature_2m_max[row] ?? null,
      min: daily.temperature_2m_min[row] ?? null,
      code: typicalCode(daily.weather_code?.[row] ?? null, hoursOn(date, hours, zone)),
      rainChance: daily.precipitation_probability_max?.[row] ?? null,
      ...sunTimes(daily.sunrise?.[row], daily.sunset?.[row]),
    };
  });
}

export async function fetchForecast(
  position: Coordinates,
  signal?: AbortSignal,
): Promise<Forecast> {
  const answer = v.parse(
    Answer,
    await getJson(URL, { ...placeParams(position), ...VARIABLES }, signal),
  );
  const fetchedAt = Date.now();
  const zone = zoneOf(answer, fetchedAt, answer.hourly.time);
  const hours = hoursOf(answer);
  return {
    fetchedAt,
    zone,
    current: currentOf(answer, fetchedAt),
    hours,
    days: daysOf(answer, hours, zone),
  };
}
