import { highestBy, isPresent, type Measure } from '../numbers';

import { isAbove } from './levels';
import { hoursAround } from './moment';
import { particleIndex } from './particles';
import {
  INDEXED_POLLUTANTS,
  PARTICLES,
  type AirHour,
  type AirMoment,
  type IndexedPollutant,
  type Pollutant,
} from './types';

export interface IndexedHour {
  time: number;
  index: Measure;
  cause: Pollutant | null;
}

/** Rounded as it is shown, so that a tile's number and its level agree. */
function coarseIndex(concentration: Measure): Measure {
  return particleIndex('pm10', concentration && Math.round(concentration));
}

/** The one index of a pollutant and an hour. It colours every tile, badge, bar and day. */
export function pollutantIndex(moment: AirMoment, pollutant: Pollutant): Measure {
  const { concentration, subIndex } = moment.hour;
  const amount = concentration[pollutant];
  if (amount === null) return null;

  switch (pollutant) {
    case 'pm25':
      return particleIndex(pollutant, amount);
    case 'pm10':
      return coarseIndex(amount);
    case 'dust':
      // Dust has no index. It borrows PM10's bands, but counts larger grains, so PM10 caps it.
      return coarseIndex(concentration.pm10 && Math.min(amount, concentration.pm10));
    case 'no2':
    case 'so2':
      return subIndex[pollutant];
    case 'o3':
    case 'co':
      // These rest on the mean of the 8 hours before, so the one centred here comes 4 hours later.
      return (
        hoursAround(moment, 0, 4)
          .map((hour) => hour.subIndex[pollutant])
          .filter(isPresent)
          .at(-1) ?? null
      );
  }
}

/** PM10 is called dust when dust is at least half of it. */
export function causeOf(
  { concentration: { pm10, dust } }: AirHour,
  pollutant: IndexedPollutant,
): Pollutant {
  return pollutant === 'pm10' && pm10 && dust && dust >= pm10 / 2 ? 'dust' : pollutant;
}

/** An hour's own index: the highest of its pollutants'. */
export function indexedHour(moment: AirMoment): IndexedHour {
  const { hour } = moment;
  const worst = highestBy(INDEXED_POLLUTANTS, (pollutant) => pollutantIndex(moment, pollutant));
  const index = worst ? pollutantIndex(moment, worst) : null;
  // The missing particle could be the worst, so the rest can show bad air but not clean air.
  const isKnown =
    PARTICLES.every((name) => hour.concentration[name] !== null) || isAbove('moderate', index);
  return worst && isKnown
    ? { time: hour.time, index, cause: causeOf(hour, worst) }
    : { time: hour.time, index: null, cause: null };
}

/** From the moment's own hour on. */
export function indexedHours(moment: AirMoment, count: number = Infinity): IndexedHour[] {
  return hoursAround(moment, 0, count - 1).map((hour) => indexedHour({ ...moment, hour }));
}
