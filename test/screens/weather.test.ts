import { getLocales } from 'expo-localization';
import { screen } from 'expo-router/testing-library';

import { MINUTE } from '@/lib/calendar';

import { sampleForecast } from '../../dev/samples/weather';
import { AFTERNOON, inTashkent, town, userRows } from '../support/storedRows';

import { launch, never, sources, spokenBy, tap, temperature, type, wait } from './phone';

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
  expect(spokenBy('hour')[0]).toBe('Now, 20°, Clear, Wind 12 km/h, Humidity 33%');
  expect(spokenBy('day')).toHaveLength(14);
  expect(sources.locate).not.toHaveBeenCalled();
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
  await tap(/^Tomorrow/);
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
  expect(screen.getByLabelText('This day last year')).toHaveTextContent(
    /High 20° · Low 9°\+4° warmer today/,
  );
});

test('a missing temperature or unknown code is a dash, and the rest shows', async () => {
  forecastWith(({ current }) => Object.assign(current, { temp: null, code: 4 }));
  await launch({ rows: userRows([town('Samarkand')], { unit: 'F' }) });
  expect(temperature()).toBe('—');
  expect(screen).toSay('Now, —, No data, Wind 7 mph, Humidity 33%');
});
