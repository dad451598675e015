import * as v from 'valibot';

import { hoursAround, nearestHour } from '../air/moment';
import type { AirHour, AirSeries } from '../air/types';
import { HOUR } from '../calendar';
import { currentTime } from '../clock';
import { isMostlyPresent, type Measure } from '../numbers';
import type { Coordinates } from '../places/types';
import { AirIndex, Concentration, UvIndex } from '../schemas';

import { getJson } from './http';
import { columns, placeParams, series, timeAxis, ZoneFields, zoneOf } from './openMeteo';

const URL = 'https://air-quality-api.open-meteo.com/v1/air-quality';

const INDICES = [
  'us_aqi',
  'us_aqi_pm2_5',
  'us_aqi_pm10',
  'us_aqi_nitrogen_dioxide',
  'us_aqi_ozone',
  'us_aqi_sulphur_dioxide',
  'us_aqi_carbon_monoxide',
] as const;

const CONCENTRATIONS = [
  'pm2_5',
  'pm10',
  'carbon_monoxide',
  'nitrogen_dioxide',
  'sulphur_dioxide',
  'ozone',
  'dust',
] as const;

const VARIABLES = [...INDICES, ...CONCENTRATIONS, 'uv_index'] as const;

const Hourly = columns(
  v.object({
    time: timeAxis(HOUR),
    ...v.entriesFromList(INDICES, series(AirIndex)),
    ...v.entriesFromList(CONCENTRATIONS, series(Concentration)),
    uv_index: series(UvIndex),
  }),
);

const Answer = v.object({ ...ZoneFields.entries, hourly: Hourly });

function hoursOf(hourly: v.InferOutput<typeof Hourly>): AirHour[] {
  return hourly.time.map((time, row) => {
    const value = (name: (typeof VARIABLES)[number]): Measure => hourly[name]?.[row] ?? null;
    return {
      time,
      aqi: value('us_aqi'),
      uv: value('uv_index'),
      concentration: {
        pm25: value('pm2_5'),
        pm10: value('pm10'),
        dust: value('dust'),
        co: value('carbon_monoxide'),
        no2: value('nitrogen_dioxide'),
        so2: value('sulphur_dioxide'),
        o3: value('ozone'),
      },
      subIndex: {
        pm25: value('us_aqi_pm2_5'),
        pm10: value('us_aqi_pm10'),
        o3: value('us_aqi_ozone'),
        no2: value('us_aqi_nitrogen_dioxide'),
        so2: value('us_aqi_sulphur_dioxide'),
        co: value('us_aqi_carbon_monoxide'),
      },
    };
  });
}

export async function fetchAir(position: Coordinates, signal?: AbortSignal): Promise<AirSeries> {
  // Yesterday's hours feed the 24-hour means.
  const params = {
    ...placeParams(position),
    hourly: VARIABLES.join(),
    past_days: 1,
    forecast_days: 5,
  };
  const answer = v.parse(Answer, await getJson(URL, params, signal));
  const fetchedAt = currentTime();
  const hours = hoursOf(answer.hourly);
  const air = { fetchedAt, zone: zoneOf(answer, fetchedAt, answer.hourly.time), hours };
  const hour = nearestHour(air, fetchedAt);
  if (!hour) throw new Error('The hours with values do not cover the present');
  const comingDay = hoursAround({ ...air, hour }, 0, 23);
  if (
    !isMostlyPresent(
      comingDay.map(({ aqi, concentration }) => aqi ?? concentration.pm25 ?? concentration.pm10),
    )
  ) {
    throw new Error('Most of the next 24 hours have neither an AQI nor particles');
  }
  return air;
}
