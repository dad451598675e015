import { DAY, HOUR, isYoungerThan, type IsoDate } from '@/lib/calendar';
import { highest, rangeOf, shareOf } from '@/lib/numbers';
import { placeKey } from '@/lib/places/coordinates';
import { elevationAt } from '@/lib/places/towns';
import type { Coordinates } from '@/lib/places/types';
import { fallOf, isWet } from '@/lib/weather/conditions';
import type { Forecast, LastYear, WeatherDay, WeatherHour } from '@/lib/weather/types';
import { hoursOn, localDate, localHour, nextMidnight, type Zone } from '@/lib/zone';

import { chance, climateOf, dailyWave, hourStarts, someCode, tenths } from './climate';
import { sampleZone } from './world';

const SUNRISE_HOUR = 6.75;
const SUNSET_HOUR = 17.85;
const LIGHT_SNOW = 71;
const MM_PER_HOUR: Record<number, number> = { 63: 1.2, 65: 4.2, 73: 0.8, 75: 2, 95: 3.5 };

function hoursOf(position: Coordinates, zone: Zone, now: number): WeatherHour[] {
  const key = placeKey(position);
  const climate = climateOf(position);
  const warmth = (time: number): number =>
    5 * dailyWave(localHour(time, zone), 15) +
    4 * Math.sin(Math.floor(time / HOUR) / 34 + 6 * chance(key));

  // A hot place has its temperature in the afternoon, or its afternoons would be unearthly.
  const anchor = climate.temp > 30 ? nextMidnight(now, zone) - 10 * HOUR : now;
  // The change in the weather comes over the night.
  const turn = (time: number): number =>
    (climate.tomorrow ?? 0) * shareOf(time - nextMidnight(now, zone), { min: -HOUR, max: HOUR });

  function codeAt(time: number, temp: number): number {
    const { code, spell, staysDry } = climate;
    const hoursFromNow = Math.ceil((time - now) / HOUR);
    if (spell && hoursFromNow >= spell.from && hoursFromNow < spell.to) return spell.code;
    if (time < nextMidnight(now, zone) + DAY) return code;

    const date = localDate(time, zone);
    const ofTheDay = someCode(key, date);
    if (!isWet(ofTheDay)) return ofTheDay;
    const isFalling =
      !staysDry && Math.abs(localHour(time, zone) - 4 - 16 * chance(key, date, 'rain')) < 3;
    if (!isFalling) return 2;
    return temp < 1 ? LIGHT_SNOW : ofTheDay;
  }

  return hourStarts(now, zone, 0, 14).map((time) => {
    const [date, hour] = [localDate(time, zone), localHour(time, zone)];
    const temp = tenths(climate.temp + warmth(time) - warmth(anchor) + turn(time));
    const code = codeAt(time, temp);
    const gale = (climate.gusts ?? 0) * Math.exp(-(((time - now) / (6 * HOUR)) ** 2));
    const windKmh = tenths(
      Math.max(gale / 1.8, 7 + 4 * dailyWave(hour, 16) + 9 * chance(key, date, 'wind')),
    );
    const rainMm = isWet(code) ? (MM_PER_HOUR[code] ?? 0.5) : 0;
    return {
      time,
      temp,
      feelsLike: tenths(temp - windKmh / 9),
      windKmh,
      windFrom: Math.round(360 * chance(key, date, 'bearing') + 8 * hour) % 360,
      gustKmh: tenths(windKmh * 1.8),
      humidity: Math.round((code > 3 ? 82 : 46) - 13 * dailyWave(hour, 15)),
      code,
      isDay: hour > SUNRISE_HOUR && hour < SUNSET_HOUR,
      rainChance: isWet(code)
        ? (climate.spell?.chance ?? 5 * Math.round(15 + 3 * dailyWave(hour, 12)))
        : 0,
      rainMm,
      snowCm: fallOf(code) === 'snow' ? tenths(rainMm * 0.7) : 0,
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
    clockError: 0,
    zone,
    elevation: elevationAt(position) ?? 450,
    current: thisHour ? { ...thisHour } : null,
    hours,
    days: midnights.map(({ time }) => dayOf(time, hours, zone)),
  };
}

export function sampleLastYear(position: Coordinates, date: IsoDate, now: number): LastYear {
  const max = tenths(climateOf(position).temp - 3 + 9 * chance(placeKey(position), date));
  return { fetchedAt: now, date, max, min: tenths(max - 11) };
}
