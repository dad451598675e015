import { placeKey } from '../places/coordinates';
import type { Coordinates } from '../places/types';

export const PLACE_DATA_KINDS = ['forecast', 'air', 'lastYear'] as const;

export type PlaceDataKind = (typeof PLACE_DATA_KINDS)[number];

export const RATES_KEY = ['rates'];
export const FIX_KEY = ['fix'];

export function queryKeyOf(kind: PlaceDataKind, position: Coordinates): string[] {
  return [kind, placeKey(position)];
}
