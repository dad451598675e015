import { HOUR, yearBefore } from './calendar';
import { hoursOn, localDate, localTime, resolveZone, TASHKENT } from './zone';

const fortnightFrom = (start) =>
  Array.from({ length: 336 }, (_, hour) => Date.parse(start) + hour * HOUR);

test('the date is the place’s own, and so is last year’s', () => {
  const today = localDate(Date.parse('2026-10-14T20:30Z'), TASHKENT);
  expect([today, yearBefore(today)]).toEqual(['2026-10-15', '2025-10-15']);
});

test('a year before 29 February is 28 February', () => {
  expect(yearBefore('2028-02-29')).toBe('2027-02-28');
});

test('the day on which the clocks go back has 25 hours', () => {
  const times = fortnightFrom('2026-10-19T23:00Z');
  const zone = resolveZone('Europe/Lisbon', HOUR, times[12], times);
  expect(
    hoursOn(
      '2026-10-25',
      times.map((time) => ({ time })),
      zone,
    ),
  ).toHaveLength(25);
  expect(localTime(Date.parse('2026-10-24T12:00Z'), zone)).toBe('13:00');
  expect(localTime(Date.parse('2026-10-26T12:00Z'), zone)).toBe('12:00');
});

test.each([
  ['puts the zone an hour ahead', 'Asia/Bishkek'],
  ['does not know the zone', 'Asia/Nowhere'],
])('the provider’s offset decides when the phone %s', (_, name) => {
  const now = Date.parse('2026-10-14T09:10Z');
  expect(localTime(now, resolveZone(name, 5 * HOUR, now, fortnightFrom('2026-10-13T19:00Z')))).toBe(
    '14:10',
  );
});
