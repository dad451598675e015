import { town } from '../../../test/support/storedRows';
import { TASHKENT } from '../zone';

import { placeOfFix } from './fixes';
import { skylineOf } from './skyline';

test.each([
  ['tashkent', town('Keles'), 450],
  ['samarkand', town('Samarkand'), 700],
  ['bukhara', town('Bukhara'), 220],
  ['khiva', town('Urgench'), 90],
  ['plain', town('Nukus'), 70],
  ['valley', town('Andijan'), null],
  ['mountains', town('Charvak'), 900],
  ['mountains', town('Shakhimardan'), 1200],
  ['plain', placeOfFix({ lat: 42.9, lon: 62.2 }), 100],
  ['khiva', { ...town('Khiva'), region: 'Xorazm Region', source: 'search' }, 90],
  ['abroad', { lat: 27.7, lon: 85.3, countryCode: 'NP' }, 1400],
])('case %# has the %s skyline', (skyline, place, elevation) => {
  expect(skylineOf(place, { zone: TASHKENT, elevation })).toBe(skyline);
});
