import currencyNames from '@assets/currency-names.json';

import { createFilter } from '../search/filter';

import type { Rate } from './types';

export type Direction = 'rose' | 'fell' | 'unchanged' | 'unknown';

const PINNED_CODES = ['USD', 'EUR', 'RUB'];
const LETTER_TO_FLAG_LETTER = 0x1f1e6 - 'A'.charCodeAt(0);

export function isPinned({ code }: Rate): boolean {
  return PINNED_CODES.includes(code);
}

/** The pinned currencies, then the rest by code. */
export function inListOrder(rows: Rate[]): Rate[] {
  return [
    ...PINNED_CODES.flatMap((code) => rows.filter((row) => row.code === code)),
    ...rows.filter((row) => !isPinned(row)).sort((a, b) => (a.code < b.code ? -1 : 1)),
  ];
}

const filter = createFilter<Rate>(({ code, nameUz, nameRu, nameEn }) => ({
  names: [code, nameUz, nameRu, nameEn],
  hints: (currencyNames as Record<string, string[]>)[code] ?? [],
}));

const SIGNS: Record<string, string> = { $: 'USD', '€': 'EUR', '£': 'GBP', '₽': 'RUB' };

/** Null for a blank query. An amount, as in `10 IDR`, is passed over. */
export function findRates(rates: Rate[], query: string): Rate[] | null {
  const words = query.replace(/\d[\d.,]*/g, ' ').replace(/[$€£₽]/g, (sign) => ` ${SIGNS[sign]} `);
  const matches = filter(rates, words);
  // Failing that, without the endings of `euros` or `рублей`.
  return matches?.length === 0
    ? filter(rates, words.replace(/(\S{3,}?)\S{1,2}(?=\s|$)/g, '$1'))
    : matches;
}

export function directionOf({ diff }: Rate): Direction {
  if (diff === null) return 'unknown';
  if (diff === 0) return 'unchanged';
  return diff > 0 ? 'rose' : 'fell';
}

/** A currency's code starts with its country's, except for the X codes, which have no country. */
export function flagOf(code: string): string | null {
  if (code.startsWith('X')) return null;
  return String.fromCodePoint(...[0, 1].map((at) => code.charCodeAt(at) + LETTER_TO_FLAG_LETTER));
}
