import { fireEvent, screen } from 'expo-router/testing-library';

import { sampleSearch } from '../../dev/samples/world';
import { airMoment } from '../support/airSeries';
import { AFTERNOON, inTashkent, town, userRows } from '../support/storedRows';

import { launch, sources, tap } from './phone';

const openAir = (place, at) => launch({ rows: userRows([place]), path: '/air', at });

function provideAir(hour, start) {
  const { hours, zone } = airMoment(Array(72).fill(hour), 0, start);
  sources.air.mockImplementation(async () => ({ fetchedAt: Date.now(), zone, hours }));
}

test('Weather’s chip leads to Air, and a tile to its sheet', async () => {
  await launch({ rows: userRows([town('Samarkand')]) });
  await tap(/^Air, .*AQI 120$/);
  expect(screen).toSay('Air quality index, US AQI, 120, Unhealthy for sensitive groups');
  expect(screen).toShow(/^Cleanest air: tomorrow/);

  await tap(/^PM2.5/);
  expect(screen).toSay('Mean over 24 hours, 43 µg/m³');
  expect(screen).toSay('WHO guideline, 24 h, 15 µg/m³');
});

test('in a dust front this hour leads, on both tabs, and the AQI keeps its own level', async () => {
  await launch({ rows: userRows([town('Nukus')]) });
  await tap(/^Air, Hazardous, Now \d+/);
  expect(screen).toSay(/^Air quality index, right now, \d+, Hazardous/);
  expect(screen).toSay(/^US AQI, over 24 hours, 6\d, Moderate/);
  expect(screen).toShow('Mainly dust');
  expect(screen).toShow(/^Stay in if you can. Keep the windows shut. Outside, wear an FFP2/);
});

test('air cleared by rain says how it is right now, under the AQI', async () => {
  await openAir(town('Andijan'));
  expect(screen).toSay(/^Right now, \d+, Good/);
});

test.each([
  ['Khiva', town('Khiva'), /^This estimate can miss winter smog/],
  ['Lisbon', sampleSearch('Lisbon', 'en')[0], 'A good time to be outside.'],
])('good air in January is advised on to suit %s', async (_, place, advice) => {
  provideAir({ aqi: 20, pm25: 3, pm10: 8 }, '2027-01-07T00:00');
  await openAir(place, inTashkent('2027-01-08T12:00'));
  expect(screen).toShow(advice);
});

test('a touch on a chart shows that hour’s time and value', async () => {
  provideAir({ aqi: 154, pm25: 60, pm10: 70 });
  await openAir(town('Samarkand'));
  fireEvent(screen.getByLabelText(/^Next 24 hours: /), 'responderGrant', {
    nativeEvent: { locationX: 30 },
  });
  expect(screen).toShow('16:00 · 154');
});

test('UV advises while the sun is strong, and at night is one line about tomorrow', async () => {
  await openAir(town('Samarkand'), AFTERNOON);
  expect(screen).toShow(/^Protect your skin until 16:00/);
  await openAir(town('Samarkand'), inTashkent('2026-10-14T22:40'));
  expect(screen.getByLabelText('UV index')).toHaveTextContent(/UV indextomorrow up to 60Low$/);
});

test('missing values are no data, never Good or Low, and the others show', async () => {
  provideAir({ co: 410 });
  await openAir(town('Samarkand'));

  expect(screen).toSay('Air quality index, US AQI, No data');
  expect(screen).toSay('PM2.5 · Fine particles, No data');
  expect(screen).toSay('CO · Carbon monoxide, 410 µg/m³');
  expect(screen.getByTestId('uv')).toHaveTextContent('—');
  expect(screen.getByLabelText('Next 24 hours')).toHaveTextContent(/No data$/);
  expect(screen).not.toShow(/Good|low|Low|outside|Cleanest/);
});
