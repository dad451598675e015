import * as fc from 'fast-check';

import { airMoment, values } from '../../../test/support/airSeries';
import {
  forecastWith,
  headlineText,
  on19th,
  outlookAt,
  wet,
} from '../../../test/support/forecastRows';
import { inTashkent } from '../../../test/support/storedRows';
import { DAY, HOUR } from '../calendar';
import { LANGUAGES } from '../language';

import { conditionOf, isWet } from './conditions';
import { headlineOf } from './headline';

const degrees = (temperature) => ({ temperature_2m: temperature });
const gusts = (speed) => ({ wind_gusts_10m: speed });

// prettier-ignore
test.each([
  ['Rain from 16:00 to 19:00, 6 mm.', [17, 19, wet(63)]],
  ['Rain from 16:00 to 19:00, 4 mm.', [17, 17, wet(63)], [19, 19, wet(63)]],
  ['Rain possible from 21:00 to 24:00, 0.9 mm.', [22, 24, wet(61, 0.3, 49)]],
  ['Rain from 22:00 until 03:00 tomorrow, 10 mm.', [23, 27, wet(63)]],
  ['Rain until Wednesday.', [10, 52, wet(63)]],
  ['Rain from 16:00, 2 mm.', [17, 17, wet(63)], [18, 30, { weather_code: null }]],
  ['Freezing rain tomorrow from 09:00 to 13:00. Gusts to 68 km/h this evening.', [16, 16, wet(61)], [34, 37, wet(67)], [20, 20, gusts(68)]],
  ['Gusts to 54 km/h this afternoon. Rain from 15:00 to 16:00, 2 mm.', [16, 16, { ...wet(61), ...gusts(53.5) }]],
  ['Heat this afternoon: up to 44°.', [15, 16, degrees(44)], [39, 39, degrees(39)]],
  ['Heat this afternoon: up to 43°.', [14, 16, degrees(43)], [36, 39, degrees(44)]],
  ['Rain until 17:00.', [14, 17, wet(65, 9, 14)]],
  ['Freezing rain tomorrow from 05:00 to 06:00. Rain until 08:00 tomorrow.', [14, 32, wet(63)], [30, 30, wet(67)]],
  ['Rain and snow from 16:00 to 20:00, 6.1 mm.', [17, 19, wet(63)], [20, 20, { ...wet(71, 0.1), snowfall: 0.1 }]],
  ['Rain possible from 16:00 to 17:00, 0.1 mm. Snow tomorrow from 01:00 to 06:00, 20 cm.', [17, 17, wet(61, 0.1, 20)], [26, 30, { ...wet(75), snowfall: 4 }]],
  ['Gusts to 72 km/h tomorrow morning. Gusts to 70 km/h this afternoon.', [15, 16, gusts(70)], [33, 33, gusts(72)]],
  ['No rain for the next 7 days.', [171, 172, wet(63)]],
  ['Severe cold tonight: down to −15°.', [28, 29, degrees(-14.5)]],
  ['Fog tomorrow from 05:00 to 10:00.', [29, 33, { weather_code: 45 }]],
  ['No rain for the next 7 days.', [29, 29, { weather_code: 45 }], [20, 20, gusts(53.4)]],
  ['Dry until Saturday.', [130, 133, wet(63)]],
  ['Dry until 18:00 tomorrow.', [43, 44, wet(63)]],
  ['', [60, 60, { weather_code: null }]],
])('at 14:10 on a Monday it says “%s”', async (headline, ...changes) => {
  expect(headlineText(outlookAt(await forecastWith(changes)))).toBe(headline);
});

test('it moves on with the clock', async () => {
  const forecast = await forecastWith([[17, 19, wet(63)]]);
  expect(headlineText(outlookAt(forecast, on19th('17:20')))).toBe('Rain until 19:00.');
  expect(headlineText(outlookAt(forecast, on19th('19:05')))).toBe('No rain for the next 7 days.');
});

test('rain that is due within this hour is named, though it is dry this minute', async () => {
  const forecast = await forecastWith([[15, 15, wet(82, 14)]]);
  forecast.current.code = 2;
  expect(headlineText(outlookAt(forecast))).toBe('Rain possible until 15:00.');
});

