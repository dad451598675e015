import { MINUTE } from '../calendar';
import { isPresent } from '../numbers';
import { localDate } from '../zone';

import { conditionOf, type ConditionFamily } from './conditions';
import { dayOn, weatherAt } from './outlook';
import type { Forecast } from './types';

export type Sky =
  | 'day'
  | 'dawn'
  | 'dusk'
  | 'cloud'
  | 'rain'
  | 'snow'
  | 'fog'
  | 'night'
  | 'nightCloud'
  | 'nightRain'
  | 'nightSnow';

interface DullSky {
  day: Sky;
  night: Sky;
  hidesTwilight?: boolean;
}

const CLOUD: DullSky = { day: 'cloud', night: 'nightCloud' };
const RAIN: DullSky = { day: 'rain', night: 'nightRain', hidesTwilight: true };

const DULL_SKIES: Partial<Record<ConditionFamily, DullSky>> = {
  overcast: CLOUD,
  unknown: CLOUD,
  fog: { day: 'fog', night: 'nightCloud' },
  drizzle: RAIN,
  rain: RAIN,
  thunder: RAIN,
  snow: { day: 'snow', night: 'nightSnow', hidesTwilight: true },
};

/** Promises nothing about the weather, for when there is none to show. */
export const NEUTRAL_SKY: Sky = 'cloud';

const TWILIGHT = 40 * MINUTE;

export function skyAt(forecast: Forecast, now: number): Sky {
  const weather = weatherAt(forecast, now);
  if (!weather) return NEUTRAL_SKY;

  const { sunrise, sunset } = dayOn(forecast, localDate(now, forecast.zone)) ?? {};
  const isNear = (time?: number | null): boolean =>
    isPresent(time) && Math.abs(now - time) <= TWILIGHT;
  const isDay =
    sunrise && sunset && sunrise < sunset
      ? sunrise <= now && now < sunset
      : weather.isDay !== false;
  const dull = DULL_SKIES[conditionOf(weather.code).family];

  if (dull && isDay) return dull.day;
  if (dull?.hidesTwilight) return dull.night;
  if (isNear(sunrise)) return 'dawn';
  if (isNear(sunset)) return 'dusk';
  return isDay ? 'day' : (dull?.night ?? 'night');
}
