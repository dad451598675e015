import { highest, highestBy, isPresent, sum, type Measure } from '../numbers';
import { localHour, type Zone } from '../zone';

import { fallOf, gravestWetCode, isKnown, isWet, OVERCAST } from './conditions';
import type { WeatherDay, WeatherHour } from './types';

export interface Amount {
  kind: 'rain' | 'snow';
  /** Millimetres of rain, or centimetres of snow. */
  value: number;
}

export interface DaySummary extends WeatherDay {
  /** For today, only those that are left. */
  hours: WeatherHour[];
  rainChance: Measure;
  amount: Amount | null;
  gustKmh: Measure;
  windiest: WeatherHour | undefined;
}

const PARTS_OF_DAY = ['night', 'morning', 'day', 'evening'] as const;

export type PartOfDay = (typeof PARTS_OF_DAY)[number];

export interface PartSummary extends Pick<WeatherHour, 'code' | 'isDay' | 'temp' | 'rainChance'> {
  part: Exclude<PartOfDay, 'night'>;
}

export function partOfDay(time: number, zone: Zone): PartOfDay {
  return PARTS_OF_DAY[Math.floor(localHour(time, zone) / 6)] ?? 'night';
}

function total(amounts: Measure[]): number {
  return Math.round(sum(amounts.filter(isPresent)) * 10) / 10;
}

/** Null when nothing is known to fall, so that no amount is ever shown as 0. */
export function amountOf(hours: WeatherHour[]): Amount | null {
  const rain = total(hours.map(({ rainMm }) => rainMm));
  const snow = total(hours.map(({ snowCm }) => snowCm));
  const melted = total(hours.map(({ code, rainMm }) => (fallOf(code) === 'snow' ? rainMm : null)));
  // A last flurry must not stand for a day of rain.
  if (snow && melted >= rain / 2) return { kind: 'snow', value: snow };
  return rain ? { kind: 'rain', value: rain } : null;
}

/** A trace of drizzle at night does not make a wet day. */
function isWetDay(hours: WeatherHour[]): boolean {
  const wet = hours.filter(({ code }) => isWet(code));
  return (
    (wet.length > 0 && total(hours.map(({ rainMm }) => rainMm)) >= 1) ||
    wet.some(({ code, rainMm }) => fallOf(code) !== 'rain' || rainMm === null) ||
    wet.filter(({ isDay }) => isDay).length >= 2
  );
}

/** The median code of the daylight, the duller in a tie. A wet hour counts as overcast. */
function typicalDryCode(hours: WeatherHour[]): Measure {
  const daylight = hours.filter(({ isDay }) => isDay);
  const codes = (daylight.length > 0 ? daylight : hours)
    .map(({ code }) => (isWet(code) ? OVERCAST : code))
    .filter(isKnown)
    .sort((a, b) => a - b);
  return codes[Math.floor(codes.length / 2)] ?? null;
}

/** A day is summed from its own hours, so that the two cannot disagree. */
export function summariseDay(day: WeatherDay, hours: WeatherHour[]): DaySummary {
  return {
    ...day,
    hours,
    code: (isWetDay(hours) ? gravestWetCode(hours) : typicalDryCode(hours)) ?? day.code,
    rainChance: highest(hours.map(({ rainChance }) => rainChance)),
    amount: amountOf(hours),
    gustKmh: highest(hours.map(({ gustKmh }) => gustKmh)),
    windiest: highestBy(hours, ({ windKmh }) => windKmh),
  };
}

/** The temperatures are those of 08:00, of the afternoon's warmest hour, and of 20:00. */
export function summariseParts(day: DaySummary, zone: Zone): PartSummary[] {
  return (['morning', 'day', 'evening'] as const).map((part) => {
    const hours = day.hours.filter(({ time }) => partOfDay(time, zone) === part);
    const { temp = null, isDay = null } =
      (part === 'day' ? highestBy(hours, (hour) => hour.temp) : hours[2]) ?? {};
    return {
      part,
      temp,
      isDay,
      code: gravestWetCode(hours) ?? typicalDryCode(hours),
      rainChance: highest(hours.map(({ rainChance }) => rainChance)),
    };
  });
}
