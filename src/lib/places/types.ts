import type { Names } from '../language';

export interface Coordinates {
  lat: number;
  lon: number;
}

export interface Place extends Coordinates, Partial<Names> {
  /** Shown where there is no name in the chosen language. Empty for a fix far from any town. */
  name: string;
  /** A bundled town's region code, or the name that the search gave. */
  region?: string;
  /** From the search, to tell namesakes in one region apart. */
  district?: string;
  /** Empty when unknown. */
  country: string;
  countryCode?: string;
  /** Empty when unknown. The times on screen follow the forecast's own zone. */
  timezone: string;
  source: 'bundled' | 'search' | 'gps';
}

export interface Favourite extends Place {
  id: string;
  sortOrder: number;
  createdAt: string;
}

export interface BundledTown extends Coordinates, Names {
  id: string;
  regionCode: string;
  /** Former names and other spellings, for the filter alone. */
  aliases?: string[];
  /** In metres, where a kilometre of rounding would change it by much. */
  elevation?: number;
}

/** `lapsed`: there is no permission, and this was not the moment to ask for it. */
export type LocationProblem = 'denied' | 'blocked' | 'off' | 'timeout' | 'unavailable' | 'lapsed';

export type Fix =
  { position: Coordinates; problem?: never } | { position?: never; problem: LocationProblem };
