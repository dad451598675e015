import { airMoment, values } from '../../../test/support/airSeries';
import { localTimeSpan, TASHKENT } from '../zone';

import { isFierceUv, uvLevel, uvOutlook } from './uv';

const at = (hour, text) =>
  uvOutlook(
    airMoment(
      values(text).map((uv) => ({ uv })),
      hour,
    ),
    '2026-10-13',
  );

const SUNNY_DAY = '0×9, 2.49, 2.5, 5.5, 7.5, 10.5, 2.5, 2.4, 0×8';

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
  const { protection, peak } = at(8, SUNNY_DAY);
  expect(localTimeSpan(protection, TASHKENT)).toBe('10:00–15:00');
  expect(peak.uv).toBe(10.5);
});

test('the advice follows the hours that are left, and after the last gives way to tomorrow', () => {
  expect(at(13, SUNNY_DAY).isFierce).toBe(true);
  expect(at(14, SUNNY_DAY).isFierce).toBe(false);
  expect(at(15, `${SUNNY_DAY}, 2×24`)).toMatchObject({ kind: 'tomorrow', peak: { uv: 2 } });
});

test('extreme UV whose next hours are missing has its advice, and no end time', () => {
  expect(at(12, '0×12, 11, –×11')).toMatchObject({
    isFierce: true,
    protection: { isOpenEnded: true },
    peak: undefined,
  });
});

test('only a day whose midday is known can be low all day', () => {
  expect(at(8, '0×9, 1×7, 0×8').kind).toBe('lowAllDay');
  expect(at(8, '0×9, –×15').kind).toBe('unknown');
  expect(at(8, '–×24').kind).toBe('unknown');
});
