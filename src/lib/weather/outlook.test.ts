import { forecastWith, on19th, outlookAt, wet } from '../../../test/support/forecastRows';
import { DAY } from '../calendar';

import { summariseParts } from './day';
import { momentAt } from './moment';
import { showsChance } from './thresholds';

const daysWith = async (...changes) => outlookAt(await forecastWith(changes)).days;

test('rain, its chance and its amount share the hour in which they fall', async () => {
  const [today] = await daysWith([17, 19, wet(63)]);
  expect(today.hours.slice(1, 6).map(({ code, rainChance }) => `${code} ${rainChance}%`)).toEqual([
    '0 0%',
    '63 90%',
    '63 90%',
    '63 90%',
    '0 0%',
  ]);
  expect(today).toMatchObject({ code: 63, rainChance: 90, amount: { kind: 'rain', value: 6 } });
});

test('Today forgets rain that is over', async () => {
  const [today] = outlookAt(await forecastWith([[17, 19, wet(63)]]), on19th('19:05')).days;
  expect(today).toMatchObject({ code: 0, rainChance: 0, amount: null });
});

test('a wet hour always shows its chance, but unlikely drizzle is only overcast', async () => {
  const [{ hours }] = await daysWith([16, 16, wet(82, 14, 14)], [18, 18, wet(51, 0.1, 5)]);
  expect(showsChance(hours[1])).toBe(true);
  expect(hours[3].code).toBe(3);
  expect(showsChance(hours[3])).toBe(false);
});

test('a dry day takes the median of its daylight', async () => {
  const codes = [45, 45, 45, 48, 48, 3, 3, 3, 0, 0, 0, 0];
  const days = await daysWith(
    ...codes.map((code, hour) => [30 + hour, 30 + hour, { weather_code: code, is_day: 1 }]),
  );
  expect(days[1].code).toBe(3);
});

test.each([
  ['fog', { weather_code: 45 }, 0],
  ['0.2 mm of drizzle', wet(51, 0.2), 0],
  ['1 mm of rain', wet(61, 1), 61],
  ['rain of no known amount', wet(61, null), 61],
  ['a trace of snow', wet(71, 0.1), 71],
])('an hour of %s at night sets a clear day’s code, if it counts', async (_, values, code) => {
  expect((await daysWith([28, 28, values]))[1].code).toBe(code);
});

test('a wet day takes its gravest code, and snow is measured as snow', async () => {
  const days = await daysWith([30, 31, wet(82)], [33, 34, { ...wet(71), snowfall: 1.4 }]);
  expect(days[1]).toMatchObject({ code: 71, amount: { kind: 'snow', value: 2.8 } });
});

test('a chance in the midnight row belongs to the day that ends there', async () => {
  const [today, tomorrow] = await daysWith([24, 24, { precipitation_probability: 40 }]);
  expect(today.hours.at(-1).rainChance).toBe(40);
  expect(today.rainChance).toBe(40);
  expect(tomorrow.rainChance).toBe(0);
});

test('tomorrow’s parts tell a wet morning from a dry day and evening', async () => {
  const { days, zone } = outlookAt(await forecastWith([[31, 35, wet(61)]]));
  expect(summariseParts(days[1], zone).map(({ code }) => code)).toEqual([61, 0, 0]);
});

test('now fills its gaps from its hour, and stretches today’s high', async () => {
  const forecast = await forecastWith([[14, 16, { temperature_2m: 31.4 }]]);
  Object.assign(forecast.current, { temp: 31.5, humidity: null });
  const { now, days } = outlookAt(forecast);
  expect(now).toMatchObject({ temp: 31.5, humidity: forecast.hours[14].humidity });
  expect(days[0].max).toBe(31.5);
});

test('offline after sunrise, now has a sun although its hour began in the dark', async () => {
  expect(outlookAt(await forecastWith([], on19th('05:00')), on19th('06:55')).now.isDay).toBe(true);
});

test('a clock that is before the stored hours does not make them out of date', async () => {
  const forecast = await forecastWith([]);
  expect(momentAt(forecast, forecast.fetchedAt - DAY).hour).toBe(forecast.hours[14]);
});
