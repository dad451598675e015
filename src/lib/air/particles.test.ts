import * as fc from 'fast-check';

import { values } from '../../../test/support/airSeries';

import { nowCast, particleIndex } from './particles';
import { PARTICLES } from './types';

test.each([
  ['50, 80, 75, 90, 82, 53, 64, 74, 21, 10, 16, 13', 17.4, 66],
  ['34.9, 43, 50, 64.9, 69.2, 66.2, 53.7, 48.6, 49.2, 35, –, 21', 28.4, 87],
  ['0×12', 0, 0],
  ['9.1×12', 9.1, 51],
  ['40×6, 50×6', 47.9, 132],
  ['40×9, 44, 50, –', 42.8, 119],
])('the NowCast of PM2.5 %s is %d, index %d', (hours, concentration, index) => {
  const cast = nowCast(values(hours));
  expect(Math.floor(cast * 10 + 1e-6) / 10).toBe(concentration);
  expect(particleIndex('pm25', cast)).toBe(index);
});

test('there is no NowCast without two of the last three hours', () => {
  expect(nowCast(values('34.9, 43, 50, 64.9, 69.2, 66.2, 53.7, 48.6, 49.2, 35, –, –'))).toBeNull();
  expect(nowCast([43.3])).toBeNull();
});

test.each([
  [
    'pm25',
    '9.09, 9.1, 35.4, 35.5, 125.5, 325.4, 400, 1000',
    '50, 51, 100, 101, 201, 500, 649, 1844',
  ],
  ['pm10', '54.9, 55, 154, 155, 424, 425, 604, 2000', '50, 51, 100, 101, 300, 301, 500, 2052'],
])('the %s index follows the breakpoints, and goes on above 500', (particle, amounts, indices) => {
  expect(values(amounts).map((amount) => particleIndex(particle, amount))).toEqual(values(indices));
});

test.each(PARTICLES)('more %s never gives a lower index', (particle) => {
  fc.assert(
    fc.property(fc.nat(70_000), fc.nat(150), (hundredths, more) => {
      const [low, high] = [hundredths, hundredths + more].map((at) =>
        particleIndex(particle, at / 100),
      );
      expect(high).toBeGreaterThanOrEqual(low);
    }),
    { numRuns: 2000 },
  );
});
