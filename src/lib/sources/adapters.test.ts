import { outlookAt } from '../../../test/support/forecastRows';
import { provide } from '../../../test/support/provider';
import { AFTERNOON, town } from '../../../test/support/storedRows';
import { HOUR } from '../calendar';
import { lastStoredHour } from '../weather/moment';
import { localTime } from '../zone';

import { fetchAir } from './air';
import { fetchForecast } from './forecast';
import { fetchLastYear } from './lastYear';
import { searchPlaces } from './placeSearch';
import { fetchRates } from './rates';

const SAMARKAND = town('Samarkand');

/** Answers as usual, but for what `change` does to the answer. */
const provideWith = (change) => provide((answer) => (change(answer), answer));

beforeEach(() => jest.useFakeTimers({ now: AFTERNOON }));

describe('the forecast', () => {
  test('is asked for at two decimals', async () => {
    const asked = provide();
    await fetchForecast({ lat: 41.311081, lon: 69.279737 });
    expect(Object.fromEntries(asked[0].searchParams)).toMatchObject({
      latitude: '41.31',
      longitude: '69.28',
      forecast_days: '14',
      timezone: 'auto',
      timeformat: 'unixtime',
    });
  });

  test('repeats and skips no date when the clocks go back', async () => {
    jest.setSystemTime(Date.parse('2026-10-20T11:00Z'));
    provide();
    const dates = (await fetchForecast({ lat: 38.72, lon: -9.13 })).days.map(({ date }) => date);
    expect([new Set(dates).size, dates[0], dates[13]]).toEqual([14, '2026-10-20', '2026-11-02']);
  });

  test('keeps whole local hours in a +5:45 zone, and may start with yesterday', async () => {
    provideWith((answer) => {
      Object.assign(answer, { timezone: 'Asia/Kathmandu', utc_offset_seconds: 20_700 });
      for (const block of [answer.hourly, answer.daily])
        block.time = block.time.map((time) => time - 2700 - 86_400);
    });
    const forecast = await fetchForecast(SAMARKAND);
    expect(localTime(outlookAt(forecast).now.time, forecast.zone)).toBe('14:00');
    expect(outlookAt(forecast).days[0].date).toBe(forecast.days[1].date);
  });

  test('leaves a null tail and an absent series missing', async () => {
    provideWith(({ hourly, daily }) => {
      hourly.temperature_2m.fill(null, -3);
      daily.temperature_2m_max.fill(null, -1);
      delete hourly.wind_speed_10m;
    });
    const forecast = await fetchForecast(SAMARKAND);
    expect(forecast.hours.at(-1)).toMatchObject({ temp: null, windKmh: null, isDay: false });
    expect(forecast.days.at(-1)).toMatchObject({ max: null, min: expect.any(Number) });
    expect(lastStoredHour(forecast)).toBe(forecast.hours.at(-4));
  });

  test('is stamped with its own time when the phone’s is wrong', async () => {
    provideWith(({ current }) => (current.time -= 6 * 3600));
    expect(await fetchForecast(SAMARKAND)).toMatchObject({
      fetchedAt: AFTERNOON - 6 * HOUR,
      clockError: 6 * HOUR,
    });
  });

  test.each([
    ['Most temperatures are missing', ({ hourly }) => hourly.temperature_2m.fill(null)],
    ['Most temperatures are missing', ({ daily }) => daily.temperature_2m_max.fill(null)],
    ['Most temperatures are missing', ({ hourly }) => hourly.temperature_2m.fill(null, 0, 48)],
    ['The hours do not cover the present', ({ current }) => (current.time += 20 * 86_400)],
  ])('fails when it is useless: %s', async (reason, change) => {
    provideWith(change);
    await expect(fetchForecast(SAMARKAND)).rejects.toThrow(reason);
  });

  test('has no high or low for a day whose high is below its low', async () => {
    provideWith(({ daily }) => (daily.temperature_2m_min[2] = 60));
    expect((await fetchForecast(SAMARKAND)).days[2]).toMatchObject({ max: null, min: null });
  });

  test('is asked for at a pass’s own height, as is its last year', async () => {
    const asked = provide();
    await fetchForecast(town('Kamchik Pass'));
    await fetchLastYear(town('Kamchik Pass'), '2025-10-14');
    await fetchForecast(town('Charvak'));
    expect(asked.map((url) => url.searchParams.get('elevation'))).toEqual(['2268', '2268', null]);
  });

  test('has no sunrise in a polar day or night', async () => {
    provideWith(({ daily }) => {
      daily.sunrise = daily.time;
      daily.sunset = daily.time.map((midnight, day) => midnight + (day % 2) * 86_400);
    });
    const { days } = await fetchForecast(SAMARKAND);
    expect(days.slice(0, 2).flatMap((day) => [day.sunrise, day.sunset])).toEqual([
      null,
      null,
      null,
      null,
    ]);
  });

  test('puts a chance of rain on the hour that it covers', async () => {
    provideWith(({ hourly }) => (hourly.precipitation_probability[16] = 80));
    expect((await fetchForecast(SAMARKAND)).hours[15].rainChance).toBe(80);
  });
});

