import { airMoment, values } from '../../../test/support/airSeries';
import { inTashkent } from '../../../test/support/storedRows';

import { bestHours, comingDays, next24Hours } from './ahead';
import { nearestHour } from './moment';

const particles = (text) => values(text).map((value) => ({ pm25: value, pm10: value }));

function bestOf(text, now) {
  const moment = airMoment(particles(text), now);
  return bestHours(next24Hours(moment), moment.zone);
}

test('now is the nearest hour, and half past goes to the later one', () => {
  const series = airMoment(particles('1×24'));
  expect(nearestHour(series, inTashkent('2026-10-13T14:29'))).toBe(series.hours[14]);
  expect(nearestHour(series, inTashkent('2026-10-13T14:30'))).toBe(series.hours[15]);
  expect(nearestHour(series, inTashkent('2026-10-13T23:30'))).toBeUndefined();
});

test('the cleanest hours follow the hourly air, not the trailing mean', () => {
  expect(bestOf('10×24, 60×10, 40, 25, 15, 12, 14, 20, 35, 70×7', 30)).toMatchObject({
    kind: 'cleanest',
    from: inTashkent('2026-10-14T12:00'),
    to: inTashkent('2026-10-14T15:00'),
  });
});

test('night hours are never offered, and the earliest wins a tie', () => {
  expect(bestOf('1×6, 20×6, 60×10, 1×2', 0).from).toBe(inTashkent('2026-10-13T06:00'));
});

test('bad air is at best least polluted, and even air is steady', () => {
  expect(bestOf('90×12, 40×12', 0).kind).toBe('leastPolluted');
  expect(bestOf('20×12, 22×12', 0).kind).toBe('steady');
});

test('without three scored hours in a row, none are named', () => {
  expect(bestOf('–×8, 5, 5, –, 5, 5, –×11', 0)).toBeNull();
});

test('an hour is scored by the ozone mean that is centred on it', () => {
  const rows = particles('0×8');
  rows[5].subIndex = { o3: 130, no2: 40 };
  expect(next24Hours(airMoment(rows, 0)).map(({ score }) => score)).toEqual(
    values('0, 130, 0×3, 40, 0×2'),
  );
});

test('a coming day shows its highest AQI, given 18 hours of it', () => {
  const moment = airMoment(values('200×24, 40×17, 90, –×6, 50×17, –×7').map((aqi) => ({ aqi })));
  expect(comingDays(moment, '2026-10-13')).toEqual([{ date: '2026-10-14', aqi: 90 }]);
});
