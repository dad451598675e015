import { highest, type Measure } from '../numbers';

import { hourIndex, nowCastIndex, ownIndex } from './indices';
import { AQI_BANDS, severity } from './levels';
import {
  GASES,
  INDEXED_POLLUTANTS,
  PARTICLES,
  type AirMoment,
  type IndexedPollutant,
} from './types';

export interface AirVerdict {
  aqi: Measure;
  /** Set when the AQI, which rests on a 24-hour mean, has fallen behind the air. */
  trend: 'worse' | 'improving' | null;
  /** What the advice and the tint follow: the AQI, or the higher index when it is worse now. */
  leadingIndex: Measure;
  mainPollutant: IndexedPollutant | null;
}

const CLEARLY_WORSE_BY = 10;

function isMuchWorse(index: Measure, aqi: Measure): boolean {
  if (index === null || index <= AQI_BANDS.moderate.max) return false;
  return aqi === null || (severity(index) > severity(aqi) && index - aqi >= CLEARLY_WORSE_BY);
}

function isImproving(moment: AirMoment): boolean {
  const { aqi, subIndex } = moment.hour;
  if (aqi === null || aqi <= AQI_BANDS.moderate.max) return false;
  return [
    ...PARTICLES.map((particle) => nowCastIndex(moment, particle)),
    ...PARTICLES.map((particle) => hourIndex(moment.hour, particle)),
    ...GASES.map((gas) => subIndex[gas]),
  ].every((index) => index !== null && severity(index) < severity(aqi));
}

export function verdictOf(moment: AirMoment): AirVerdict {
  const { aqi, subIndex } = moment.hour;
  const ownIndices = PARTICLES.map((particle) => ownIndex(moment, particle));
  const worst = highest(ownIndices);

  if (isMuchWorse(worst, aqi)) {
    const mainPollutant = PARTICLES[ownIndices.indexOf(worst)] ?? null;
    return { aqi, trend: 'worse', leadingIndex: worst, mainPollutant };
  }
  return {
    aqi,
    trend: isImproving(moment) ? 'improving' : null,
    leadingIndex: aqi,
    mainPollutant:
      INDEXED_POLLUTANTS.find((name) => aqi !== null && subIndex[name] === aqi) ?? null,
  };
}

/** An hour that is long past gives no advice and says nothing about right now. */
export function pastVerdictOf({ hour }: AirMoment): AirVerdict {
  return { aqi: hour.aqi, trend: null, leadingIndex: null, mainPollutant: null };
}
