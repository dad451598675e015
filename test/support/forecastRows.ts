import { nearestHour } from '@/lib/air/moment';
import { sentenceOf } from '@/lib/i18n/headline';
import { localeOf } from '@/lib/i18n/locale';
import { fetchForecast } from '@/lib/sources/forecast';
import { headlineOf } from '@/lib/weather/headline';
import { momentAt } from '@/lib/weather/moment';
import { outlookOf } from '@/lib/weather/outlook';

import { provide } from './provider';
import { inTashkent, town } from './storedRows';

const CLEAR_AND_CALM = {
  temperature_2m: 20,
  weather_code: 0,
  wind_gusts_10m: 5,
  precipitation_probability: 0,
  precipitation: 0,
  snowfall: 0,
};

export const on19th = (time) => inTashkent(`2026-10-19T${time}`);

export const wet = (code, mm = 2, chance = 90) => ({
  weather_code: code,
  precipitation: mm,
  precipitation_probability: chance,
});

/**
 * Puts a clear, calm 20 °C through the live adapter, but for `changes`: each gives the provider's
 * first and last row, in hours from midnight, and their values.
 */
export function forecastWith(changes, fetchedAt = on19th('14:10')) {
  jest.useFakeTimers({ now: fetchedAt });
  provide((answer) => {
    const { hourly, daily, current } = answer;
    for (const [first, last, values] of [[0, 335, CLEAR_AND_CALM], ...changes]) {
      for (const [name, value] of Object.entries(values)) hourly[name].fill(value, first, last + 1);
    }
    const temperatures = daily.time.map((_, day) =>
      hourly.temperature_2m.slice(24 * day, 24 * day + 24),
    );
    daily.temperature_2m_max = temperatures.map((day) => Math.max(...day));
    daily.temperature_2m_min = temperatures.map((day) => Math.min(...day));
    const next = hourly.time.findIndex((time) => time > current.time);
    current.weather_code = hourly.weather_code[next];
    current.temperature_2m = hourly.temperature_2m[next - 1];
    return answer;
  });
  return fetchForecast(town('Samarkand'));
}

export function outlookAt(forecast, now = forecast.fetchedAt, air = undefined) {
  return outlookOf(
    forecast,
    momentAt(forecast, now),
    air && { ...air, hour: nearestHour(air, now) },
  );
}

export const headlineText = (outlook, language = 'en', unit = 'C') =>
  headlineOf(outlook)
    .map((statement) => sentenceOf(localeOf({ language, unit }), statement, outlook))
    .join(' ')
    .replaceAll('\u00a0', ' ');
