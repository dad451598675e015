import type { Rate } from './types';

export type Side = 'currency' | 'som';

// Up to here the sums are exact, and fit a small phone's field.
const LARGEST_AMOUNT = 999_999_999_999;

/** The amount on the other side. Soʻm are whole from 100 up; all else has two decimals. */
export function convert(amount: number, from: Side, { rate, nominal }: Rate): number {
  // In hundredths, which are whole, so that a half is exactly a half.
  const [given, price] = [Math.round(amount * 100), Math.round(rate * 100)];
  const hundredths =
    from === 'som' ? (given * nominal * 100) / price : (given * price) / (nominal * 100);
  const isWhole = from === 'currency' && hundredths >= 100 * 100;
  return isWhole ? Math.round(hundredths / 100) : Math.round(hundredths) / 100;
}

export function isTooLarge(amount: number, from: Side, rate: Rate): boolean {
  return Math.max(amount, convert(amount, from, rate)) > LARGEST_AMOUNT;
}
