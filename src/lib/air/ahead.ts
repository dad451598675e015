import { HOUR, type IsoDate } from '../calendar';
import { highest, isPresent, rangeOf, sum, type Measure } from '../numbers';
import { hoursOn, localDate, localHour, type Zone } from '../zone';

import { hourIndex } from './indices';
import { AQI_BANDS } from './levels';
import { hoursAround } from './moment';
import { PARTICLES, type AirMoment } from './types';

export interface ScoredHour {
  time: number;
  score: Measure;
}

interface Stretch {
  from: number;
  to: number;
  mean: number;
}

export type BestHours = { kind: 'steady' } | ({ kind: 'cleanest' | 'leastPolluted' } & Stretch);

export interface AirDay {
  date: IsoDate;
  aqi: number;
}

const STRETCH_HOURS = 3;
const WAKING_HOURS = { from: 6, to: 22 };
const NOTICEABLE_DIFFERENCE = 10;
const HOURS_TO_JUDGE_A_DAY = 18;

/** Not the provider's AQI, which trails the air and would pick the wrong hours. */
function scoreOf(moment: AirMoment): Measure {
  const particles = PARTICLES.map((particle) => hourIndex(moment.hour, particle));
  if (particles.includes(null)) return null;
  const { no2, so2 } = moment.hour.subIndex;
  // Ozone and CO are 8-hour means, so the ones centred on this hour come 4 hours later.
  const slowGases = hoursAround(moment, 4, 4).flatMap(({ subIndex }) => [subIndex.o3, subIndex.co]);
  return highest([...particles, no2, so2, ...slowGases]);
}

export function next24Hours(moment: AirMoment): ScoredHour[] {
  return hoursAround(moment, 0, 23).map((hour) => ({
    time: hour.time,
    score: scoreOf({ ...moment, hour }),
  }));
}

function wakingStretches(hours: ScoredHour[], zone: Zone): Stretch[] {
  return hours.flatMap(({ time }, position) => {
    const start = localHour(time, zone);
    const scores = hours
      .slice(position, position + STRETCH_HOURS)
      .map(({ score }) => score)
      .filter(isPresent);
    const isAwake = start >= WAKING_HOURS.from && start + STRETCH_HOURS <= WAKING_HOURS.to;
    if (!isAwake || scores.length < STRETCH_HOURS) return [];
    return [{ from: time, to: time + STRETCH_HOURS * HOUR, mean: sum(scores) / STRETCH_HOURS }];
  });
}

export function bestHours(hours: ScoredHour[], zone: Zone): BestHours | null {
  const stretches = wakingStretches(hours, zone);
  const means = rangeOf(stretches.map(({ mean }) => mean));
  const best = stretches.find(({ mean }) => mean === means?.min);
  if (!means || !best) return null;
  if (means.max - means.min < NOTICEABLE_DIFFERENCE) return { kind: 'steady' };
  return { kind: best.mean > AQI_BANDS.moderate.max ? 'leastPolluted' : 'cleanest', ...best };
}

export function comingDays({ hours, zone }: AirMoment, today: IsoDate): AirDay[] {
  const dates = new Set(hours.map(({ time }) => localDate(time, zone)));
  return [...dates]
    .filter((date) => date > today)
    .flatMap((date) => {
      const known = hoursOn(date, hours, zone)
        .map(({ aqi }) => aqi)
        .filter(isPresent);
      return known.length < HOURS_TO_JUDGE_A_DAY ? [] : [{ date, aqi: Math.max(...known) }];
    });
}
