import { getLocales } from 'expo-localization';
import { screen } from 'expo-router/testing-library';

import { MINUTE } from '@/lib/calendar';

import { sampleForecast } from '../../dev/samples/weather';
import { AFTERNOON, inTashkent, town, userRows } from '../support/storedRows';

import {
  launch,
  leaveAndReturn,
  never,
  switchTo,
  sources,
  spokenBy,
  tap,
  temperature,
  type,
  wait,
} from './phone';

const rows = userRows([town('Samarkand')]);

function forecastWith(change) {
  const forecast = sampleForecast(town('Samarkand'), AFTERNOON);
  change(forecast);
  sources.forecast.mockResolvedValue(forecast);
}

test('the first launch starts in the device’s language and leads to the hours and 14 days', async () => {
  getLocales.mockReturnValueOnce([{ languageTag: 'uz-Cyrl-UZ' }]);
  await launch();
  expect(screen.getByRole('radio', { name: 'Oʻzbekcha' })).toBeChecked();

  await tap('English');
  await tap('Pick a place');
  await type('Самарқанд');
  await tap('Samarkand, Samarkand Region');

  expect(temperature()).toBe('20°');
  expect(spokenBy('hour')).toHaveLength(10);
  expect(spokenBy('hour')[0]).toBe('Now, 20°, Clear, South-east wind 12\u00a0km/h, Humidity 33%');
  expect(spokenBy('day')).toHaveLength(14);
  expect(sources.locate).not.toHaveBeenCalled();
});

test('the headline, the row and the open day tell of the same rain', async () => {
  await launch({ rows: userRows([town('Bukhara')]) });
  expect(screen).toShow(/^Rain from 18:00 to 23:00, 6 mm\. \d+° colder tomorrow\.$/);
  await tap(/^Today, 14 Oct, Rain, Precipitation 75%, 6\smm/);
  expect(screen).toShow('6 mm, 18:00–23:00');
});

test('an hour of dust is named so, and a row without rain tells of its gusts', async () => {
  await launch({ rows: userRows([town('Nukus')]) });
  expect(screen).toSay(/^22°, Dust storm, Feels like/);
  expect(spokenBy('day')[0]).toMatch(/Gusts to 68\skm\/h/);
});

test('rain, ice, snow and their heavy kinds each have an icon of their own', async () => {
  const codes = [61, 65, 67, 71, 75];
  forecastWith(({ hours }) => codes.forEach((code, later) => (hours[15 + later].code = code)));
  await launch({ rows });
  const drawingOf = (cell) =>
    cell
      .findAll(({ type }) => type === 'RNSVGPath')
      .map(({ props }) => props.d)
      .join();
  expect(new Set(screen.getAllByTestId('hour').slice(1, 6).map(drawingOf)).size).toBe(5);
});

test('an open day closes for another place or a new morning, but not for a fix 1 km on', async () => {
  const openDays = () => screen.queryAllByTestId('day-details');
  const moveTo = (lat) => sources.locate.mockResolvedValue({ position: { lat, lon: 69.28 } });
  moveTo(41.31);
  await launch({ rows: userRows([town('Nukus')], { activePlaceId: 'current' }) });
  await tap(/^Saturday, 17 Oct/);
  moveTo(41.32);
  await tap(/Refresh/);
  expect(openDays()).toHaveLength(1);

  await switchTo('Nukus');
  expect(openDays()).toHaveLength(0);
  await tap(/^Saturday, 17 Oct/);
  await leaveAndReturn(inTashkent('2026-10-15T08:00'));
  expect(openDays()).toHaveLength(0);
});

test('a skeleton stands in while the first forecast loads', async () => {
  sources.forecast.mockImplementation(never);
  await launch({ rows });
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('a day opens to its sun times and hours', async () => {
  await launch({ rows });
  await tap(/^Friday, 16 Oct/);
  expect(screen).toShow('Sunrise 06:45 · Sunset 17:51');
  expect(spokenBy('hour')).toHaveLength(10 + 24);
});

test('at 23:40 the strip ends after Now, with a tile that opens tomorrow’s hours', async () => {
  await launch({ rows, at: inTashkent('2026-10-14T23:40') });
  expect(spokenBy('hour')).toEqual([expect.stringMatching(/^Now/)]);
  await tap(/^Tomorrow, Morning, \d+°, Clear, Day, .*, Evening, /);
  expect(spokenBy('hour')).toHaveLength(1 + 24);
});

test('Uzbek shows 23:40 as 23:40', async () => {
  await launch({
    rows: userRows([town('Samarkand')], { language: 'uz' }),
    at: inTashkent('2026-10-14T23:40'),
  });
  expect(screen).toShow('23:40');
});

test('now and today are the place’s, while on the phone it is still yesterday', async () => {
  await launch({ rows, at: Date.parse('2026-10-14T20:30Z') });
  expect(spokenBy('hour')[1]).toMatch(/^02:00/);
  expect(spokenBy('day')[0]).toMatch(/^Today, 15 Oct/);
  expect(screen).toShow('15 Oct 2025');
  expect(screen.getAllByTestId('hour')[0].findByProps({ code: 0 }).props.isDay).toBe(false);
});

test('an open screen moves to the new day at midnight', async () => {
  await launch({ rows, at: inTashkent('2026-10-14T23:59') });
  await wait(2 * MINUTE);
  expect(spokenBy('day')[0]).toMatch(/^Today, 15 Oct/);
  expect(spokenBy('hour').length).toBe(24);
  expect(spokenBy('day').length).toBe(14);
  expect(screen).toShow('15 Oct 2025');
});

test('last year’s difference is that of the numbers shown', async () => {
  forecastWith(({ days }) => (days[0].max = 23.6));
  sources.lastYear.mockResolvedValue({
    fetchedAt: AFTERNOON,
    date: '2025-10-14',
    max: 20.4,
    min: 9,
  });
  await launch({ rows });
  expect(screen).toShow('+4°');
  expect(screen).toSay('This day last year, 14 Oct 2025, High 20°, Low 9°, Today is 4° warmer');
});

test('a missing temperature or unknown code is a dash, and the rest shows', async () => {
  forecastWith(({ current, hours }) =>
    [current, hours[14]].forEach((now) =>
      Object.assign(now, { temp: null, code: 4, windFrom: null }),
    ),
  );
  await launch({ rows: userRows([town('Samarkand')], { unit: 'F' }) });
  expect(temperature()).toBe('—');
  expect(screen).toSay('Now, —, No data, Wind 7 mph, Humidity 33%');
});