test.each([
  ['a null', ({ daily }) => (daily.temperature_2m_min = [null])],
  ['a high below the low', ({ daily }) => (daily.temperature_2m_min = [60])],
  ['another day', ({ daily }) => (daily.time[0] += 86_400)],
])('last year fails on %s', async (_, change) => {
  provideWith(change);
  await expect(fetchLastYear(SAMARKAND, '2025-10-14')).rejects.toThrow('nothing for 2025-10-14');
});

test('negative or absent air values are missing, and the others stay', async () => {
  provideWith(({ hourly }) => {
    hourly.pm10[0] = -1;
    hourly.us_aqi[0] = 649;
    delete hourly.us_aqi_ozone;
  });
  expect((await fetchAir(SAMARKAND)).hours[0]).toMatchObject({
    aqi: 649,
    concentration: { pm10: null, pm25: expect.any(Number) },
    subIndex: { o3: null },
  });
});

test('impossible air values are missing', async () => {
  provideWith(({ hourly }) => {
    hourly.uv_index[0] = 9999;
    hourly.us_aqi[0] = 999_999;
  });
  expect((await fetchAir(SAMARKAND)).hours[0]).toMatchObject({ aqi: null, uv: null });
});

test.each([
  ['only nulls', (values, name) => (name === 'time' ? values : values.fill(null))],
  [
    'last month’s hours',
    (values, name) => (name === 'time' ? values.map((time) => time - 30 * 86_400) : values),
  ],
])('an air answer with %s fails', async (_, change) => {
  provideWith(({ hourly }) =>
    Object.keys(hourly).forEach((name) => (hourly[name] = change(hourly[name], name))),
  );
  await expect(fetchAir(SAMARKAND)).rejects.toThrow(/hours/);
});

test.each([
  [429, '120', 120_000],
  [503, new Date(AFTERNOON + 60_000).toUTCString(), 60_000],
  [429, undefined, 0],
])('status %d with Retry-After %s asks for a wait of %d ms', async (status, header, retryAfter) => {
  provide(() => status, { 'retry-after': header });
  await expect(fetchRates()).rejects.toMatchObject({ retryAfter });
});

describe('place search', () => {
  test('sends the query as text, in the chosen language', async () => {
    const asked = provide();
    await searchPlaces('a&count=99#[б]+', 'ru');
    expect(Object.fromEntries(asked[0].searchParams)).toEqual({
      name: 'a&count=99#[б]+',
      count: '10',
      language: 'ru',
      format: 'json',
    });
  });

  test('reads an answer with no results as no match', async () => {
    provide(() => ({ generationtime_ms: 0.4 }));
    expect(await searchPlaces('zzz', 'en')).toEqual([]);
  });

  test('keeps the district, and puts a name on one line', async () => {
    provide(() => ({ results: [{ name: 'New\n\tTown ', latitude: 1, admin2: 'North' }] }));
    expect(await searchPlaces('New', 'en')).toMatchObject([
      { name: 'New Town', district: 'North' },
    ]);
  });

  test('keeps a result with no country, zone or longitude', async () => {
    provide(() => ({ results: [{ name: 'Greenwich', latitude: 51.48 }, { name: 'Nowhere' }] }));
    expect(await searchPlaces('Green', 'en')).toMatchObject([
      { name: 'Greenwich', lat: 51.48, lon: 0 },
    ]);
  });
});

describe('the bank’s list', () => {
  const rupiah = {
    Ccy: 'IDR',
    CcyNm_UZ: 'Qo‘shni\u00a0rupiya',
    CcyNm_RU: 'Рупия',
    CcyNm_EN: 'Rupiah',
    Nominal: '10',
    Rate: '7.31',
    Diff: '-0.03',
    Date: '05.08.2022',
  };

  test('is read day first, with the rate undivided and Uzbek apostrophes', async () => {
    provide(() => [rupiah]);
    expect(await fetchRates()).toMatchObject({
      rateDate: '2022-08-05',
      rows: [{ code: 'IDR', nameUz: 'Qoʻshni rupiya', nominal: 10, rate: 7.31, diff: -0.03 }],
    });
  });

  test('fails when all rates but one are blank', async () => {
    provideWith((rows) => rows.slice(1).forEach((row) => (row.Rate = '')));
    await expect(fetchRates()).rejects.toThrow('Most rows');
  });

  test.each(['', '0.00', '0.004', '1e21', '1'.padEnd(22, '0'), 'NaN', null])(
    'loses only the row whose rate is %j',
    async (Rate) => {
      provideWith((rows) => rows.unshift({ ...rupiah, Ccy: 'BGN', Rate }));
      expect((await fetchRates()).rows).toHaveLength(74);
    },
  );

  test('keeps a rate whose change is empty, with the change unknown', async () => {
    provide(() => [{ ...rupiah, Diff: '' }]);
    expect((await fetchRates()).rows).toMatchObject([{ rate: 7.31, diff: null }]);
  });
});
