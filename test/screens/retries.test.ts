import { screen } from 'expo-router/testing-library';

import { DAY, MINUTE, SECOND } from '@/lib/calendar';
import { SAVED_KINDS } from '@/lib/queries/savedQueries';
import { BusyError } from '@/lib/sources/BusyError';

import { sampleForecast } from '../../dev/samples/weather';
import { AFTERNOON, town, usedPhone, userRows } from '../support/storedRows';

import { launch, requestCount, setOnline, sources, tap, temperature, wait } from './phone';

const SAMARKAND = town('Samarkand');
const yesterdays = usedPhone([SAMARKAND], AFTERNOON - DAY);

const sleep = (time) => new Promise((resolve) => setTimeout(resolve, time));

test('taps on refresh do not restart a slow request', async () => {
  sources.forecast.mockImplementation(() =>
    sleep(6 * SECOND).then(() => sampleForecast(SAMARKAND, Date.now())),
  );
  await launch({ rows: userRows([SAMARKAND]) });
  for (let taps = 0; taps < 2; taps++) {
    await tap(/Refresh/);
    await wait(3 * SECOND);
  }
  expect(temperature()).toBe('20°');
  expect(sources.forecast).toHaveBeenCalledTimes(1);
});

test('a busy provider gets one quick second try', async () => {
  sources.forecast.mockRejectedValueOnce(new BusyError());
  await launch({ rows: yesterdays });
  await wait(2 * SECOND);
  expect(screen).toSay('Updated 14:12, Refresh');
});

test('the wait that a provider asks for is kept, whatever the connection does', async () => {
  sources.forecast.mockRejectedValueOnce(new BusyError(10 * MINUTE));
  await launch({ rows: yesterdays });
  await setOnline(false);
  await setOnline(true);
  await wait(9 * MINUTE);
  expect(sources.forecast).toHaveBeenCalledTimes(1);
  await wait(2 * MINUTE);
  expect(sources.forecast).toHaveBeenCalledTimes(2);
});

test('an hour of refusals on a signal that comes and goes takes under 30 requests', async () => {
  SAVED_KINDS.forEach((name) => sources[name].mockRejectedValue(new BusyError()));
  await launch({ rows: yesterdays });
  for (let drops = 0; drops < 30; drops++) {
    await setOnline(false);
    await setOnline(true);
    await wait(2 * MINUTE);
  }
  expect(sources.forecast.mock.calls.length).toBeGreaterThan(3);
  expect(requestCount()).toBeLessThan(30);
});

test('when the signal returns under a hanging request, a new one follows its timeout', async () => {
  sources.forecast.mockImplementationOnce(() =>
    sleep(10 * SECOND).then(() => Promise.reject(new Error('Timeout'))),
  );
  await launch({ rows: yesterdays });
  await setOnline(false);
  await setOnline(true);
  await wait(12 * SECOND);
  expect(screen).toSay('Updated 14:12, Refresh');
});

test('setting the clock back after a failure does not put off the next try', async () => {
  sources.forecast.mockRejectedValueOnce(new Error('No signal'));
  await launch({ rows: userRows([SAMARKAND]) });
  jest.setSystemTime(AFTERNOON - DAY);
  await wait(2 * MINUTE);
  expect(temperature()).toBe('20°');
});
