import { isUnhealthy } from '../air/ahead';
import { indexedHour } from '../air/hourlyIndex';
import type { AirMoment, Pollutant } from '../air/types';
import type { IsoDate } from '../calendar';
import type { Measure } from '../numbers';
import { hoursOn, localDate, type Zone } from '../zone';

import { DUST, DUST_STORM, isWet } from './conditions';
import { summariseDay, type DaySummary } from './day';
import { weatherNow, type WeatherMoment } from './moment';
import { isStrongGust } from './thresholds';
import type { Forecast, WeatherDay, WeatherHour } from './types';

const OUTLOOK_DAYS = 14;

export interface OutlookHour extends WeatherHour {
  airIndex: Measure;
  airCause: Pollutant | null;
  uv: Measure;
}

/** What the Weather tab shows: the weather and the air together, from now on. */
export interface Outlook {
  zone: Zone;
  today: IsoDate;
  now: OutlookHour;
  /** From the present hour on. */
  hours: OutlookHour[];
  days: DaySummary[];
}

/** A dry hour of dust is named so. */
export function withAir(hour: WeatherHour, air: AirMoment | undefined): OutlookHour {
  const { index = null, cause = null } = air ? indexedHour(air) : {};
  const isDusty = cause === 'dust' && isUnhealthy(index) && isWet(hour.code) === false;
  const dust = isStrongGust(hour.gustKmh) ? DUST_STORM : DUST;
  return {
    ...hour,
    code: isDusty ? dust : hour.code,
    airIndex: index,
    airCause: cause,
    uv: air?.hour.uv ?? null,
  };
}

function stretchedTo(temp: Measure, day: WeatherDay): WeatherDay {
  if (temp === null || day.max === null || day.min === null) return day;
  return { ...day, max: Math.max(day.max, temp), min: Math.min(day.min, temp) };
}

export function outlookOf(forecast: Forecast, moment: WeatherMoment, air?: AirMoment): Outlook {
  const { zone } = forecast;
  const now = withAir(weatherNow(moment), air);
  const today = localDate(now.time, zone);
  const airByTime = new Map(air?.hours.map((hour) => [hour.time, { ...air, hour }]));

  const hours = [
    // Rain that is due later in this hour counts, though it is dry this minute.
    isWet(moment.hour.code) && !isWet(now.code) ? { ...now, code: moment.hour.code } : now,
    ...forecast.hours
      .filter(({ time }) => time > now.time)
      .map((hour) => withAir(hour, airByTime.get(hour.time))),
  ];
  // By date, not by position: saved days go by, and even a fresh answer can start with yesterday.
  const days = forecast.days
    .filter(({ date }) => date >= today)
    .slice(0, OUTLOOK_DAYS)
    .map((day) =>
      summariseDay(
        day.date === today ? stretchedTo(now.temp, day) : day,
        hoursOn(day.date, hours, zone),
      ),
    );

  return { zone, today, now, hours, days };
}
