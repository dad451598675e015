import { particleIndex } from '@/lib/air/particles';
import type { AirHour, AirSeries, Particle, Pollutant } from '@/lib/air/types';
import { HOUR } from '@/lib/calendar';
import { highest, sum } from '@/lib/numbers';
import type { Coordinates } from '@/lib/places/types';
import { localHour } from '@/lib/zone';

import { climateOf, dailyWave, hourStarts, tenths, type Climate } from './climate';
import { sampleZone } from './world';

function concentrations(
  { pm25, event }: Climate,
  hour: number,
  hoursFromNow: number,
): Record<Pollutant, number> {
  const comingDays = 1 + 0.62 * Math.sin(Math.max(0, hoursFromNow) / -13);
  const washedOut = event === 'clearing' && hoursFromNow > -8 ? 0.08 : 1;
  const front =
    event === 'dustFront' && hoursFromNow > -2 ? 620 * Math.exp(-((hoursFromNow / 5) ** 2)) : 0;
  const smog = event === 'smogComing' ? 62 * Math.exp(-(((hoursFromNow - 7) / 3.5) ** 2)) : 0;
  const smoke = pm25 * (1 + 0.17 * dailyWave(hour, 21)) * comingDays * washedOut + smog;
  return {
    pm25: tenths(smoke + front / 8),
    pm10: tenths(Math.min(smoke * 2, smoke + 60) + front),
    dust: tenths(Math.min(smoke * 0.7, 70) + front * 1.3),
    co: Math.round(190 + smoke * 5),
    no2: tenths(20 + 9 * dailyWave(hour, 20)),
    so2: tenths(6 + 2 * dailyWave(hour, 9)),
    o3: tenths(58 + 30 * dailyWave(hour, 15)),
  };
}

function hourOf(climate: Climate, time: number, hour: number, hoursFromNow: number): AirHour {
  const concentration = concentrations(climate, hour, hoursFromNow);
  const dayBefore = Array.from({ length: 24 }, (_, ago) =>
    concentrations(climate, hour - ago - 1, hoursFromNow - ago - 1),
  );
  const dailyIndex = (particle: Particle): number | null =>
    particleIndex(particle, tenths(sum(dayBefore.map((past) => past[particle])) / 24));
  const subIndex = {
    pm25: dailyIndex('pm25'),
    pm10: dailyIndex('pm10'),
    o3: Math.round(concentration.o3 / 2.2),
    no2: Math.round(concentration.no2 / 2),
    so2: Math.round(concentration.so2 / 2),
    co: Math.round(concentration.co / 100),
  };
  const noonUv = climate.code > 2 ? 2.2 : climate.temp * 0.31;
  const uv = tenths(noonUv * Math.max(0, dailyWave(hour, 12.3)) ** 2.5);
  return { time, aqi: highest(Object.values(subIndex)), uv, concentration, subIndex };
}

export function sampleAir(position: Coordinates, now: number): AirSeries {
  const climate = climateOf(position);
  const zone = sampleZone(position, now);
  const hours = hourStarts(now, zone, -1, 6).map((time) =>
    hourOf(climate, time, localHour(time, zone), Math.round((time - now) / HOUR)),
  );
  return { fetchedAt: now, zone, hours };
}
