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
  setOnline,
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
  expect(screen).toShow(NOTHING_SAVED);
  await setOnline(true);
  expect(temperature()).toBe('20°');
});

test('neither age nor failed refreshes delete anything', async () => {
  for (const rows of [usedPhone([SAMARKAND, town('Nukus')]), undefined]) {
    await launch({ rows, at: AFTERNOON + 3 * DAY, online: false });
    for (const name of ['Nukus', 'Samarkand']) {
      await switchTo(name);
      expect(spokenBy('day')).toHaveLength(11);
      expect(screen).toShow('Offline · updated 14 Oct, 14:12');
    }
    await tap('Rates');
    expect(screen).toShow('1 USD');
    expect(screen).toShow('Offline · updated 14 Oct, 14:12');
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
  expect(temperature()).toBe('8°');
  expect(screen).toSay(/^Now, 8°/);
  await launch({ at: on14th('14:40'), online: false });
  expect(temperature()).toBe('19°');
  expect(screen).toSay(/^Now, 19°/);
  await tap('Air');
  expect(screen.getByTestId('aqi')).toHaveTextContent('137');
});

test('two days on, the badge has a date, past days are gone and last year is hidden', async () => {
  await launch({
    rows: usedPhone([SAMARKAND], on14th('18:40')),
    at: AFTERNOON + 2 * DAY,
    online: false,
  });
  expect(screen).toShow('Offline · updated 14 Oct, 18:40');
  expect(spokenBy('day')).toHaveLength(12);
  expect(spokenBy('day')[0]).toMatch(/^Today, 16 Oct/);
  expect(screen).not.toShow('This day last year');
});

test.each([
  ['/', '27 Oct, 23:00'],
  ['/air', '18 Oct, 23:00'],
])(
  'past the stored hours, %s shows the last one, %s, and never Now or Today',
  async (path, hour) => {
    await launch({ rows: usedPhone([SAMARKAND]), at: AFTERNOON + 20 * DAY, online: false, path });
    expect(screen).toShow('Saved data is out of date');
    expect(screen).toShow(`This is the last saved hour: ${hour}.`);
    expect(screen.getByTestId(/temperature|aqi/)).toHaveTextContent(/\d/);
    expect(screen).not.toShow(/\b(now|today)\b/i);
  },
);

test('a pull in airplane mode stops at once, and the connection’s return refreshes', async () => {
  await launch({ rows: usedPhone([SAMARKAND], on14th('09:00')), online: false });
  const control = () => screen.UNSAFE_getAllByType(RefreshControl)[0].props;
  act(() => control().onRefresh());
  expect(control().refreshing).toBe(true);
  await wait();
  expect(control().refreshing).toBe(false);
  expect(screen).toShow('Offline · updated 09:00');

  await setOnline(true);
  expect(screen).not.toShow(/Offline/);
  expect(screen).toShow('14:12');
});

test('when the history fails, its card is hidden and the rest is fresh', async () => {
  sources.lastYear.mockRejectedValue(new Error('Refused'));
  await launch({ rows: usedPhone([SAMARKAND], AFTERNOON - DAY) });
  expect(sources.lastYear).toHaveBeenCalledTimes(1);
  expect(screen).not.toShow('This day last year');
  expect(screen).toSay('Updated 14:12, Refresh');
  expect(spokenBy('day')).toHaveLength(14);
});

test('the air fails apart from the forecast, and a saved last year is not asked for again', async () => {
  sources.air.mockRejectedValue(new Error('Refused'));
  await launch({ rows: usedPhone([SAMARKAND], on14th('09:00')), at: on14th('14:05') });
  await tap('Updated 14:05, Refresh');
  expect(sources.lastYear).not.toHaveBeenCalled();
  expect(screen).not.toShow(/Offline/);
  expect(screen).toShow('14 Oct 2025');
  await tap('Air');
  expect(screen).toShow('Offline · updated 09:00');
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
