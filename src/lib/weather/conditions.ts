import { isPresent, type Measure } from '../numbers';

import type { WeatherHour } from './types';

/** WMO code → the condition's name in the translations, and the family that it is drawn as. */
const CONDITIONS = {
  0: ['clear', 'clear'],
  1: ['mostlyClear', 'mostlyClear'],
  2: ['partlyCloudy', 'partlyCloudy'],
  3: ['overcast', 'overcast'],
  45: ['fog', 'fog'],
  48: ['rimeFog', 'fog'],
  51: ['lightDrizzle', 'drizzle'],
  53: ['drizzle', 'drizzle'],
  55: ['heavyDrizzle', 'drizzle'],
  56: ['freezingDrizzle', 'drizzle'],
  57: ['freezingDrizzle', 'drizzle'],
  61: ['lightRain', 'rain'],
  63: ['rain', 'rain'],
  65: ['heavyRain', 'rain'],
  66: ['freezingRain', 'rain'],
  67: ['freezingRain', 'rain'],
  71: ['lightSnow', 'snow'],
  73: ['snow', 'snow'],
  75: ['heavySnow', 'snow'],
  77: ['snowGrains', 'snow'],
  80: ['lightShowers', 'rain'],
  81: ['showers', 'rain'],
  82: ['heavyShowers', 'rain'],
  85: ['snowShowers', 'snow'],
  86: ['heavySnowShowers', 'snow'],
  95: ['thunderstorm', 'thunder'],
  96: ['hailstorm', 'thunder'],
  97: ['thunderstorm', 'thunder'],
  99: ['hailstorm', 'thunder'],
} as const;

const UNKNOWN = ['unknown', 'unknown'] as const;
const FIRST_WET_CODE = 51;

type KnownCode = keyof typeof CONDITIONS;
type Entry = (typeof CONDITIONS)[KnownCode] | typeof UNKNOWN;

export type ConditionFamily = Entry[1];

export interface Condition {
  name: Entry[0];
  family: ConditionFamily;
}

function isKnown(code: Measure): code is KnownCode {
  return isPresent(code) && code in CONDITIONS;
}

export function conditionOf(code: Measure): Condition {
  const [name, family] = isKnown(code) ? CONDITIONS[code] : UNKNOWN;
  return { name, family };
}

/**
 * The provider labels a day by its worst hour, so fog at 04:00 would make a sunny day foggy.
 * A dry day takes its commonest daylight code instead, the duller one in a tie.
 */
export function typicalCode(dailyCode: Measure, hours: WeatherHour[]): Measure {
  if (!isKnown(dailyCode) || dailyCode >= FIRST_WET_CODE) return dailyCode;
  const codes = hours.flatMap(({ code, isDay }) => (isDay && isKnown(code) ? [code] : []));
  const count = (code: number): number => codes.filter((other) => other === code).length;
  return [...new Set(codes)].sort((a, b) => count(b) - count(a) || b - a)[0] ?? dailyCode;
}

/** A lower chance would put a figure on nearly every dry day. */
export function isRainWorthShowing(rainChance: Measure): boolean {
  return isPresent(rainChance) && rainChance >= 20;
}