test.each([
  ['en', 'C', 'Rain tomorrow from 06:00 to 11:00, 4 mm. 12° colder tomorrow.'],
  ['en', 'F', 'Rain tomorrow from 06:00 to 11:00, 0.16 in. 22° colder tomorrow.'],
  ['ru', 'C', 'Завтра дождь с 06:00 до 11:00, 4 мм. Завтра днём на 12° холоднее.'],
  ['uz', 'C', 'Ertaga 06:00 dan 11:00 gacha yomgʻir yogʻadi, 4 mm. Ertaga havo 12° ga soviydi.'],
])('the night before a wet, cold day, in %s and °%s', async (language, unit, headline) => {
  const forecast = await forecastWith(
    [
      [24, 47, degrees(8)],
      [31, 35, wet(61, 0.8)],
    ],
    on19th('22:40'),
  );
  expect(headlineText(outlookAt(forecast), language, unit)).toBe(headline);
});

test.each([
  ['03', 'Frost tonight, down to −3°.'],
  ['01', 'No rain for the next 7 days.'],
])('a night of −3° in month %s gives “%s”', async (month, headline) => {
  const forecast = await forecastWith(
    [[27, 29, degrees(-3)]],
    inTashkent(`2027-${month}-17T14:10`),
  );
  expect(headlineText(outlookAt(forecast))).toBe(headline);
});

test.each([
  ['Dust until 19:00.', '20×12, 400×7, 20×29', (pm10) => ({ pm25: 9, pm10, dust: pm10 }), 'dust'],
  ['Unhealthy air from 21:00.', '9×21, 70×3', (pm25) => ({ pm25, pm10: 80 }), 'clear'],
  ['Very strong sun until 16:00.', '0×11, 7.5×5, 0×32', (uv) => ({ aqi: 20, uv }), 'clear'],
])('from the air it says “%s”', async (headline, series, hourOf, condition) => {
  const air = airMoment(values(series).map(hourOf), 0, '2026-10-19T00:00');
  const outlook = outlookAt(await forecastWith([]), undefined, air);
  expect(headlineText(outlook)).toBe(headline);
  expect(conditionOf(outlook.now.code).name).toBe(condition);
});

test('the headline, the days and the hours agree, and missing data is never dry or calm', async () => {
  const row = fc.record({
    weather_code: fc.constantFrom(null, 4, 0, 3, 45, 51, 63, 67, 73, 95),
    precipitation: fc.constantFrom(null, 0, 0.2, 3),
    precipitation_probability: fc.constantFrom(null, 5, 90),
    wind_gusts_10m: fc.constantFrom(null, 20, 20, 70),
  });
  const change = fc
    .tuple(fc.nat(90), fc.nat(30), row)
    .map(([first, length, given]) => [first, first + length, given]);

  await fc.assert(
    fc.asyncProperty(
      fc.array(change, { maxLength: 5 }),
      fc.nat(30),
      async (changes, hoursLater) => {
        const outlook = outlookAt(await forecastWith(changes), on19th('14:10') + hoursLater * HOUR);
        const { hours, days, now } = outlook;
        const between = (from, to) => hours.filter(({ time }) => time >= from && time < to);
        const statements = headlineOf(outlook);
        const rain = statements.find(({ kind }) => /rain|snow|sleet|thunder/.test(kind));

        for (const { kind, until = now.time + 7 * DAY, time, value } of statements) {
          if (kind === 'dry')
            expect(between(0, until).filter(({ code }) => isWet(code) !== false)).toEqual([]);
          if (kind === 'gusts') expect(between(time, time + HOUR)[0].gustKmh).toBe(value);
        }
        if (rain) {
          const covered = between(rain.span.from, rain.span.to + HOUR).map(({ code }) =>
            isWet(code),
          );
          expect({ first: covered[0], last: covered.at(-2), after: covered.at(-1) }).toEqual({
            first: true,
            last: true,
            after: rain.span.isOpenEnded ? null : false,
          });
        } else if (statements.length < 2) {
          expect(
            hours
              .slice(0, 24)
              .filter(({ code }) => isWet(code) && !(code === 67 && statements[0].kind === 'ice')),
          ).toEqual([]);
        }
        for (const day of days.slice(0, 5)) {
          const known = (field) =>
            day.hours.map((hour) => hour[field]).filter((one) => one !== null);
          if (isWet(day.code) && known('code').some((code) => code !== 4))
            expect(known('code')).toContain(day.code);
          if (day.hours.some(({ code, rainMm }) => isWet(code) && rainMm >= 1))
            expect(isWet(day.code)).toBe(true);
          if (known('gustKmh').length === 0) expect(day.gustKmh).toBeNull();
          if (known('rainMm').length === 0) expect(day.amount).toBeNull();
        }
        for (const language of LANGUAGES)
          expect(headlineText(outlook, language)).not.toMatch(/headline|{{|undefined|NaN|—/);
      },
    ),
  );
});
