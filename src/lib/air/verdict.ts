import type { Measure } from '../numbers';

import { causeOf, indexedHour } from './hourlyIndex';
import { isAbove, severity } from './levels';
import { INDEXED_POLLUTANTS, type AirHour, type AirMoment, type Pollutant } from './types';

export interface Figure {
  /** The provider's AQI, which rests on a 24-hour mean, or this hour's index. */
  kind: 'aqi' | 'hourly';
  index: Measure;
}

export interface AirVerdict {
  /** What the gauge, the advice, the tint and Weather's chip follow. */
  lead: Figure;
  /** Set when its level differs from the lead's. */
  other: Figure | null;
  cause: Pollutant | null;
}

const CLEARLY_WORSE_BY = 10;

function isMuchWorse(index: Measure, aqi: Measure): boolean {
  if (index === null || !isAbove('moderate', index)) return false;
  return aqi === null || (severity(index) > severity(aqi) && index - aqi >= CLEARLY_WORSE_BY);
}

function causeOfAqi(hour: AirHour): Pollutant | null {
  const main = INDEXED_POLLUTANTS.find(
    (name) => hour.aqi !== null && hour.subIndex[name] === hour.aqi,
  );
  return main ? causeOf(hour, main) : null;
}

export function verdictOf(moment: AirMoment): AirVerdict {
  const { index, cause } = indexedHour(moment);
  const aqi: Figure = { kind: 'aqi', index: moment.hour.aqi };
  const hourly: Figure = { kind: 'hourly', index };

  if (isMuchWorse(index, aqi.index)) return { lead: hourly, other: aqi, cause };
  const differs = index !== null && severity(index) !== severity(aqi.index);
  return { lead: aqi, other: differs ? hourly : null, cause: causeOfAqi(moment.hour) };
}

/** An hour that is long past says nothing about right now. */
export function pastVerdictOf({ hour }: AirMoment): AirVerdict {
  return { lead: { kind: 'aqi', index: hour.aqi }, other: null, cause: null };
}
