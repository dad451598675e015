import { placeKey } from './coordinates';
import { fixesWorthKeeping, namedForSaving, placeOfFix } from './fixes';

test('a fix takes the name of the nearest town', () => {
  expect(placeOfFix({ lat: 39.66, lon: 66.97 })).toMatchObject({ nameRu: 'Самарканд', lat: 39.66 });
});

test('a fix within 10 km of Tashkent is in Tashkent, though a suburb is nearer', () => {
  expect(placeOfFix({ lat: 41.36, lon: 69.36 }).name).toBe('Tashkent');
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
