import { isPresent, sum, type Measure } from '../numbers';

import { hoursAround } from './moment';
import type { AirMoment, Pollutant } from './types';

/** The WHO's guidelines of 2021, in µg/m³. Each holds only for a mean over its own period. */
export const WHO_GUIDELINES: Record<Pollutant, { hours: number; limit: number | null }> = {
  pm25: { hours: 24, limit: 15 },
  pm10: { hours: 24, limit: 45 },
  dust: { hours: 24, limit: null },
  co: { hours: 24, limit: 4000 },
  no2: { hours: 24, limit: 25 },
  so2: { hours: 24, limit: 40 },
  o3: { hours: 8, limit: 100 },
};

/** The mean over the guideline's period up to this hour, given three quarters of its hours. */
export function periodMean(moment: AirMoment, pollutant: Pollutant): Measure {
  const { hours } = WHO_GUIDELINES[pollutant];
  const values = hoursAround(moment, 1 - hours, 0)
    .map(({ concentration }) => concentration[pollutant])
    .filter(isPresent);
  return values.length >= hours * 0.75 ? sum(values) / values.length : null;
}
