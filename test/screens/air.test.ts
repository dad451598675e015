import { screen } from 'expo-router/testing-library';

import { airMoment } from '../support/airSeries';
import { AFTERNOON, town, userRows } from '../support/storedRows';

import { launch, says, shows, sources, tap } from './phone';

test('Weather’s figure leads to Air, and a tile to its sheet', async () => {
  await launch({ rows: userRows([town('Samarkand')]) });
  await tap('AQI 120, Sensitive groups');
  expect(says('Air quality index, 120, Unhealthy for sensitive groups')).toBe(true);
  expect(shows(/^Cleanest air: tomorrow/)).toBe(true);

  await tap(/^PM2.5/);
  expect(says('Mean over 24 hours, 43 µg/m³')).toBe(true);
  expect(says('WHO guideline, 24 h, 15 µg/m³')).toBe(true);
});

test('in a dust front the AQI keeps its number, and the advice follows the last hours', async () => {
  await launch({ rows: userRows([town('Nukus')]) });
  await tap(/^AQI 6\d, Worse right now/);
  expect(says(/^Worse right now, \d+, Hazardous/)).toBe(true);
  expect(shows('No exercise outside, for anyone.')).toBe(true);
});

test('air cleared by rain is called improving', async () => {
  await launch({ rows: userRows([town('Andijan')]), path: '/air' });
  expect(shows(/^Improving. The AQI reflects the past 24 hours/)).toBe(true);
});

test('missing values are no data, never Good or Low, and the others show', async () => {
  const { hours, zone } = airMoment(Array(72).fill({ co: 410 }));
  sources.air.mockResolvedValue({ fetchedAt: AFTERNOON, zone, hours });
  await launch({ rows: userRows([town('Samarkand')]), path: '/air' });

  expect(says('Air quality index, No data')).toBe(true);
  expect(says('PM2.5 · Fine particles, No data')).toBe(true);
  expect(says('CO · Carbon monoxide, 410 µg/m³')).toBe(true);
  expect(screen.getByTestId('uv')).toHaveTextContent('—');
  expect(shows(/Good|Low|outside|No protection|Cleanest/)).toBe(false);
});
