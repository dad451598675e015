import type { Coordinates } from './types';

const KM_PER_DEGREE = 111.2;

/** Two decimals are about a kilometre: enough for the weather, too coarse for an address. */
export function rounded({ lat, lon }: Coordinates): Coordinates {
  const round = (degrees: number): number => Number(degrees.toFixed(2)) || 0;
  return { lat: round(lat), lon: round(lon) };
}

/** Places with the same key are the same place, and share their saved data. */
export function placeKey(position: Coordinates): string {
  const { lat, lon } = rounded(position);
  return `${lat.toFixed(2)},${lon.toFixed(2)}`;
}

/** As `41.31, 69.28`. */
export function positionLabel(position: Coordinates): string {
  return placeKey(position).replace(',', ', ');
}

export function isSamePlace(a: Coordinates, b: Coordinates): boolean {
  // Lists call this for every row and favourite, and the subtraction is far cheaper than a key.
  return Math.abs(a.lat - b.lat) < 0.02 && placeKey(a) === placeKey(b);
}

/** Treats the ground as flat, which is exact enough over the tens of kilometres compared here. */
function degreesEast(from: Coordinates, to: Coordinates): number {
  return (to.lon - from.lon) * Math.cos((((from.lat + to.lat) / 2) * Math.PI) / 180);
}

export function distanceKm(from: Coordinates, to: Coordinates): number {
  return Math.hypot(to.lat - from.lat, degreesEast(from, to)) * KM_PER_DEGREE;
}

/** In degrees clockwise from north. */
export function bearing(from: Coordinates, to: Coordinates): number {
  return (Math.atan2(degreesEast(from, to), to.lat - from.lat) * 180) / Math.PI;
}

/** Nearest first. */
export function within<T extends Coordinates>(
  km: number,
  centre: Coordinates,
  candidates: readonly T[],
): T[] {
  return candidates
    .filter((candidate) => distanceKm(centre, candidate) <= km)
    .sort((a, b) => distanceKm(centre, a) - distanceKm(centre, b));
}
