import type { Measure } from '../numbers';

import { hoursAround } from './moment';
import { nowCast, NOWCAST_HOURS, particleIndex } from './particles';
import type { AirHour, AirMoment, Particle, Pollutant } from './types';

function isParticle(pollutant: Pollutant): pollutant is Particle {
  return pollutant === 'pm25' || pollutant === 'pm10';
}

/** Dust has no index. It borrows PM10's bands, but counts larger grains, so PM10 caps it. */
function dustIndex(hour: AirHour, pm10Index: Measure): Measure {
  const index = particleIndex('pm10', hour.concentration.dust);
  return index === null || pm10Index === null ? null : Math.min(index, pm10Index);
}

/** For particles and dust, the index of that hour alone; for a gas, the provider's. */
export function hourIndex(hour: AirHour, pollutant: Pollutant): Measure {
  if (isParticle(pollutant)) return particleIndex(pollutant, hour.concentration[pollutant]);
  return pollutant === 'dust' ? dustIndex(hour, hourIndex(hour, 'pm10')) : hour.subIndex[pollutant];
}

export function nowCastIndex(moment: AirMoment, particle: Particle): Measure {
  const recent = hoursAround(moment, 1 - NOWCAST_HOURS, 0);
  return particleIndex(particle, nowCast(recent.map((hour) => hour.concentration[particle])));
}

/** How the air is now, where the provider's sub-index tells of the past 24 hours. */
export function ownIndex(moment: AirMoment, particle: Particle): Measure {
  return nowCastIndex(moment, particle) ?? hourIndex(moment.hour, particle);
}

export function tileIndex(moment: AirMoment, pollutant: Pollutant): Measure {
  if (moment.hour.concentration[pollutant] === null) return null;
  if (isParticle(pollutant)) return ownIndex(moment, pollutant);
  if (pollutant === 'dust') return dustIndex(moment.hour, tileIndex(moment, 'pm10'));
  return moment.hour.subIndex[pollutant];
}
