import type { IsoDate } from '../calendar';
import type { Measure } from '../numbers';
import type { Zone } from '../zone';

/** Temperatures are always °C; `code` is a WMO weather code. */
export interface Weather {
  temp: Measure;
  feelsLike: Measure;
  windKmh: Measure;
  humidity: Measure;
  code: Measure;
  isDay: boolean | null;
}

export interface WeatherHour extends Weather {
  time: number;
  rainChance: Measure;
}

export interface DayExtremes {
  date: IsoDate;
  max: Measure;
  min: Measure;
}

export interface WeatherDay extends DayExtremes {
  code: Measure;
  rainChance: Measure;
  /** Null also when the sun does not rise or set that day. */
  sunrise: number | null;
  sunset: number | null;
}

export interface Forecast {
  fetchedAt: number;
  zone: Zone;
  current: Weather | null;
  hours: WeatherHour[];
  days: WeatherDay[];
}

export interface LastYear extends DayExtremes {
  fetchedAt: number;
  max: number;
  min: number;
}
