/** A value that a provider may leave out. Missing is never zero. */
export type Measure = number | null;

export interface Range {
  min: number;
  max: number;
}

export function isPresent<T>(value: T | null | undefined): value is T {
  return value !== null && value !== undefined;
}

export function isMostlyPresent(values: unknown[]): boolean {
  return values.filter(isPresent).length > values.length / 2;
}

export function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function rangeOf(measures: Measure[]): Range | null {
  const values = measures.filter(isPresent);
  return values.length > 0 ? { min: Math.min(...values), max: Math.max(...values) } : null;
}

export function highest(measures: Measure[]): Measure {
  return rangeOf(measures)?.max ?? null;
}

/** The first item with the highest measure; undefined when none has one. */
export function highestBy<T>(items: readonly T[], measureOf: (item: T) => Measure): T | undefined {
  const measures = items.map(measureOf);
  const top = highest(measures);
  return top === null ? undefined : items[measures.indexOf(top)];
}

/** Where a value lies in a range, from 0 to 1; the middle when the range is a single point. */
export function shareOf(value: number, { min, max }: Range): number {
  return max === min ? 0.5 : Math.min(1, Math.max(0, (value - min) / (max - min)));
}

export function groupDigits(digits: string, thousandsMark: string): string {
  return digits.replace(/\B(?=(\d{3})+$)/g, thousandsMark);
}

/** Rounds halves away from zero, and never gives −0. */
export function roundWhole(value: number): number {
  return Math.sign(value) * Math.round(Math.abs(value)) || 0;
}
