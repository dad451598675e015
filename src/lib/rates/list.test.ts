import { sampleRates } from '../../../dev/samples/rates';

import { flagOf, inListOrder, rateFilter } from './list';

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
])('“%s” finds only %s', (query, code) => {
  expect(codes(rateFilter.matches(rows, query))).toEqual([code]);
});

test('a Latin letter hidden in a Russian name does not hide the currency', () => {
  const tugrik = { code: 'MNT', nameUz: '', nameEn: '', nameRu: `туг${'p'}ик` };
  expect(rateFilter.matches([tugrik], 'тугрик')).toEqual([tugrik]);
});

test('a currency has its country’s flag, or none when it has no country', () => {
  expect(['USD', 'EUR', 'XDR'].map(flagOf)).toEqual(['🇺🇸', '🇪🇺', null]);
});
