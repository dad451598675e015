import { conditionOf, typicalCode } from './conditions';

const clearDayWith = (code) =>
  Array.from({ length: 24 }, (_, hour) => ({
    code: hour === 4 ? code : 0,
    isDay: hour > 6 && hour < 18,
  }));

test('a dry day takes its commonest daylight code', () => {
  expect(typicalCode(45, clearDayWith(45))).toBe(0);
});

test.each([51, 71, 95])('a day with code %d keeps it, however short the spell', (code) => {
  expect(typicalCode(code, clearDayWith(code))).toBe(code);
});

test('a day with no daylight keeps its daily code', () => {
  expect(typicalCode(3, [{ code: 0, isDay: false }])).toBe(3);
});

test.each([null, 4])('code %s is unknown, not clear', (code) => {
  expect(conditionOf(typicalCode(code, clearDayWith(0))).name).toBe('unknown');
});
