import type { QueryKey } from '@tanstack/react-query';

import type { AirSeries } from '../air/types';
import { correctClock } from '../clock';
import { mayReplaceForecast, ratesDueAt, seriesDueAt } from '../freshness';
import { placeKey } from '../places/coordinates';
import type { Coordinates } from '../places/types';
import { mayReplaceRates } from '../rates/succession';
import type { RateSet } from '../rates/types';
import { AIR_FORMAT, LAST_YEAR_FORMAT, RATES_FORMAT } from '../storage/cacheFormats';
import { FORECAST_FORMAT } from '../storage/forecastFormat';
import type { Format } from '../storage/rows';
import type { Forecast, LastYear } from '../weather/types';

export interface SavedData {
  forecast: Forecast;
  air: AirSeries;
  lastYear: LastYear;
  rates: RateSet;
}

export type SavedKind = keyof SavedData;

export interface Declaration<T = SavedData[SavedKind]> {
  /** Whether the query's key ends in a place. */
  isPerPlace: boolean;
  format: Format<T>;
  dueAt(data: T): number;
  /** Due whenever the app is opened, too. */
  refreshesOnOpen?: boolean;
  /** An answer that may not replace the saved one counts as a failure. */
  mayReplace?(saved: T, fresh: T): boolean;
  onAccepted?(fresh: T): void;
}

/** Every query that is kept on the device. */
export const SAVED_QUERIES: { [Kind in SavedKind]: Declaration<SavedData[Kind]> } = {
  forecast: {
    isPerPlace: true,
    format: FORECAST_FORMAT,
    dueAt: seriesDueAt,
    refreshesOnOpen: true,
    mayReplace: mayReplaceForecast,
    onAccepted: correctClock,
  },
  air: { isPerPlace: true, format: AIR_FORMAT, dueAt: seriesDueAt, refreshesOnOpen: true },
  // Due at once: its hook enables it only while the saved date is not the one wanted.
  lastYear: { isPerPlace: true, format: LAST_YEAR_FORMAT, dueAt: () => 0 },
  rates: {
    isPerPlace: false,
    format: RATES_FORMAT,
    dueAt: ratesDueAt,
    mayReplace: mayReplaceRates,
  },
};

export const SAVED_KINDS = Object.keys(SAVED_QUERIES) as SavedKind[];

export function queryKeyOf(kind: SavedKind, place?: Coordinates): string[] {
  return place && SAVED_QUERIES[kind].isPerPlace ? [kind, placeKey(place)] : [kind];
}

/** Undefined for a query that is not saved, such as a search. */
export function declarationOf(queryKey: QueryKey): Declaration | undefined {
  const kind = SAVED_KINDS.find((name) => name === queryKey[0]);
  return kind && SAVED_QUERIES[kind];
}
