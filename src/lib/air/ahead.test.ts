import { airMoment, values } from '../../../test/support/airSeries';
import { inTashkent } from '../../../test/support/storedRows';
import { localTime, localTimeSpan, TASHKENT } from '../zone';

import { bestHours, comingDays, easingTime, worsening } from './ahead';
import { indexedHours, pollutantIndex } from './hourlyIndex';
import { airLevel } from './levels';
import { lastStoredAirHour, nearestHour } from './moment';

const particles = (text) => values(text).map((value) => ({ pm25: value, pm10: value }));
const next24 = (text, now) => indexedHours(airMoment(particles(text), now), 24);
const bestOf = (text, now) => bestHours(next24(text, now), TASHKENT);

test('now is the nearest hour, and half past goes to the later one', () => {
  const series = airMoment(particles('1×24'));
  expect(nearestHour(series, inTashkent('2026-10-13T14:29'))).toBe(series.hours[14]);
  expect(nearestHour(series, inTashkent('2026-10-13T14:30'))).toBe(series.hours[15]);
  expect(nearestHour(series, inTashkent('2026-10-13T23:30'))).toBeUndefined();
});

test('the empty hours at the end are out of date, but a gap before them is not', () => {
  const series = airMoment(particles('1×5, –, 1×14, –×4'));
  expect(nearestHour(series, inTashkent('2026-10-13T05:00'))).toBe(series.hours[5]);
  expect(nearestHour(series, inTashkent('2026-10-13T21:00'))).toBeUndefined();
  expect(lastStoredAirHour(series)).toBe(series.hours[19]);
});

test('the cleanest hours follow the hourly air, not the trailing mean', () => {
  expect(bestOf('10×24, 60×10, 40, 25, 15, 12, 14, 20, 35, 70×7', 30)).toEqual({
    kind: 'cleanest',
    from: inTashkent('2026-10-14T12:00'),
    to: inTashkent('2026-10-14T15:00'),
  });
});

test('night hours are never offered, and the earliest wins a tie', () => {
  expect(bestOf('1×6, 20×6, 60×10, 1×2', 0).from).toBe(inTashkent('2026-10-13T06:00'));
});

test('three hours with a bad one among them are at best least polluted', () => {
  expect(bestOf('70×17, 8×2, 70×5', 0).kind).toBe('leastPolluted');
});

test('the air is steady only with 18 known hours at one level', () => {
  expect(bestOf('20×12, 30×6, –×6', 0).kind).toBe('steady');
  expect(bestOf('20×12, 30×5, –×7', 0).kind).toBe('cleanest');
});

test('without three known hours in a row, none are named', () => {
  expect(bestOf('–×8, 5, 5, –, 5, 5, –×11', 0)).toBeNull();
});

test('a night of smog is announced with its hour, and is not steady air', () => {
  const hours = next24('18×23, 70×7, 18×18', 20);
  const { time, index } = worsening(hours, 68);
  expect(`${airLevel(index)} ${localTime(time, TASHKENT)}`).toBe('unhealthy 23:00');
  expect(bestHours(hours, TASHKENT).kind).toBe('cleanest');
});

test('air that stays as it is now is not worsening, though the AQI is a level lower', () => {
  expect(worsening(next24('35.5×24', 0), 100)).toBeUndefined();
});

test('unhealthy air has an easing time only when cleaner hours are known', () => {
  expect(easingTime(next24('70×19, 20×5', 14))).toBe(inTashkent('2026-10-13T19:00'));
  expect(easingTime(next24('70×19, –×5', 14))).toBeUndefined();
});

test('ozone takes the mean that is centred on its hour, or the last one known', () => {
  const rows = values('10, 20, 30, 40, 50, 60, –').map((o3) => ({ o3: 80, subIndex: { o3 } }));
  expect(rows.map((_, hour) => pollutantIndex(airMoment(rows, hour), 'o3'))).toEqual(
    values('50, 60×5, –'),
  );
});

test('a coming day names its worst level and when, given 18 hours of it', () => {
  const pm10 = values('30×37, 180, 380, 520, 460, 280, 120, 30×46, –×7');
  const moment = airMoment(
    pm10.map((amount) => ({ pm25: 5, pm10: amount })),
    19,
  );
  const [storm, calm, ...rest] = comingDays(moment, '2026-10-13');

  expect(Math.max(...indexedHours(moment, 24).map(({ index }) => index))).toBe(407);
  expect(storm).toMatchObject({ date: '2026-10-14', worst: 407, hours: { length: 24 } });
  expect(localTimeSpan(storm.worstSpan, TASHKENT)).toBe('15:00–17:00');
  expect(calm.worstSpan).toBeNull();
  expect(rest).toEqual([]);
});
