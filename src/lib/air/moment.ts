import { HOUR, isYoungerThan } from '../calendar';

import type { AirHour, AirMoment, AirSeries } from './types';

/** Half past goes to the later hour. With no such hour, the series is out of date. */
export function nearestHour({ hours }: AirSeries, now: number): AirHour | undefined {
  return hours.find(({ time }) => isYoungerThan(HOUR, time, now + HOUR / 2));
}

/** Skips the empty hours with which a series usually ends. */
export function lastStoredAirHour({ hours }: AirSeries): AirHour | undefined {
  return hours.filter(({ aqi }) => aqi !== null).at(-1) ?? hours.at(-1);
}

/** The stored hours from `first` to `last` hours after the moment's own, both included. */
export function hoursAround({ hours, hour }: AirMoment, first: number, last: number): AirHour[] {
  return hours.filter(
    ({ time }) => time >= hour.time + first * HOUR && time <= hour.time + last * HOUR,
  );
}
