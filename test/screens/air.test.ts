import { screen } from 'expo-router/testing-library';

import { airMoment } from '../support/airSeries';
import { AFTERNOON, town, userRows } from '../support/storedRows';

import { launch, sources, tap } from './phone';

test('Weather’s figure leads to Air, and a tile to its sheet', async () => {
  await launch({ rows: userRows([town('Samarkand')]) });
  await tap('AQI 120, Sensitive groups');
  expect(screen).toSay('Air quality index, 120, Unhealthy for sensitive groups');
  expect(screen).toShow(/^Cleanest air: tomorrow/);

  await tap(/^PM2.5/);
  expect(screen).toSay('Mean over 24 hours, 43 µg/m³');
  expect(screen).toSay('WHO guideline, 24 h, 15 µg/m³');
});

test('in a dust front the AQI keeps its number, and the advice follows the last hours', async () => {
  await launch({ rows: userRows([town('Nukus')]) });
  await tap(/^AQI 6\d, Worse right now/);
  expect(screen).toSay(/^Worse right now, \d+, Hazardous/);
  expect(screen).toShow('No exercise outside, for anyone.');
});

test('air cleared by rain is called improving', async () => {
  await launch({ rows: userRows([town('Andijan')]), path: '/air' });
  expect(screen).toShow(/^Improving. The AQI reflects the past 24 hours/);
});

test('missing values are no data, never Good or Low, and the others show', async () => {
  const { hours, zone } = airMoment(Array(72).fill({ co: 410 }));
  sources.air.mockResolvedValue({ fetchedAt: AFTERNOON, zone, hours });
  await launch({ rows: userRows([town('Samarkand')]), path: '/air' });

  expect(screen).toSay('Air quality index, No data');
  expect(screen).toSay('PM2.5 · Fine particles, No data');
  expect(screen).toSay('CO · Carbon monoxide, 410 µg/m³');
  expect(screen.getByTestId('uv')).toHaveTextContent('—');
  expect(screen).not.toShow(/Good|Low|outside|No protection|Cleanest/);
});
