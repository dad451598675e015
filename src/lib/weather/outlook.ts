import { HOUR, isYoungerThan, MINUTE, type IsoDate } from '../calendar';
import { hoursOn, localDate, localHour } from '../zone';

import type { Forecast, Weather, WeatherDay, WeatherHour } from './types';

const CURRENT_BLOCK_LIFE = 30 * MINUTE;
const OUTLOOK_DAYS = 14;
const LATE_EVENING = 21;

/** The stored hour that contains `now`. With none, the forecast is out of date. */
export function hourAt({ hours }: Forecast, now: number): WeatherHour | undefined {
  return hours.find(({ time }) => isYoungerThan(HOUR, time, now));
}

/** The fetched current block while it is fresh, and after that the stored hour. */
export function weatherAt(forecast: Forecast, now: number): Weather | undefined {
  const hour = hourAt(forecast, now);
  const isFresh = isYoungerThan(CURRENT_BLOCK_LIFE, forecast.fetchedAt, now);
  return hour && isFresh && forecast.current ? forecast.current : hour;
}

/** Skips the empty hours with which a series may end. */
export function lastStoredHour({ hours }: Forecast): WeatherHour | undefined {
  return hours.filter(({ temp }) => temp !== null).at(-1) ?? hours.at(-1);
}

export function hoursToMidnight({ hours, zone }: Forecast, from: WeatherHour): WeatherHour[] {
  return hoursOn(localDate(from.time, zone), hours, zone).filter(({ time }) => time >= from.time);
}

export function isLateEvening({ zone }: Forecast, hour: WeatherHour): boolean {
  return localHour(hour.time, zone) >= LATE_EVENING;
}

export function dayOn({ days }: Forecast, date: IsoDate): WeatherDay | undefined {
  return days.find((day) => day.date === date);
}

/** By date, not by position: saved days go by, and even a fresh answer can start with yesterday. */
export function daysFrom({ days }: Forecast, today: IsoDate): WeatherDay[] {
  return days.filter(({ date }) => date >= today).slice(0, OUTLOOK_DAYS);
}
