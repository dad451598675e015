import type { skies } from '@/constants/skies';

import { isUnhealthy } from '../air/ahead';
import { isGas } from '../air/types';

import { conditionOf, fallOf, isWet } from './conditions';
import type { WeatherMoment } from './moment';
import type { OutlookHour } from './outlook';

export type Sky = keyof typeof skies;

/** Promises nothing about the weather, for when there is none to show. */
export const NEUTRAL_SKY: Sky = 'cloud';

function isSunHidden({ code }: OutlookHour): boolean {
  return isWet(code) !== false || ['overcast', 'fog'].includes(conditionOf(code).family);
}

export function isSunVisible(now: OutlookHour): boolean {
  return now.isDay !== false && !isSunHidden(now);
}

export function skyOf(now: OutlookHour, twilight: WeatherMoment['twilight']): Sky {
  const { code, airIndex, airCause } = now;
  const isDay = now.isDay !== false;

  if (isWet(code) && fallOf(code) === 'snow') return isDay ? 'snow' : 'nightSnow';
  if (isWet(code)) return isDay ? 'rain' : 'nightRain';
  if (isDay && isUnhealthy(airIndex) && airCause && !isGas(airCause)) {
    return airCause === 'dust' ? 'dust' : 'smog';
  }
  if (!isSunHidden(now)) return twilight ?? (isDay ? 'day' : 'night');
  if (!isDay) return 'nightCloud';
  return conditionOf(code).family === 'fog' ? 'fog' : 'cloud';
}
