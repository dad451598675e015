import * as fc from 'fast-check';

import { values } from '../../../test/support/airSeries';

import { particleIndex } from './particles';
import { PARTICLES } from './types';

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
