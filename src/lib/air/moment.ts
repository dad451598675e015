import { HOUR, isYoungerThan } from '../calendar';
import { plausibleTime } from '../clock';
import { isPresent } from '../numbers';

import type { AirHour, AirMoment, AirSeries } from './types';

function hasValues({ aqi, concentration }: AirHour): boolean {
  return aqi !== null || Object.values(concentration).some(isPresent);
}

/** Half past goes to the later hour. Once the values have ended there is none: they are out of date. */
export function nearestHour(series: AirSeries, clockTime: number): AirHour | undefined {
  const { hours } = series;
  const now = plausibleTime(series, clockTime);
  const nearest = hours.find(({ time }) => isYoungerThan(HOUR, time, now + HOUR / 2));
  return nearest && hours.some((hour) => hour.time >= nearest.time && hasValues(hour))
    ? nearest
    : undefined;
}

/** Skips the empty hours with which a series usually ends. */
export function lastStoredAirHour({ hours }: AirSeries): AirHour | undefined {
  return hours.filter(hasValues).at(-1) ?? hours.at(-1);
}

/** The stored hours from `first` to `last` hours after the moment's own, both included. */
export function hoursAround({ hours, hour }: AirMoment, first: number, last: number): AirHour[] {
  const own = hours.indexOf(hour);
  return hours.slice(Math.max(0, own + first), Math.max(0, own + last + 1));
}
