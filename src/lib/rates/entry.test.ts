import * as fc from 'fast-check';

import { TRANSLATIONS } from '../i18n/translations';
import { LANGUAGES } from '../language';

import { convert, isTooLarge } from './convert';
import { editEntry, EMPTY_ENTRY, entryOf, entryText, entryValue } from './entry';

const isRefusal = (entry) => typeof entry === 'string';

function paste(text, language) {
  const entry = editEntry(EMPTY_ENTRY, text, TRANSLATIONS[language].notation);
  return isRefusal(entry) ? entry : entryValue(entry);
}

/** Key by key, with ⌫ for a deletion. It stops at the first refusal. */
function type(keys, language) {
  const { notation } = TRANSLATIONS[language];
  let entry = EMPTY_ENTRY;
  for (const key of keys) {
    const shown = entryText(entry, notation);
    entry = editEntry(entry, key === '⌫' ? shown.slice(0, -1) : shown + key, notation);
    if (isRefusal(entry)) return entry;
  }
  return entryValue(entry);
}

test.each([
  ['30000', 'ru', 30_000],
  ['30 000', 'en', 30_000],
  ['30,000', 'en', 30_000],
  ['1,234,567.89', 'en', 1_234_567.89],
  ['12,5', 'en', 12.5],
  ['12,5', 'ru', 12.5],
  ['12.5', 'ru', 12.5],
  ['', 'en', null],
  ['.', 'uz', null],
  ['-5', 'en', 'notANumber'],
  ['1e9', 'en', 'notANumber'],
  ['30,000', 'ru', 'tooPrecise'],
  ['30.000', 'en', 'tooPrecise'],
  ['0,125', 'en', 'tooPrecise'],
])('“%s” in %s is %s, typed or pasted', (text, language, read) => {
  expect(type(text, language)).toBe(read);
  expect(paste(text, language)).toBe(read);
});

test('a pasted comma that cannot be grouping is not read as such', () => {
  expect(paste('12 045,605', 'en')).toBe('tooPrecise');
});

test.each(LANGUAGES)('in %s, a deletion never turns the grouping into decimals', (language) => {
  expect(type('30000⌫', language)).toBe(3000);
  expect(type('1234⌫⌫', language)).toBe(12);
});

test.each([
  [30_000, 'currency', 144.16, 1, 4_324_800],
  [1000, 'currency', 7.31, 10, 731],
  [100, 'currency', 7.31, 10, 73.1],
  [1, 'currency', 144.5, 1, 145],
  [731, 'som', 7.31, 10, 1000],
  [1_000_000, 'som', 12_045.6, 1, 83.02],
])('%d of the %s at %d per %d gives %d', (amount, side, rate, nominal, result) => {
  expect(convert(amount, side, { rate, nominal })).toBe(result);
});

test('20 digits are too many, and so is an amount whose sum would be', () => {
  const dollar = { rate: 12_045.6, nominal: 1 };
  expect(isTooLarge(paste('9'.repeat(20), 'en'), 'som', dollar)).toBe(true);
  expect(isTooLarge(1e9, 'currency', dollar)).toBe(true);
});

test('an amount in any notation is read as it was meant, or refused; in its own, never refused', () => {
  const notation = fc.constantFrom(
    ['', '.'],
    ['', ','],
    [' ', ','],
    ['\u00a0', ','],
    ['\u202f', '.'],
    [',', '.'],
    ['.', ','],
  );
  const hundredths = fc.oneof(
    fc.nat(999),
    fc.nat(),
    fc.nat(9999).map((whole) => whole * 100),
  );
  fc.assert(
    fc.property(
      hundredths,
      notation,
      fc.constantFrom(...LANGUAGES),
      fc.constantFrom(type, paste),
      (count, [thousandsMark, decimalMark], language, enter) => {
        const written = { thousandsMark, decimalMark };
        const read = enter(entryText(entryOf(count / 100, written), written), language);
        const isForeign =
          /[.,]/.test(thousandsMark) &&
          thousandsMark !== TRANSLATIONS[language].notation.thousandsMark;
        if (!isForeign || !isRefusal(read)) expect(read).toBe(count / 100);
      },
    ),
    { numRuns: 1000 },
  );
});

test('whatever is pasted is refused, or keeps every digit and is a finite amount', () => {
  const text = fc.string({ unit: fc.constantFrom(...'01599 ,.-e$٣'), maxLength: 9 });
  const digitsOf = (any) => any.replace(/\D/g, '').replace(/^0+|0+$/g, '');
  fc.assert(
    fc.property(text, fc.constantFrom(...LANGUAGES), (pasted, language) => {
      const read = paste(pasted, language);
      if (isRefusal(read)) return;
      expect(pasted).not.toMatch(/[-e$٣]/);
      expect(read ?? 0).toBeGreaterThanOrEqual(0);
      expect(digitsOf(String(read))).toBe(digitsOf(pasted));
    }),
    { numRuns: 2000 },
  );
});
