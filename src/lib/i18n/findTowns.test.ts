import * as fc from 'fast-check';

import { placeKey } from '../places/coordinates';
import { REGION_CODES, TOWNS, townsOf } from '../places/towns';

import { findTowns as find } from './findTowns';

test('201 towns, each with a place key of its own, fill the 14 regions', () => {
  expect(new Set(TOWNS.map(placeKey)).size).toBe(201);
  expect(REGION_CODES.map((region) => townsOf(region, 'en').length)).toEqual([
    1, 21, 13, 22, 13, 13, 11, 15, 18, 18, 10, 14, 20, 12,
  ]);
});

test.each([
  ['Toshkent', ['TASHKENT', 'Тошкент']],
  ['Samarqand', ['samarkand', 'Самарқанд']],
  ['Fargʻona', ["farg'ona", 'farg’ona', 'fargona', 'Фарғона', 'ферг']],
  ['Qoʻqon', ['Қўқон', 'qoqon', 'kokand', 'Quqon', 'Кукон']],
  ['Xoʻjayli', ['Xujayli']],
  ['Chimyon', ['Чимган']],
  ['Qamchiq dovoni', ['камчик']],
  ['Shahrixon', ['Shaxrixon']],
  ['Buxoro', ['bukh', 'buhara', 'Бухоро']],
  ['Xiva', ['hiva', 'khiva']],
  ['Qarshi', ['karshi', 'Қарши']],
  ['Jizzax', ['djizak', 'jizax']],
  ['Andijon', ['andijan', 'andizhan']],
  ['Sirdaryo', ['Сирдарё', 'Сирдаре']],
  ['Yangiyoʻl', ["yangi yo'l", 'Янгийўл', 'Янгийўл'.normalize('NFD')]],
  ['Shahrisabz', ['shakhrisabz', 'Şahrisabz']],
  ['Termiz', ['termez', 'Термиз']],
  ['Moʻynoq', ['Муйнак', 'moynak']],
  ['Nurafshon', ['toytepa']],
])('%s comes first for %j', (nameUz, queries) => {
  expect(queries.map((query) => find(query)[0].nameUz)).toEqual(queries.map(() => nameUz));
});

test.each([
  ['Xorazm', 'UZ-XO'],
  ['Toshkent shahri', 'UZ-TK'],
  ['Бухарская область', 'UZ-BU'],
])('“%s” finds the towns of %s', (query, region) => {
  expect(new Set(find(query))).toEqual(new Set(townsOf(region, 'uz')));
});

test.each(['Москва', 'يورو', " ' .* "])('“%s” finds nothing', (query) => {
  expect(find(query)).toEqual([]);
});

test('a blank query leaves the list unfiltered, and a pattern is only text', () => {
  expect(find('  ')).toBeNull();
  expect(find('(x.+a')).toEqual(find('xa'));
});

test('a town stays listed at every letter of its name, in any case', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...TOWNS),
      fc.constantFrom('nameUz', 'nameRu', 'nameEn'),
      fc.integer({ min: 1, max: 15 }),
      (town, field, letters) => {
        expect(find(town[field].slice(0, letters).toUpperCase())).toContain(town);
      },
    ),
  );
});
