import * as fc from 'fast-check';

import { shownDifference, UNITS } from '../weather/units';

import { createFormats } from './formats';

const [celsius, fahrenheit] = UNITS.map((unit) => createFormats('en', unit));

test('temperatures are converted first, then rounded away from zero, and are never −0°', () => {
  expect([-0.4, -2.5, 2.5].map(celsius.temperature)).toEqual(['0°', '−3°', '3°']);
  expect([-17.9, 20.4, 20].map(fahrenheit.temperature)).toEqual(['0°', '69°', '68°']);
});

test('wind follows the unit', () => {
  expect([celsius.wind(20), fahrenheit.wind(20)]).toEqual(['20\u00a0km/h', '12\u00a0mph']);
});

test.each(['temperature', 'speed', 'wind', 'percent', 'whole', 'concentration', 'money'])(
  'a missing %s is a dash',
  (kind) => {
    expect(fahrenheit[kind](null)).toBe('—');
  },
);

test('the difference from last year is that of the numbers shown', () => {
  expect(UNITS.map((unit) => shownDifference(23.6, 20.4, unit))).toEqual([4, 5]);

  const degrees = fc.integer({ min: -600, max: 600 }).map((tenths) => tenths / 10);
  fc.assert(
    fc.property(degrees, degrees, fc.constantFrom(...UNITS), (today, past, unit) => {
      const shown = (value) =>
        parseInt(createFormats('en', unit).temperature(value).replace('−', '-'));
      expect(shownDifference(today, past, unit)).toBe(shown(today) - shown(past));
    }),
  );
});

test.each([
  ['en', '12,045.60', '−0.03', '5 Aug 2022'],
  ['uz', '12\u00a0045,60', '−0,03', '5-avg, 2022'],
  ['ru', '12\u00a0045,60', '−0,03', '5 авг. 2022'],
])('%s writes %s, %s and %s', (language, ...written) => {
  const format = createFormats(language, 'C');
  expect([format.money(12045.6), format.change(-0.03, 2), format.date('2022-08-05')]).toEqual(
    written,
  );
});
