import * as fc from 'fast-check';

import { AFTERNOON, inTashkent } from '../../test/support/storedRows';

import { DAY, HOUR, MINUTE } from './calendar';
import { correctClock, currentTime, trueTime } from './clock';

const stampAt = (time) => time - (time % (15 * MINUTE));

test('a right clock stays as it is, and any other comes within minutes of the truth', () => {
  fc.assert(
    fc.property(fc.nat(DAY), fc.integer({ min: -2 * DAY, max: 2 * DAY }), (later, error) => {
      const truth = AFTERNOON + later;
      expect(trueTime(truth, stampAt(truth))).toBe(truth);
      expect(Math.abs(trueTime(truth + error, stampAt(truth)) - truth)).toBeLessThan(17 * MINUTE);
    }),
  );
});

test.each([6 * HOUR, -DAY, -5.5 * HOUR])(
  'a wrong zone or date, of %d ms, is undone exactly',
  (error) => {
    expect(trueTime(AFTERNOON + error, stampAt(AFTERNOON))).toBe(AFTERNOON);
  },
);

test('a phone that is minutes short of midnight moves on to the new day', () => {
  const midnight = inTashkent('2026-10-15T00:00');
  expect(trueTime(midnight - 2 * MINUTE, midnight)).toBe(midnight);
});

test.each([6 * HOUR, -DAY])(
  'a correction of %d ms ends when the clock is set right',
  (clockError) => {
    correctClock({ fetchedAt: AFTERNOON, clockError });
    jest.useFakeTimers({ now: AFTERNOON + HOUR + clockError });
    expect(currentTime()).toBe(AFTERNOON + HOUR);
    jest.setSystemTime(AFTERNOON + HOUR);
    expect(currentTime()).toBe(AFTERNOON + HOUR);
  },
);
