import { sampleForecast } from '../../../dev/samples/weather';
import { inTashkent, town } from '../../../test/support/storedRows';

import { skyAt } from './sky';

// The sample's sun rises at 06:45 and sets at 17:51.
test.each([
  ['06:04', 0, 'night'],
  ['06:05', 0, 'dawn'],
  ['07:25', 2, 'dawn'],
  ['07:26', 0, 'day'],
  ['17:11', 0, 'dusk'],
  ['18:32', 0, 'night'],
  ['07:00', 3, 'cloud'],
  ['17:30', 45, 'fog'],
  ['12:00', 95, 'rain'],
  ['12:00', 73, 'snow'],
  ['12:00', null, 'cloud'],
  ['22:00', 3, 'nightCloud'],
  ['18:00', 61, 'nightRain'],
  ['22:00', 85, 'nightSnow'],
])('at %s, code %s gives the %s sky', (time, code, sky) => {
  const now = inTashkent(`2026-10-14T${time}`);
  const forecast = sampleForecast(town('Samarkand'), now);
  forecast.current.code = code;
  expect(skyAt(forecast, now)).toBe(sky);
});
