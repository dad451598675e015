import * as v from 'valibot';

import { DAY, HOUR, isYoungerThan, SECOND } from '../calendar';
import { currentTime, trueTime } from '../clock';
import { isMostlyPresent } from '../numbers';
import { elevationAt } from '../places/towns';
import type { Coordinates } from '../places/types';
import { Celsius, measure } from '../schemas';
import { codeOfHour } from '../weather/conditions';
import type { Forecast, Weather, WeatherDay, WeatherHour } from '../weather/types';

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

const CURRENT =
  'temperature_2m,apparent_temperature,relative_humidity_2m,wind_speed_10m,wind_direction_10m,weather_code,is_day';

const VARIABLES = {
  current: CURRENT,
  hourly: `${CURRENT},wind_gusts_10m,precipitation_probability,precipitation,snowfall`,
  daily: 'temperature_2m_max,temperature_2m_min,weather_code,sunrise,sunset',
  forecast_days: 14,
};

const Percent = measure(0, 100);
const Speed = measure(0, 500);
const Bearing = measure(0, 360);
const Amount = measure(0, 400);
const Code = measure(0, 99);
const Flag = v.pipe(
  measure(0, 1),
  v.transform((flag) => (flag === null ? null : flag === 1)),
);

const Answer = v.object({
  ...ZoneFields.entries,
  elevation: measure(-500, 9000),
  current: v.nullish(
    v.object({
      time: UnixTime,
      interval: v.fallback(v.picklist([900, 3600]), 900),
      wind_direction_10m: Bearing,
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
      wind_direction_10m: series(Bearing),
      wind_gusts_10m: series(Speed),
      precipitation_probability: series(Percent),
      precipitation: series(Amount),
      snowfall: series(Amount),
    }),
  ),
  daily: columns(
    v.object({
      time: timeAxis(DAY),
      temperature_2m_max: v.array(Celsius),
      temperature_2m_min: v.array(Celsius),
      weather_code: series(Code),
      sunrise: series(v.nullable(UnixTime)),
      sunset: series(v.nullable(UnixTime)),
    }),
  ),
});

type Checked = v.InferOutput<typeof Answer>;

function currentOf({ current }: Checked): Weather | null {
  if (!current) return null;
  return {
    temp: current.temperature_2m,
    feelsLike: current.apparent_temperature,
    windKmh: current.wind_speed_10m,
    windFrom: current.wind_direction_10m,
    humidity: current.relative_humidity_2m,
    code: current.weather_code,
    isDay: current.is_day,
  };
}

function hoursOf({ hourly }: Checked): WeatherHour[] {
  const { weather_code: codes = [] } = hourly;
  return hourly.time.map((time, row) => {
    // The provider's chance, amounts and gusts cover the hour before their stamp.
    const next = row + 1;
    const rainChance = hourly.precipitation_probability?.[next] ?? null;
    return {
      time,
      temp: hourly.temperature_2m[row] ?? null,
      feelsLike: hourly.apparent_temperature?.[row] ?? null,
      windKmh: hourly.wind_speed_10m?.[row] ?? null,
      windFrom: hourly.wind_direction_10m?.[row] ?? null,
      humidity: hourly.relative_humidity_2m?.[row] ?? null,
      code: codeOfHour(codes[row] ?? null, codes[next], rainChance),
      isDay: hourly.is_day?.[row] ?? null,
      rainChance,
      rainMm: hourly.precipitation?.[next] ?? null,
      snowCm: hourly.snowfall?.[next] ?? null,
      gustKmh: hourly.wind_gusts_10m?.[next] ?? null,
    };
  });
}

/** The provider writes a polar night as no time of sun, and a polar day as 24 hours of it. */
function sunTimes(
  sunrise?: number | null,
  sunset?: number | null,
): Pick<WeatherDay, 'sunrise' | 'sunset'> {
  const risesAndSets = sunrise && sunset && (sunset - sunrise) % DAY !== 0;
  return risesAndSets ? { sunrise, sunset } : { sunrise: null, sunset: null };
}

function daysOf(answer: Checked): WeatherDay[] {
  const { daily } = answer;
  return daily.time.map((stamp, row) => {
    const [max, min] = [
      daily.temperature_2m_max[row] ?? null,
      daily.temperature_2m_min[row] ?? null,
    ];
    const isUpsideDown = max !== null && min !== null && max < min;
    return {
      date: dateOf(stamp, answer),
      ...(isUpsideDown ? { max: null, min: null } : { max, min }),
      code: daily.weather_code?.[row] ?? null,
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
    await getJson(
      URL,
      { ...placeParams(position), elevation: elevationAt(position), ...VARIABLES },
      signal,
    ),
  );
  const { current } = answer;
  const phoneTime = Date.now();
  const fetchedAt = current
    ? trueTime(phoneTime, current.time, current.interval * SECOND)
    : currentTime();
  const [hours, days] = [hoursOf(answer), daysOf(answer)];

  const present = hours.findIndex(({ time }) => isYoungerThan(HOUR, time, fetchedAt));
  if (present < 0) throw new Error('The hours do not cover the present');
  const temperatures = hours.map(({ temp }) => temp);
  if (
    ![temperatures, temperatures.slice(present, present + 24), days.map(({ max }) => max)].every(
      isMostlyPresent,
    )
  ) {
    throw new Error('Most temperatures are missing');
  }
  return {
    fetchedAt,
    clockError: phoneTime - fetchedAt,
    zone: zoneOf(answer, fetchedAt, answer.hourly.time),
    elevation: answer.elevation,
    current: currentOf(answer),
    hours,
    days,
  };
}
