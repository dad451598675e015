import { town } from '../../../test/support/storedRows';
import { placeOfFix } from '../places/fixes';

import { placeArea } from './placeNames';

const areasOf = (places) => places.map((place) => placeArea('en', place, places));

test('spots in one city are told apart by where they lie in it', () => {
  const spots = [
    [41.29, 69.2],
    [41.32, 69.28],
  ].map(([lat, lon]) => placeOfFix({ lat, lon }));
  expect(areasOf([town('Tashkent'), ...spots])).toEqual([
    'Tashkent City',
    '7 km west of the centre',
    'Tashkent City · 41.32, 69.28',
  ]);
});

test('every search result has an area, as exact as its namesakes make necessary', () => {
  const results = [
    { district: 'North' },
    { district: 'South' },
    { district: 'South' },
    { region: 'Tula', district: 'East' },
    { region: undefined, country: '', countryCode: 'RU' },
    { region: undefined, country: '' },
  ].map((own, lat) => ({
    name: 'Ivanovka',
    region: 'Kursk',
    country: 'Russia',
    source: 'search',
    lat,
    lon: 36,
    ...own,
  }));
  expect(areasOf(results)).toEqual([
    'North, Kursk, Russia',
    'Kursk, Russia · 1.00, 36.00',
    'Kursk, Russia · 2.00, 36.00',
    'Tula, Russia',
    'RU',
    '5.00, 36.00',
  ]);
});
