import { memoize } from '../memoize';

import { looseKey, plainKey, spellings } from './fold';

export interface SearchNames {
  /** What the item is called. */
  names: string[];
  /** What else leads to it, such as its region or country. These rank after the names. */
  hints: string[];
}

/** Folded texts, each on a line of its own, so that one search covers them all. */
interface Keys {
  plain: string;
  loose: string;
}

type Index = Record<'names' | 'hints' | 'words', Keys>;

/** The matches, best first; null for a blank query. */
export type Filter<T> = (items: readonly T[], query: string) => T[] | null;

function wordsOf(text: string): string[] {
  return text.split(/[\s,/-]+/);
}

function keysOf(texts: string[]): Keys {
  const plain = `\n${[...new Set(texts)].join('\n')}\n`;
  return { plain, loose: looseKey(plain) };
}

function indexOf({ names, hints }: SearchNames): Index {
  const fold = (texts: string[]): string[][] =>
    texts.flatMap(spellings).map((text) => wordsOf(text).map(plainKey));
  const [own, other] = [fold(names), fold(hints)];
  return {
    names: keysOf(own.map((words) => words.join(''))),
    hints: keysOf(other.map((words) => words.join(''))),
    words: keysOf([...own, ...other].flat()),
  };
}

function typedKeys(text: string): Keys {
  const plain = plainKey(text);
  return { plain, loose: looseKey(plain) };
}

/** Below 1: a whole line comes before a line's start, and plain before loose. */
function startRank(keys: Keys, { plain, loose }: Keys): number {
  if (keys.plain.includes(`\n${plain}\n`)) return 0;
  if (keys.loose.includes(`\n${loose}\n`)) return 0.25;
  if (keys.plain.includes(`\n${plain}`)) return 0.5;
  // Cut down to two letters, as `yen` is to `en`, a key would start too many words.
  const isTelling = loose.length > 2 || loose.length === plain.length;
  return isTelling && keys.loose.includes(`\n${loose}`) ? 0.75 : Infinity;
}

/** Lower is better. */
function rankOf(index: Index, whole: Keys, words: Keys[]): number {
  const wordRank = (word: Keys): number =>
    Math.min(startRank(index.words, word), index.names.plain.includes(word.plain) ? 1 : Infinity);
  return Math.min(
    startRank(index.names, whole),
    1 + startRank(index.hints, whole),
    2 + Math.max(...words.map(wordRank)),
  );
}

/** A filter that finds an item by any of its names, however they are typed. */
export function createFilter<T extends object>(namesOf: (item: T) => SearchNames): Filter<T> {
  const indexFor = memoize((item: T) => indexOf(namesOf(item)));

  return (items, query) => {
    if (!query.trim()) return null;
    const whole = typedKeys(query);
    const words = wordsOf(query)
      .map(typedKeys)
      .filter(({ plain }) => plain);
    if (words.length === 0) return [];
    return items
      .map((item, order) => ({ item, order, rank: rankOf(indexFor(item), whole, words) }))
      .filter(({ rank }) => rank < Infinity)
      .sort((a, b) => a.rank - b.rank || a.order - b.order)
      .map(({ item }) => item);
  };
}
