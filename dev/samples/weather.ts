import { HOUR, isYoungerThan, type IsoDate } from '@/lib/calendar';
import { highest, rangeOf } from '@/lib/numbers';
import { placeKey } from '@/lib/places/coordinates';
import type { Coordinates } from '@/lib/places/types';
import type { Forecast, LastYear, WeatherDay, WeatherHour } from '@/lib/weather/types';
import { hoursOn, localDate, localHour, type Zone } from '@/lib/zone';

import { chance, climateOf, dailyWave, hourStarts, someCode, tenths } from './climate';
import { sampleZone } from './world';

const SUNRISE_HOUR = 6.75;
const SUNSET_HOUR = 17.85;
const LIGHT_SNOW = 71;

function hoursOf(position: Coordinates, zone: Zone, now: number): WeatherHour[] {
  const key = placeKey(position);
  const climate = climateOf(position);
  const warmth = (time: number): number =>
    5 * dailyWave(localHour(time, zone), 15) +
    4 * Math.sin(Math.floor(time / HOUR) / 34 + 6 * chance(key));

  return hourStarts(now, zone, 0, 14).map((time) => {
    const [date, hour] = [localDate(time, zone), localHour(time, zone)];
    const temp = tenths(climate.temp + warmth(time) - warmth(now));
    const code = date === localDate(now, zone) ? climate.code : someCode(key, date);
    const isWet = code > 50;
    const windKmh = tenths(7 + 4 * dailyWave(hour, 16) + 9 * chance(key, date, 'wind'));
    return {
      time,
      temp,
      feelsLike: tenths(temp - windKmh / 9),
      windKmh,
      humidity: Math.round((code > 3 ? 82 : 46) - 13 * dailyWave(hour, 15)),
      code: isWet && code !== climate.code && temp < 1 ? LIGHT_SNOW : code,
      isDay: hour > SUNRISE_HOUR && hour < SUNSET_HOUR,
      rainChance: isWet
        ? 5 * Math.round(9 + 4 * dailyWave(hour, 12) + 6 * chance(key, date, 'rain'))
        : 0,
    };
  });
}

function dayOf(midnight: number, allHours: WeatherHour[], zone: Zone): WeatherDay {
  const date = localDate(midnight, zone);
  const hours = hoursOn(date, allHours, zone);
  const { min = null, max = null } = rangeOf(hours.map(({ temp }) => temp)) ?? {};
  return {
    date,
    min,
    max,
    code: highest(hours.map(({ code }) => code)),
    rainChance: highest(hours.map(({ rainChance }) => rainChance)),
    sunrise: midnight + SUNRISE_HOUR * HOUR,
    sunset: midnight + Math.round(SUNSET_HOUR * HOUR),
  };
}

export function sampleForecast(position: Coordinates, now: number): Forecast {
  const zone = sampleZone(position, now);
  const hours = hoursOf(position, zone, now);
  const midnights = hours.filter(({ time }) => localHour(time, zone) === 0);
  const thisHour = hours.find(({ time }) => isYoungerThan(HOUR, time, now));
  return {
    fetchedAt: now,
    zone,
    current: thisHour ? { ...thisHour } : null,
    hours,
    days: midnights.map(({ time }) => dayOf(time, hours, zone)),
  };
}

export function sampleLastYear(position: Coordinates, date: IsoDate, now: number): LastYear {
  const max = tenths(climateOf(position).temp - 3 + 9 * chance(placeKey(position), date));
  return { fetchedAt: now, date, max, min: tenths(max - 11) };
}
