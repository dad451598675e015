import { isPresent, type Measure } from '../numbers';

export const OVERCAST = 3;

// The provider never sends these two: they come from the air data.
export const DUST = 6;
export const DUST_STORM = 31;

const LIGHT_DRIZZLE = 51;

/** WMO code → the condition's name in the translations, and the family that it is drawn as. */
const CONDITIONS = {
  0: ['clear', 'clear'],
  1: ['mostlyClear', 'mostlyClear'],
  2: ['partlyCloudy', 'partlyCloudy'],
  3: ['overcast', 'overcast'],
  6: ['dust', 'dust'],
  31: ['dustStorm', 'dust'],
  45: ['fog', 'fog'],
  48: ['rimeFog', 'fog'],
  51: ['lightDrizzle', 'drizzle'],
  53: ['drizzle', 'drizzle'],
  55: ['heavyDrizzle', 'drizzle'],
  56: ['freezingDrizzle', 'ice'],
  57: ['freezingDrizzle', 'ice'],
  61: ['lightRain', 'rain'],
  63: ['rain', 'rain'],
  65: ['heavyRain', 'heavyRain'],
  66: ['freezingRain', 'ice'],
  67: ['freezingRain', 'ice'],
  71: ['lightSnow', 'snow'],
  73: ['snow', 'snow'],
  75: ['heavySnow', 'heavySnow'],
  77: ['snowGrains', 'snow'],
  80: ['lightShowers', 'rain'],
  81: ['showers', 'rain'],
  82: ['heavyShowers', 'heavyRain'],
  85: ['snowShowers', 'snow'],
  86: ['heavySnowShowers', 'heavySnow'],
  95: ['thunderstorm', 'thunder'],
  96: ['hailstorm', 'thunder'],
  97: ['thunderstorm', 'thunder'],
  99: ['hailstorm', 'thunder'],
} as const;

const UNKNOWN = ['unknown', 'unknown'] as const;
/** Gravest first: thunder, ice, snow and rain, each by its strength. */
const WET_CODES = [
  99, 96, 97, 95, 67, 66, 57, 56, 75, 86, 73, 85, 71, 77, 82, 65, 81, 63, 80, 61, 55, 53, 51,
];

type KnownCode = keyof typeof CONDITIONS;
type Entry = (typeof CONDITIONS)[KnownCode] | typeof UNKNOWN;

export type ConditionFamily = Entry[1];

export interface Condition {
  name: Entry[0];
  family: ConditionFamily;
}

export function isKnown(code: Measure): code is KnownCode {
  return isPresent(code) && code in CONDITIONS;
}

export function conditionOf(code: Measure): Condition {
  const [name, family] = isKnown(code) ? CONDITIONS[code] : UNKNOWN;
  return { name, family };
}

/** Null for a missing or unknown code, which is neither wet nor dry. */
export function isWet(code: Measure): boolean | null {
  return isKnown(code) ? code >= LIGHT_DRIZZLE : null;
}

export function isFog(code: Measure): boolean | null {
  return isKnown(code) ? conditionOf(code).family === 'fog' : null;
}

export type Fall = 'thunder' | 'ice' | 'snow' | 'rain';

/** What falls under a wet code. */
export function fallOf(code: Measure): Fall {
  const { family } = conditionOf(code);
  if (family === 'thunder' || family === 'ice') return family;
  return family === 'snow' || family === 'heavySnow' ? 'snow' : 'rain';
}

export function gravestWetCode(hours: { code: Measure }[]): Measure {
  const codes = new Set(hours.map(({ code }) => code));
  return WET_CODES.find((code) => codes.has(code)) ?? null;
}

/** The code of the hour that starts at a row: the provider's wet codes tell of the hour before. */
export function codeOfHour(own: Measure, next: Measure | undefined, rainChance: Measure): Measure {
  const code = next !== undefined && (isWet(own) || isWet(next)) ? next : own;
  return code === LIGHT_DRIZZLE && rainChance !== null && rainChance < 10 ? OVERCAST : code;
}
