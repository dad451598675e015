import { airMoment, values } from '../../../test/support/airSeries';
import { localTimeSpan, TASHKENT } from '../zone';

import { isFierceUv, uvDay, uvLevel } from './uv';

const dayOf = (text) => uvDay(airMoment(values(text).map((uv) => ({ uv }))), '2026-10-13');

test.each([
  [0, 2.49, 'low'],
  [2.5, 5.49, 'moderate'],
  [5.5, 7.49, 'high'],
  [7.5, 10.49, 'veryHigh'],
  [10.5, 15, 'extreme'],
])('UV is rounded first, so %d to %d is %s', (lowest, highest, level) => {
  expect([uvLevel(lowest), uvLevel(highest)]).toEqual([level, level]);
});

test('the advice to stay in starts at a rounded 8, and never rests on a missing value', () => {
  expect([null, 7.49, 7.5, 12].map(isFierceUv)).toEqual([false, false, true, true]);
});

test('protection runs from the first strong hour to the end of the last', () => {
  const { protection, peak } = dayOf('0×9, 2.49, 2.5, 5.5, 7.5, 10.5, 2.5, 2.4, 0×8');
  expect(localTimeSpan(protection, TASHKENT)).toBe('10:00–15:00');
  expect(peak.uv).toBe(10.5);
});

test('only a day whose midday is known can need no protection', () => {
  expect(dayOf('0×9, 1×7, 0×8').protection).toBe('notNeeded');
  expect(dayOf('0×9, –×15').protection).toBe('unknown');
  expect(dayOf('–×24')).toMatchObject({ protection: 'unknown', peak: null });
});
