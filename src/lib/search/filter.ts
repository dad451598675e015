import { looseKey, plainKey } from './fold';

interface Keys {
  plain: string[];
  loose: string[];
}

export interface Filter<T> {
  /** The matches, best first; null when the query holds nothing to filter by. */
  matches(items: readonly T[], query: string): T[] | null;
  /** Folds these items' names now, which `matches` would otherwise do on first use. */
  prepare(items: readonly T[]): void;
}

const MATCHERS_BEST_FIRST: ((key: string, query: string) => boolean)[] = [
  (key, query) => key === query,
  (key, query) => key.startsWith(query),
  (key, query) => key.includes(query),
];

function keysOf(names: string[]): Keys {
  // People type е for ё.
  const plain = [...new Set(names.map(plainKey).flatMap((key) => [key, key.replace(/yo/g, 'e')]))];
  return { plain, loose: plain.map(looseKey) };
}

/** Lower is better, and −1 is no match. At each step a plain match comes before a loose one. */
function rankOf(keys: Keys, plain: string, loose: string): number {
  for (const [step, matches] of MATCHERS_BEST_FIRST.entries()) {
    if (keys.plain.some((key) => matches(key, plain))) return 2 * step;
    if (keys.loose.some((key) => matches(key, loose))) return 2 * step + 1;
  }
  return -1;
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
      .filter(({ rank }) => rank >= 0)
      .sort((a, b) => a.rank - b.rank || a.order - b.order)
      .map(({ item }) => item);
  }

  return { matches, prepare: (items) => items.forEach(keysFor) };
}
