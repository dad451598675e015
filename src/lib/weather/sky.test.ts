import { sampleForecast } from '../../../dev/samples/weather';
import { outlookAt } from '../../../test/support/forecastRows';
import { inTashkent, town } from '../../../test/support/storedRows';

import { momentAt } from './moment';
import { isSunVisible, skyOf } from './sky';

// The sample's sun rises at 06:45 and sets at 17:51.
test.each([
  ['06:04', 0, 'night', false],
  ['06:05', 0, 'dawn', false],
  ['07:25', 2, 'dawn', true],
  ['07:26', 0, 'day', true],
  ['17:11', 0, 'dusk', true],
  ['18:00', 0, 'dusk', false],
  ['18:32', 0, 'night', false],
  ['06:30', 3, 'nightCloud', false],
  ['07:00', 3, 'cloud', false],
  ['17:30', 45, 'fog', false],
  ['12:00', 95, 'rain', false],
  ['12:00', 75, 'snow', false],
  ['12:00', 4, 'cloud', false],
  ['18:00', 61, 'nightRain', false],
  ['22:00', 85, 'nightSnow', false],
])('at %s, code %s gives the %s sky; with a sun: %s', (time, code, sky, hasSun) => {
  const forecast = sampleForecast(town('Samarkand'), inTashkent(`2026-10-14T${time}`));
  forecast.current.code = code;
  const { now } = outlookAt(forecast);
  expect(skyOf(now, momentAt(forecast, forecast.fetchedAt).twilight)).toBe(sky);
  expect(isSunVisible(now)).toBe(hasSun);
});

test.each([
  ['dust', { airCause: 'dust' }],
  ['smog', {}],
  ['day', { airIndex: 150 }],
  ['day', { airCause: 'o3' }],
  ['rain', { code: 61 }],
  ['night', { isDay: false }],
])('unhealthy air gives the %s sky with %j', (sky, change) => {
  expect(skyOf({ code: 0, isDay: true, airIndex: 151, airCause: 'pm25', ...change }, null)).toBe(
    sky,
  );
});
