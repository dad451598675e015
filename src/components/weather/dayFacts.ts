import type { IconName } from '@/components/ui/Icon';
import type { Locale } from '@/lib/i18n/locale';
import type { Measure } from '@/lib/numbers';
import { spellsOf } from '@/lib/spells';
import { isFog, isWet } from '@/lib/weather/conditions';
import type { DaySummary } from '@/lib/weather/day';
import { localTime, localTimeSpan, type Zone } from '@/lib/zone';

import { windName } from './wording';

/** Empty where it does not apply. */
type Fact = (locale: Locale, day: DaySummary, zone: Zone) => string;

function hoursOf(holds: (code: Measure) => boolean | null, day: DaySummary, zone: Zone): string {
  return spellsOf(day.hours, ({ code }) => holds(code))
    .map((spell) => localTimeSpan(spell, zone))
    .join(', ');
}

const rain: Fact = ({ t, format }, day, zone) => {
  const hours = hoursOf(isWet, day, zone);
  if (!hours) return '';
  return day.amount
    ? t('weather.wetHoursAmount', { hours, amount: format.amount(day.amount) })
    : t('weather.wetHours', { hours });
};

const fog: Fact = ({ t }, day, zone) => {
  const hours = hoursOf(isFog, day, zone);
  return hours && t('weather.fogHours', { hours });
};

const wind: Fact = (locale, { windiest, gustKmh }) => {
  if (!windiest) return '';
  const { t, format } = locale;
  const values = {
    wind: windName(locale, windiest.windFrom),
    speed: format.wind(windiest.windKmh),
  };
  return Math.round(gustKmh ?? 0) > Math.round(windiest.windKmh ?? 0)
    ? t('weather.windAndGusts', { ...values, gusts: format.speed(gustKmh) })
    : t('weather.windUpTo', values);
};

const sun: Fact = ({ t }, { sunrise, sunset }, zone) =>
  sunrise && sunset
    ? `${t('weather.sunrise')}\u00a0${localTime(sunrise, zone)} · ${t('weather.sunset')}\u00a0${localTime(sunset, zone)}`
    : '';

const FACTS: [IconName, Fact][] = [
  ['umbrella-outline', rain],
  ['weather-fog', fog],
  ['weather-wind', wind],
  ['sunny-outline', sun],
];

/** The lines that an open day adds to its row. */
export function dayFacts(...about: Parameters<Fact>): { icon: IconName; text: string }[] {
  return FACTS.map(([icon, fact]) => ({ icon, text: fact(...about) })).filter(({ text }) => text);
}
