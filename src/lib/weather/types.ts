import type { IsoDate } from '../calendar';
import type { Measure } from '../numbers';
import type { Zone } from '../zone';

/** Temperatures are always °C; `code` is a WMO weather code. */
export interface Weather {
  temp: Measure;
  feelsLike: Measure;
  windKmh: Measure;
  /** The bearing that the wind comes from, in degrees. */
  windFrom: Measure;
  humidity: Measure;
  code: Measure;
  isDay: boolean | null;
}

/** The hour that starts at `time`. */
export interface WeatherHour extends Weather {
  time: number;
  rainChance: Measure;
  /** Melted snow included. */
  rainMm: Measure;
  snowCm: Measure;
  gustKmh: Measure;
}

export interface DayExtremes {
  date: IsoDate;
  max: Measure;
  min: Measure;
}

export interface WeatherDay extends DayExtremes {
  /** The provider's, which names a day after its worst hour. */
  code: Measure;
  /** Null also when the sun does not rise or set that day. */
  sunrise: number | null;
  sunset: number | null;
}

export interface Forecast {
  fetchedAt: number;
  /** How far the phone's clock was ahead of the provider's. */
  clockError: number;
  zone: Zone;
  /** The height that it is for, in metres. */
  elevation: Measure;
  current: Weather | null;
  hours: WeatherHour[];
  days: WeatherDay[];
}

export interface LastYear extends DayExtremes {
  fetchedAt: number;
  max: number;
  min: number;
}
