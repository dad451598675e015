import { act, screen } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';

import { DAY, MINUTE, SECOND } from '@/lib/calendar';

import { sampleAir } from '../../dev/samples/air';
import { sampleForecast } from '../../dev/samples/weather';
import {
  AFTERNOON,
  inTashkent,
  row,
  rowName,
  town,
  usedPhone,
  userRows,
} from '../support/storedRows';

import {
  launch,
  leaveAndReturn,
  NOTHING_SAVED,
  says,
  setOnline,
  shows,
  sources,
  spokenBy,
  switchTo,
  tap,
  temperature,
  wait,
} from './phone';

const SAMARKAND = town('Samarkand');
const on14th = (time) => inTashkent(`2026-10-14T${time}`);

test('with nothing saved it says so, and loads by itself once connected', async () => {
  await launch({ rows: userRows([SAMARKAND]), online: false });
  expect(shows(NOTHING_SAVED)).toBe(true);
  await setOnline(true);
  expect(temperature()).toBe('20°');
});

test('neither age nor failed refreshes delete anything', async () => {
  for (const rows of [usedPhone([SAMARKAND, town('Nukus')]), undefined]) {
    await launch({ rows, at: AFTERNOON + 3 * DAY, online: false });
    for (const name of ['Nukus', 'Samarkand']) {
      await switchTo(name);
      expect(spokenBy('day')).toHaveLength(11);
      expect(shows('Offline · updated 14 Oct, 14:12')).toBe(true);
    }
    await tap('Rates');
    expect([shows('1 USD'), shows('Offline · updated 14 Oct, 14:12')]).toEqual([true, true]);
    await wait(10 * MINUTE);
  }
});

test('the current block counts for 30 minutes, and then the stored hours move on', async () => {
  const [forecast, air] = [sampleForecast, sampleAir].map((sample) =>
    sample(SAMARKAND, on14th('08:00')),
  );
  forecast.current.temp = 8;
  forecast.hours[14].temp = 19;
  air.hours[24 + 15].aqi = 137;
  const rows = {
    ...userRows([SAMARKAND]),
    [rowName('forecast', SAMARKAND)]: row(forecast),
    [rowName('air', SAMARKAND)]: row(air),
  };

  await launch({ rows, at: on14th('08:10'), online: false });
  expect([temperature(), says(/^Now, 8°/)]).toEqual(['8°', true]);
  await launch({ at: on14th('14:40'), online: false });
  expect([temperature(), says(/^Now, 19°/)]).toEqual(['19°', true]);
  await tap('Air');
  expect(screen.getByTestId('aqi')).toHaveTextContent('137');
});

test('two days on, the badge has a date, past days are gone and last year is hidden', async () => {
  await launch({
    rows: usedPhone([SAMARKAND], on14th('18:40')),
    at: AFTERNOON + 2 * DAY,
    online: false,
  });
  expect(shows('Offline · updated 14 Oct, 18:40')).toBe(true);
  expect(spokenBy('day')).toHaveLength(12);
  expect(spokenBy('day')[0]).toMatch(/^Today, 16 Oct/);
  expect(shows('This day last year')).toBe(false);
});

test.each([
  ['/', '27 Oct, 23:00'],
  ['/air', '18 Oct, 23:00'],
])(
  'past the stored hours, %s shows the last one, %s, and never Now or Today',
  async (path, hour) => {
    await launch({ rows: usedPhone([SAMARKAND]), at: AFTERNOON + 20 * DAY, online: false, path });
    expect(shows('Saved data is out of date')).toBe(true);
    expect(shows(`This is the last saved hour: ${hour}.`)).toBe(true);
    expect(screen.getByTestId(/temperature|aqi/)).toHaveTextContent(/\d/);
    expect(shows(/\b(now|today)\b/i)).toBe(false);
  },
);

test('a pull in airplane mode stops at once, and the connection’s return refreshes', async () => {
  await launch({ rows: usedPhone([SAMARKAND], on14th('09:00')), online: false });
  const control = () => screen.UNSAFE_getAllByType(RefreshControl)[0].props;
  act(() => control().onRefresh());
  expect(control().refreshing).toBe(true);
  await wait();
  expect([control().refreshing, shows('Offline · updated 09:00')]).toEqual([false, true]);

  await setOnline(true);
  expect([shows(/Offline/), shows('14:12')]).toEqual([false, true]);
});

test('air and last year fail apart from the forecast', async () => {
  sources.air.mockRejectedValue(new Error('Refused'));
  sources.lastYear.mockRejectedValue(new Error('Refused'));
  await launch({ rows: usedPhone([SAMARKAND], on14th('09:00')), at: on14th('14:05') });
  await tap('Updated 14:05, Refresh');
  expect([shows(/Offline/), shows('14 Oct 2025')]).toEqual([false, true]);
  await tap('Air');
  expect(shows('Offline · updated 09:00')).toBe(true);
});

test('a cold start asks for weather and air alone, and an open screen again at 30 minutes', async () => {
  const requests = () =>
    ['forecast', 'air', 'lastYear', 'rates'].map((name) => sources[name].mock.calls.length);
  await launch({ rows: usedPhone([SAMARKAND]) });
  await wait(29 * MINUTE);
  expect(requests()).toEqual([1, 1, 0, 0]);
  await wait(2 * MINUTE);
  expect(requests()).toEqual([2, 2, 0, 0]);
});

test.each([
  ['20 seconds old asks nothing', 20 * SECOND, 0],
  ['10 minutes old refreshes', 10 * MINUTE, 1],
  ['stamped tomorrow refreshes', -DAY, 1],
])('a return to data %s', async (_, age, requests) => {
  await launch({ rows: usedPhone([SAMARKAND]) });
  sources.forecast.mockClear();
  await leaveAndReturn(AFTERNOON + age);
  expect(sources.forecast).toHaveBeenCalledTimes(requests);
});
