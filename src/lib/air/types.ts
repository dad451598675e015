import type { Measure } from '../numbers';
import type { Zone } from '../zone';

export const POLLUTANTS = ['pm25', 'pm10', 'dust', 'co', 'no2', 'so2', 'o3'] as const;
export const PARTICLES = ['pm25', 'pm10'] as const;
const GASES = ['o3', 'no2', 'so2', 'co'] as const;

/** The pollutants with an official index, in the order that breaks a tie for the main one. */
export const INDEXED_POLLUTANTS = [...PARTICLES, ...GASES] as const;

export type Pollutant = (typeof POLLUTANTS)[number];
export type Particle = (typeof PARTICLES)[number];
export type IndexedPollutant = (typeof INDEXED_POLLUTANTS)[number];

export function isGas(pollutant: Pollutant): boolean {
  return GASES.some((gas) => gas === pollutant);
}

export interface AirHour {
  time: number;
  aqi: Measure;
  uv: Measure;
  /** In µg/m³. */
  concentration: Record<Pollutant, Measure>;
  /** The provider's, of which `aqi` is the highest. Most rest on the mean of earlier hours. */
  subIndex: Record<IndexedPollutant, Measure>;
}

export interface AirSeries {
  fetchedAt: number;
  zone: Zone;
  /** One per hour with none skipped, from yesterday on. */
  hours: AirHour[];
}

/** One hour in its series: most rules look at the hours around it too. */
export interface AirMoment extends Pick<AirSeries, 'hours' | 'zone'> {
  hour: AirHour;
}
