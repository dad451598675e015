import { looseKey, plainKey } from './fold';

/** An item's folded names, each on a line of its own, so that one search covers them all. */
interface Keys {
  plain: string;
  loose: string;
}

export interface Filter<T> {
  /** The matches, best first; null when the query holds nothing to filter by. */
  matches(items: readonly T[], query: string): T[] | null;
}

function keysOf(names: string[]): Keys {
  // People type е for ё.
  const plain = [...new Set(names.map(plainKey).flatMap((key) => [key, key.replace(/yo/g, 'e')]))];
  const lines = (keys: string[]): string => ['', ...keys, ''].join('\n');
  return { plain: lines(plain), loose: lines(plain.map(looseKey)) };
}

/** 0 for a whole name, 1 for a name's start, 2 for any other part. */
function distanceOf(lines: string, key: string): number {
  if (!lines.includes(key)) return Infinity;
  if (!lines.includes(`\n${key}`)) return 2;
  return lines.includes(`\n${key}\n`) ? 0 : 1;
}

/** Lower is better. At each distance a plain match comes before a loose one. */
function rankOf(keys: Keys, plain: string, loose: string): number {
  return Math.min(distanceOf(keys.plain, plain), distanceOf(keys.loose, loose) + 0.5);
}

/** A filter that finds an item by any of its names, however they are typed. */
export function createFilter<T extends object>(namesOf: (item: T) => string[]): Filter<T> {
  const folded = new WeakMap<T, Keys>();

  function keysFor(item: T): Keys {
    const keys = folded.get(item) ?? keysOf(namesOf(item));
    folded.set(item, keys);
    return keys;
  }

  function matches(items: readonly T[], query: string): T[] | null {
    const plain = plainKey(query);
    if (!plain) return null;
    const loose = looseKey(plain);
    return items
      .map((item, order) => ({ item, order, rank: rankOf(keysFor(item), plain, loose) }))
      .filter(({ rank }) => rank < Infinity)
      .sort((a, b) => a.rank - b.rank || a.order - b.order)
      .map(({ item }) => item);
  }

  return { matches };
}
