import * as v from 'valibot';

import { DAY, type IsoDate } from '../calendar';
import { currentTime } from '../clock';
import { isPresent } from '../numbers';
import { elevationAt } from '../places/towns';
import type { Coordinates } from '../places/types';
import { Celsius } from '../schemas';
import type { LastYear } from '../weather/types';

import { getJson } from './http';
import { columns, dateOf, placeParams, timeAxis, ZoneFields } from './openMeteo';

const URL = 'https://archive-api.open-meteo.com/v1/archive';

const Answer = v.object({
  ...ZoneFields.entries,
  daily: columns(
    v.object({
      time: timeAxis(DAY),
      temperature_2m_max: v.array(Celsius),
      temperature_2m_min: v.array(Celsius),
    }),
  ),
});

export async function fetchLastYear(
  position: Coordinates,
  date: IsoDate,
  signal?: AbortSignal,
): Promise<LastYear> {
  const params = {
    ...placeParams(position),
    elevation: elevationAt(position),
    start_date: date,
    end_date: date,
    daily: 'temperature_2m_max,temperature_2m_min',
  };
  const answer = v.parse(Answer, await getJson(URL, params, signal));
  const row = answer.daily.time.findIndex((stamp) => dateOf(stamp, answer) === date);
  const max = answer.daily.temperature_2m_max[row];
  const min = answer.daily.temperature_2m_min[row];
  if (!isPresent(max) || !isPresent(min) || max < min) {
    throw new Error(`The archive has nothing for ${date}`);
  }
  return { fetchedAt: currentTime(), date, max, min };
}
