import type { AirSeries } from '../air/types';
import type { IsoDate } from '../calendar';
import type { Language } from '../language';
import type { Coordinates, Fix, Place } from '../places/types';
import type { RateSet } from '../rates/types';
import type { Forecast, LastYear } from '../weather/types';

/** All that Sabo learns from outside. A request gives checked data, or rejects. */
export interface Sources {
  forecast(position: Coordinates, signal?: AbortSignal): Promise<Forecast>;
  lastYear(position: Coordinates, date: IsoDate, signal?: AbortSignal): Promise<LastYear>;
  air(position: Coordinates, signal?: AbortSignal): Promise<AirSeries>;
  searchPlaces(query: string, language: Language, signal?: AbortSignal): Promise<Place[]>;
  rates(): Promise<RateSet>;
  /** One rounded position, or why there is none. Only with `mayAsk` can a system dialog appear. */
  locate(options: { mayAsk: boolean }): Promise<Fix>;
  /** Reports the connection now and on every change, until the returned function is called. */
  watchConnection(onChange: (isOnline: boolean) => void): () => void;
}
