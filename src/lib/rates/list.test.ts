import { sampleRates } from '../../../dev/samples/rates';

import { flagOf, inListOrder, findRates } from './list';

const { rows } = sampleRates(0);
const codes = (rates) => rates.map(({ code }) => code);

test('USD, EUR and RUB come first, and the rest by code', () => {
  const listed = codes(inListOrder(rows));
  expect(listed.slice(0, 4)).toEqual(['USD', 'EUR', 'RUB', 'AED']);
  expect(listed.slice(3)).toEqual(listed.slice(3).sort());
  expect(listed).toHaveLength(74);
});

test.each([
  [' usd ', 'USD'],
  ['евро', 'EUR'],
  ["qirg'iz", 'KGS'],
  ['bolivar', 'VES'],
  ['Japanese yen', 'JPY'],
  ['yen', 'JPY'],
  ['китайский юань', 'CNY'],
  ['юань китай', 'CNY'],
  ['Турция', 'TRY'],
  ['turk lirasi', 'TRY'],
  ['10 IDR', 'IDR'],
])('“%s” finds only %s', (query, code) => {
  expect(codes(findRates(rows, query))).toEqual([code]);
});

test.each(['zzz', 'يورو'])('“%s” finds nothing', (query) => {
  expect(findRates(rows, query)).toEqual([]);
});

test.each([
  ['dollar', 'USD'],
  ['рубль', 'RUB'],
  ['roubles', 'RUB'],
  ['30,000 рублей', 'RUB'],
  ['100$', 'USD'],
  ['лиры', 'TRY'],
])('“%s” puts %s first', (query, code) => {
  expect(findRates(inListOrder(rows), query)[0].code).toBe(code);
});

test('each of the bank’s names puts its own row first', () => {
  for (const { code, nameUz, nameRu, nameEn } of rows) {
    for (const name of [code, nameUz, nameRu, nameEn])
      expect(`${name}: ${findRates(rows, name)[0].code}`).toBe(`${name}: ${code}`);
  }
});

test('a Latin letter hidden in a Russian name does not hide the currency', () => {
  const tugrik = { code: 'MNT', nameUz: '', nameEn: '', nameRu: `туг${'p'}ик` };
  expect(findRates([tugrik], 'тугрик')).toEqual([tugrik]);
});

test('a currency has its country’s flag, or none when it has no country', () => {
  expect(['USD', 'EUR', 'XDR'].map(flagOf)).toEqual(['🇺🇸', '🇪🇺', null]);
});
