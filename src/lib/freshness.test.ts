import { inTashkent } from '../../test/support/storedRows';

import { ratesDueAt, seriesDueAt } from './freshness';
import { TASHKENT } from './zone';

test.each([
  ['2026-10-14T14:00', '2026-10-14T14:30'],
  ['2026-10-14T23:50', '2026-10-15T00:00'],
])('weather fetched at %s is due at %s', (fetched, due) => {
  expect(seriesDueAt({ fetchedAt: inTashkent(fetched), zone: TASHKENT })).toBe(inTashkent(due));
});

test.each([
  ['today’s', '2026-10-14', '2026-10-15T00:00'],
  ['an older day’s', '2026-10-12', '2026-10-14T12:30'],
  ['tomorrow’s', '2026-10-15', '2026-10-16T00:00'],
])('%s rates (%s), fetched at noon, are due at %s', (_, rateDate, due) => {
  expect(ratesDueAt({ rateDate, fetchedAt: inTashkent('2026-10-14T12:00') })).toBe(inTashkent(due));
});
