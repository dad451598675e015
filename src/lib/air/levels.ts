import { shareOf, type Measure, type Range } from '../numbers';

export const AIR_LEVELS = [
  'good',
  'moderate',
  'sensitive',
  'unhealthy',
  'veryUnhealthy',
  'hazardous',
] as const;

export type AirLevel = (typeof AIR_LEVELS)[number];

/** The US scale. An index may go on above the last band. */
export const AQI_BANDS: Record<AirLevel, Range> = {
  good: { min: 0, max: 50 },
  moderate: { min: 51, max: 100 },
  sensitive: { min: 101, max: 150 },
  unhealthy: { min: 151, max: 200 },
  veryUnhealthy: { min: 201, max: 300 },
  hazardous: { min: 301, max: 500 },
};

export function levelIn(bands: Record<AirLevel, Range>, value: number): AirLevel {
  return AIR_LEVELS.find((level) => value <= bands[level].max) ?? 'hazardous';
}

export function airLevel(index: Measure): AirLevel | null {
  return index === null ? null : levelIn(AQI_BANDS, index);
}

export function isAbove(level: AirLevel, index: Measure): boolean {
  return index !== null && index > AQI_BANDS[level].max;
}

/** An index's level as a number, from 1 (good) to 6 (hazardous); 0 when it is missing. */
export function severity(index: Measure): number {
  return index === null ? 0 : AIR_LEVELS.indexOf(levelIn(AQI_BANDS, index)) + 1;
}

/** From 0 to 1 along six bands of equal length, clear of the edges so that no band is in doubt. */
export function gaugePosition(index: number): number {
  const withinBand = 0.1 + 0.8 * shareOf(index, AQI_BANDS[levelIn(AQI_BANDS, index)]);
  return (severity(index) - 1 + withinBand) / AIR_LEVELS.length;
}
