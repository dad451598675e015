// What is typed or pasted into an amount field is either read as it was meant, or refused.
import { groupDigits } from '../numbers';

export interface Notation {
  decimalMark: string;
  thousandsMark: string;
}

/** An amount as far as it has been typed. */
export interface Entry {
  whole: string;
  /** The decimal mark as it was typed, once there is one. */
  mark: string;
  decimals: string;
}

export type Refusal = 'notANumber' | 'tooPrecise' | 'tooLarge';

export const EMPTY_ENTRY: Entry = { whole: '', mark: '', decimals: '' };

export function entryText({ whole, mark, decimals }: Entry, notation: Notation): string {
  return groupDigits(whole, notation.thousandsMark) + (mark && notation.decimalMark) + decimals;
}

/** Null until there is a digit. */
export function entryValue({ whole, decimals }: Entry): number | null {
  return whole || decimals ? Number(`${whole}.${decimals}`) : null;
}

export function entryOf(value: number | null, { decimalMark }: Notation): Entry {
  if (value === null) return EMPTY_ENTRY;
  const [whole = '', decimals = ''] = value.toFixed(Number.isInteger(value) ? 0 : 2).split('.');
  return { whole, mark: decimals && decimalMark, decimals };
}

/** When one key made `text` of the entry: the same, without the grouping that the field added. */
function afterOneKey(before: Entry, text: string, notation: Notation): string | undefined {
  const shown = entryText(before, notation);
  const [shorter, longer] = text.length < shown.length ? [text, shown] : [shown, text];
  const at = [...longer].findIndex((character, position) => character !== shorter[position]);
  if (at < 0 || longer.slice(0, at) + longer.slice(at + 1) !== shorter) return undefined;

  const keys = [
    ...[...groupDigits(before.whole, ' ')].map((key) => key.trim()),
    ...before.mark,
    ...before.decimals,
  ];
  if (longer === text) keys.splice(at, 0, text.charAt(at).trim());
  else keys.splice(at, 1);
  return keys.join('');
}

/** Drops the marks that can only be grouping. A lone `1,234` or `1.234` could be a decimal. */
function ungrouped(text: string): string {
  if (/^\d{1,3}(\s\d{3,})+([.,]\d*)?$/.test(text)) return text.replace(/\s/g, '');
  if (/^[1-9]\d{0,2}(,\d{3})+(,\d{3}|\.\d*)$/.test(text)) return text.replace(/,/g, '');
  if (/^[1-9]\d{0,2}(\.\d{3})+(\.\d{3}|,\d*)$/.test(text)) return text.replace(/\./g, '');
  return text;
}

/** Where the caret belongs in a regrouped text, given what stood after it before. */
export function caretBefore(rest: string, text: string, { thousandsMark }: Notation): number {
  const count = (part: string): number => part.replaceAll(thousandsMark, '').length;
  return [...text, ''].findIndex((_, position) => count(text.slice(position)) <= count(rest));
}

/** Reads a field's new text. A comma or a point starts the decimals, since keypads have only one. */
export function editEntry(before: Entry, text: string, notation: Notation): Entry | Refusal {
  const keyed = afterOneKey(before, text, notation);
  const plain = keyed ?? ungrouped(text.trim());
  const [isNumber, digits = '', mark = '', decimals = ''] = /^(\d*)([.,]?)(\d*)$/.exec(plain) ?? [];
  if (isNumber === undefined) return 'notANumber';

  // Zeros that a deletion has left in front stay, for the digit that is about to replace it.
  const whole = digits.length < before.whole.length ? digits : digits.replace(/^0+\B/, '');
  // Where commas group, one stays undecided until a third digit follows it.
  const mayGroup = mark === notation.thousandsMark && (keyed !== undefined || whole.length <= 3);
  if (mayGroup && decimals.length === 3 && Number(whole) > 0)
    return { ...EMPTY_ENTRY, whole: whole + decimals };
  if (decimals.length > 2) return 'tooPrecise';
  return { whole, mark, decimals };
}
