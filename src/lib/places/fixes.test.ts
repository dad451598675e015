import { placeKey, rounded } from './coordinates';
import { fixesWorthKeeping, namedForSaving, placeOfFix } from './fixes';
import { MOUNTAIN_PLACES } from './mountains';
import { TOWNS } from './towns';

test('a fix takes the name of the nearest town', () => {
  expect(placeOfFix({ lat: 39.66, lon: 66.97 })).toMatchObject({ nameRu: 'Самарканд', lat: 39.66 });
});

test.each([
  [41.22, 69.21],
  [41.36, 69.38],
])('a fix at %d, %d is in Tashkent, though a suburb’s point is nearer', (lat, lon) => {
  expect(placeOfFix({ lat, lon }).name).toBe('Tashkent');
});

test('a fix at any town’s own point keeps that town’s name', () => {
  const towns = [...TOWNS, ...MOUNTAIN_PLACES];
  expect(towns.map((town) => placeOfFix(rounded(town)).name)).toEqual(
    towns.map(({ nameEn }) => nameEn),
  );
});

test('a fix over 30 km from any town has no name, and is saved under its position', () => {
  const place = placeOfFix({ lat: 42.9, lon: 62.2 });
  expect([place.name, namedForSaving(place).name]).toEqual(['', '42.90, 62.20']);
});

test('both sides of the prime meridian round to one key', () => {
  expect(placeKey({ lat: 51.48, lon: -0.001 })).toBe('51.48,0.00');
});

test('an earlier fix is kept for as long as it alone has one kind of data', () => {
  const kept = fixesWorthKeeping(
    ['new', 'forecast', 'empty', 'air', 'forecast and air'],
    [(fix) => fix.includes('forecast'), (fix) => fix.includes('air')],
  );
  expect(kept).toEqual(['new', 'forecast', 'air']);
});
