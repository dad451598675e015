// Writes the sample data as the providers would send it, to feed the live adapters.
import { isWet, OVERCAST } from '@/lib/weather/conditions';

import { sampleAir } from '../../dev/samples/air';
import { sampleRates } from '../../dev/samples/rates';
import { sampleForecast, sampleLastYear } from '../../dev/samples/weather';
import { sampleSearch, sampleZone } from '../../dev/samples/world';

const seconds = (time) => (time === null ? null : time / 1000);
const zoneFields = (zone) => ({ timezone: zone.name, utc_offset_seconds: seconds(zone.offset) });
const columns = (rows) =>
  Object.fromEntries(Object.keys(rows[0]).map((name) => [name, rows.map((row) => row[name])]));

const weatherFields = (weather) => ({
  temperature_2m: weather.temp,
  apparent_temperature: weather.feelsLike,
  relative_humidity_2m: weather.humidity,
  wind_speed_10m: weather.windKmh,
  wind_direction_10m: weather.windFrom,
  weather_code: weather.code,
  is_day: Number(weather.isDay),
});

const extremeFields = (day, zone) => ({
  time: seconds(Date.parse(day.date) - zone.offset),
  temperature_2m_max: day.max,
  temperature_2m_min: day.min,
});

/** The provider tells of an hour's rain and gusts in the row after it. */
const hourBeforeFields = (before, { code }) => ({
  weather_code: [before.code, code].some(isWet) ? Math.max(before.code, OVERCAST) : code,
  precipitation_probability: before.rainChance,
  precipitation: before.rainMm,
  snowfall: before.snowCm,
  wind_gusts_10m: before.gustKmh,
});

const forecastAnswer = ({ fetchedAt, zone, elevation, current, hours, days }) => ({
  ...zoneFields(zone),
  elevation,
  current: {
    time: Math.floor(seconds(fetchedAt) / 900) * 900,
    interval: 900,
    ...weatherFields(current),
  },
  hourly: columns(
    hours.map((hour, row) => ({
      time: seconds(hour.time),
      ...weatherFields(hour),
      ...hourBeforeFields(hours[row - 1] ?? hour, hour),
    })),
  ),
  daily: columns(
    days.map((day) => ({
      ...extremeFields(day, zone),
      weather_code: day.code,
      sunrise: seconds(day.sunrise),
      sunset: seconds(day.sunset),
    })),
  ),
});

const lastYearAnswer = (day, zone) => ({
  ...zoneFields(zone),
  daily: columns([extremeFields(day, zone)]),
});

const AIR_NAMES = {
  pm25: 'pm2_5',
  pm10: 'pm10',
  dust: 'dust',
  co: 'carbon_monoxide',
  no2: 'nitrogen_dioxide',
  so2: 'sulphur_dioxide',
  o3: 'ozone',
};

const renamed = (values, prefix) =>
  Object.fromEntries(
    Object.entries(values).map(([name, value]) => [prefix + AIR_NAMES[name], value]),
  );

const airAnswer = ({ zone, hours }) => ({
  ...zoneFields(zone),
  hourly: columns(
    hours.map((hour) => ({
      time: seconds(hour.time),
      us_aqi: hour.aqi,
      uv_index: hour.uv,
      ...renamed(hour.concentration, ''),
      ...renamed(hour.subIndex, 'us_aqi_'),
    })),
  ),
});

const searchAnswer = (places) => ({
  generationtime_ms: 0.5,
  ...(places.length > 0 && {
    results: places.map((place) => ({
      name: place.name,
      latitude: place.lat,
      longitude: place.lon,
      admin1: place.region,
      country: place.country,
      country_code: place.countryCode,
      timezone: place.timezone,
    })),
  }),
});

const ratesAnswer = ({ rateDate, rows }) =>
  rows.map((row) => ({
    Ccy: row.code,
    CcyNm_UZ: row.nameUz.replaceAll('ʻ', '‘'),
    CcyNm_RU: row.nameRu,
    CcyNm_EN: row.nameEn,
    Nominal: String(row.nominal),
    Rate: row.rate.toFixed(2),
    Diff: String(row.diff),
    Date: rateDate.split('-').reverse().join('.'),
  }));

const SOURCE_BY_HOST = {
  'api.open-meteo.com': 'forecast',
  'archive-api.open-meteo.com': 'lastYear',
  'air-quality-api.open-meteo.com': 'air',
  'geocoding-api.open-meteo.com': 'search',
  'cbu.uz': 'rates',
};

export const sourceOf = (url) => SOURCE_BY_HOST[url.host];

export function answerTo(url, now) {
  const asked = Object.fromEntries(url.searchParams);
  const position = { lat: Number(asked.latitude), lon: Number(asked.longitude) };
  return {
    forecast: () => forecastAnswer(sampleForecast(position, now)),
    lastYear: () =>
      lastYearAnswer(sampleLastYear(position, asked.start_date, now), sampleZone(position, now)),
    air: () => airAnswer(sampleAir(position, now)),
    search: () => searchAnswer(sampleSearch(asked.name, asked.language)),
    rates: () => ratesAnswer(sampleRates(now)),
  }[sourceOf(url)]();
}
