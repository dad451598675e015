import { placeKey } from '../places/coordinates';
import type { Coordinates } from '../places/types';

export const PLACE_DATA_KINDS = ['forecast', 'air', 'lastYear'] as const;

export type PlaceDataKind = (typeof PLACE_DATA_KINDS)[number];

export function queryKeyOf(kind: PlaceDataKind, position: Coordinates): string[] {
  return [kind, placeKey(position)];
}
