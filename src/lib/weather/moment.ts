import { HOUR, isYoungerThan, MINUTE } from '../calendar';
import { plausibleTime } from '../clock';
import { isPresent } from '../numbers';
import { localDate } from '../zone';

import type { Forecast, Weather, WeatherDay, WeatherHour } from './types';

const CURRENT_BLOCK_LIFE = 30 * MINUTE;
const TWILIGHT = 40 * MINUTE;

/** All that the clock decides about a forecast. It changes only a few times an hour. */
export interface WeatherMoment {
  hour: WeatherHour;
  /** The fetched current block, while it is fresh. */
  current: Weather | null;
  /** By the sun times; null without them. */
  isSunUp: boolean | null;
  twilight: 'dawn' | 'dusk' | null;
}

export function dayAt({ days, zone }: Forecast, time: number): WeatherDay | undefined {
  const date = localDate(time, zone);
  return days.find((day) => day.date === date);
}

/** Skips the empty hours with which a series may end. */
export function lastStoredHour({ hours }: Forecast): WeatherHour | undefined {
  return hours.filter(({ temp }) => temp !== null).at(-1) ?? hours.at(-1);
}

/** Undefined once the stored hours have run out. */
export function momentAt(forecast: Forecast, clockTime: number): WeatherMoment | undefined {
  const now = plausibleTime(forecast, clockTime);
  const hour = forecast.hours.find(({ time }) => isYoungerThan(HOUR, time, now));
  if (!hour || hour.time > (lastStoredHour(forecast)?.time ?? 0)) return undefined;

  const { sunrise, sunset } = dayAt(forecast, now) ?? {};
  const isNear = (time?: number | null): boolean =>
    isPresent(time) && Math.abs(now - time) <= TWILIGHT;
  const dusk = isNear(sunset) ? 'dusk' : null;
  return {
    hour,
    current: isYoungerThan(CURRENT_BLOCK_LIFE, forecast.fetchedAt, now) ? forecast.current : null,
    isSunUp: sunrise && sunset && sunrise < sunset ? sunrise <= now && now < sunset : null,
    twilight: isNear(sunrise) ? 'dawn' : dusk,
  };
}

/** Each value comes from the current block, or from the hour where that lacks it. */
export function weatherNow({ hour, current, isSunUp }: WeatherMoment): WeatherHour {
  const known = Object.entries(current ?? {}).filter(([, value]) => value !== null);
  const merged = { ...hour, ...Object.fromEntries(known) };
  return { ...merged, isDay: isSunUp ?? merged.isDay };
}
