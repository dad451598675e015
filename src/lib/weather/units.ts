import { roundWhole } from '../numbers';

export const UNITS = ['C', 'F'] as const;

/** The temperature unit, which also chooses between km/h and mph, and between mm and inches. */
export type Unit = (typeof UNITS)[number];

export function wholeDegrees(celsius: number, unit: Unit): number {
  return roundWhole(unit === 'F' ? (celsius * 9) / 5 + 32 : celsius);
}

export function wholeSpeed(kmh: number, unit: Unit): number {
  return roundWhole(unit === 'F' ? kmh * 0.621 : kmh);
}

/** The difference of the two numbers on screen, so that the reader's own subtraction agrees. */
export function shownDifference(celsius: number, earlierCelsius: number, unit: Unit): number {
  return wholeDegrees(celsius, unit) - wholeDegrees(earlierCelsius, unit);
}
