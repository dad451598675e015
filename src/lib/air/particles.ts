import type { Measure, Range } from '../numbers';

import { AQI_BANDS, levelIn, type AirLevel } from './levels';
import type { Particle } from './types';

/** The US EPA's breakpoints of 2024, in µg/m³. */
const BREAKPOINTS: Record<Particle, Record<AirLevel, Range>> = {
  pm25: {
    good: { min: 0, max: 9 },
    moderate: { min: 9.1, max: 35.4 },
    sensitive: { min: 35.5, max: 55.4 },
    unhealthy: { min: 55.5, max: 125.4 },
    veryUnhealthy: { min: 125.5, max: 225.4 },
    hazardous: { min: 225.5, max: 325.4 },
  },
  pm10: {
    good: { min: 0, max: 54 },
    moderate: { min: 55, max: 154 },
    sensitive: { min: 155, max: 254 },
    unhealthy: { min: 255, max: 354 },
    veryUnhealthy: { min: 355, max: 424 },
    hazardous: { min: 425, max: 604 },
  },
};

const STEPS_PER_UNIT: Record<Particle, number> = { pm25: 10, pm10: 1 };

// Without it, a 9.1 that floating point holds as 9.0999… would be cut to 9.0 and turn green.
const ROUNDING_SLACK = 1e-9;

/** Above 500 it continues the last band's line. */
export function particleIndex(particle: Particle, concentration: Measure): Measure {
  if (concentration === null) return null;
  const steps = STEPS_PER_UNIT[particle];
  const truncated = Math.floor((concentration + ROUNDING_SLACK) * steps) / steps;
  const level = levelIn(BREAKPOINTS[particle], truncated);
  const from = BREAKPOINTS[particle][level];
  const to = AQI_BANDS[level];
  return Math.round(to.min + ((to.max - to.min) * (truncated - from.min)) / (from.max - from.min));
}
