import { screen } from 'expo-router/testing-library';

import { DAY, HOUR, SECOND } from '@/lib/calendar';

import { sampleAir } from '../../dev/samples/air';
import { sampleForecast } from '../../dev/samples/weather';
import { AFTERNOON, row, rowName, town, usedPhone, userRows } from '../support/storedRows';

import { launch, never, sources, spokenBy, tap, wait } from './phone';

const NUKUS = town('Nukus');

test('beside a fresh forecast, old air shows its date and stays out of the headline', async () => {
  sources.air.mockRejectedValue(new Error('Refused'));
  const oldAir = row({ ...sampleAir(NUKUS, AFTERNOON), fetchedAt: AFTERNOON - 4 * DAY });
  await launch({ rows: { ...userRows([NUKUS]), [rowName('air', NUKUS)]: oldAir } });
  expect(screen).toShow('as of 10 Oct');
  expect(screen).not.toShow(/Dust|Hazardous/);
});

test('yesterday’s answer, sent again, neither replaces today’s nor sets the clock back', async () => {
  sources.forecast.mockResolvedValue({
    ...sampleForecast(NUKUS, AFTERNOON - DAY),
    clockError: DAY,
  });
  await launch({ rows: usedPhone([NUKUS]) });
  expect(spokenBy('day')[0]).toMatch(/^Today, 14 Oct/);
  expect(screen).toShow('Offline · updated 14:12');
});

test('air that is on its way says so', async () => {
  sources.air.mockImplementation(never);
  await launch({ rows: userRows([NUKUS]) });
  expect(screen).toSay('Air, Loading, AQI —');
});

test('old rows in Locations are dated, and refresh one at a time while it is open', async () => {
  const dated = () => spokenBy('favourite').filter((label) => /as of 8\sOct/.test(label));
  await launch({
    rows: usedPhone(['Samarkand', 'Nukus', 'Termez', 'Khiva'].map(town), AFTERNOON - 6 * DAY),
  });
  sources.forecast
    .mockClear()
    .mockImplementation(
      (place) =>
        new Promise((answer) => setTimeout(answer, 2 * SECOND, sampleForecast(place, AFTERNOON))),
    );

  await tap(/change place/);
  expect(dated()).toHaveLength(3);
  await wait(2 * SECOND);
  expect(dated()).toHaveLength(2);
  await tap('Close');
  await wait(10 * SECOND);
  expect(sources.forecast).toHaveBeenCalledTimes(2);
});

test.each([6 * HOUR, -DAY])(
  'on a clock that is %d ms off, now is the true hour, also after a relaunch offline',
  async (clockError) => {
    sources.forecast.mockResolvedValueOnce({ ...sampleForecast(NUKUS, AFTERNOON), clockError });
    sources.air.mockResolvedValue(sampleAir(NUKUS, AFTERNOON));
    for (const start of [{ rows: userRows([NUKUS]) }, { online: false }]) {
      await launch({ ...start, at: AFTERNOON + clockError });
      expect(spokenBy('hour')[1]).toMatch(/^15:00/);
      expect(spokenBy('day')[0]).toMatch(/^Today, 14 Oct/);
      await tap('Air');
      expect(screen).toShow('Mainly dust');
    }
  },
);
