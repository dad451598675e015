import { screen } from 'expo-router/testing-library';

import * as uv from '@/lib/air/uv';

import { town, userRows } from '../support/storedRows';

import { launch, tap, temperature } from './phone';

test('a screen that fails to render says so in the chosen language, and leads on', async () => {
  jest.spyOn(uv, 'uvOutlook').mockImplementation(() => {
    throw new Error('A fault on the Air tab');
  });
  await launch({ rows: userRows([town('Samarkand')], { language: 'ru' }) });

  // React reports the error that it caught.
  await console.error.withImplementation(
    () => {},
    () => tap('Воздух'),
  );
  console.error.mockClear();

  expect(screen).toShow('Что-то пошло не так');
  await console.error.withImplementation(
    () => {},
    () => tap('Перейти к погоде'),
  );
  console.error.mockClear();
  expect(temperature()).toBe('20°');
});

test.each(['/no/such/page', '/pollutant/radon', '/currency/XXX'])(
  'the unknown link %s leads home',
  async (path) => {
    await launch({ rows: userRows([town('Samarkand')]), path });
    expect(temperature()).toBe('20°');
  },
);

test.each(['/locations', '/add-place', '/pollutant/pm25', '/currency/USD'])(
  '%s opens on a fresh install, and closes to the first launch',
  async (path) => {
    await launch({ path });
    await tap('Close');
    expect(screen).toSay('Use my location');
  },
);
