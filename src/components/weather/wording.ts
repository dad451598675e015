import type { IconName } from '@/components/ui/Icon';
import type { ColorName } from '@/constants/theme';
import { compassPoint } from '@/lib/compass';
import type { Locale } from '@/lib/i18n/locale';
import { TRANSLATIONS } from '@/lib/i18n/translations';
import type { Measure } from '@/lib/numbers';
import { conditionOf } from '@/lib/weather/conditions';
import { isFrost, isHeat, isStrongGust, showsChance } from '@/lib/weather/thresholds';
import type { DayExtremes, WeatherHour } from '@/lib/weather/types';

// Every hour and day needs the first two, so they skip `t`, which is far slower than a look-up.
export function conditionName({ language }: Locale, code: Measure): string {
  return TRANSLATIONS[language].conditions[conditionOf(code).name];
}

export function highAndLow({ language, format }: Locale, { max, min }: DayExtremes): string[] {
  const { high, low } = TRANSLATIONS[language].weather;
  return [`${high} ${format.temperature(max)}`, `${low} ${format.temperature(min)}`];
}

/** As `↑21° ↓9°`. A screen reader gets `highAndLow` instead. */
export function highAndLowArrows({ format }: Locale, { max, min }: DayExtremes): string {
  return `↑${format.temperature(max)}\u00a0↓${format.temperature(min)}`;
}

export function chanceOfRain(
  { t, format }: Locale,
  weather: Pick<WeatherHour, 'code' | 'rainChance'>,
): string | false {
  return (
    showsChance(weather) && `${t('weather.precipitation')} ${format.percent(weather.rainChance)}`
  );
}

export function strongGusts({ t, format }: Locale, gustKmh: Measure): string | false {
  return isStrongGust(gustKmh) && t('weather.gusts', { speed: format.wind(gustKmh) });
}

export function windName({ t }: Locale, windFrom: Measure): string {
  return windFrom === null ? t('weather.wind') : t(`winds.${compassPoint(windFrom)}`);
}

export function windIcon(windFrom: Measure): IconName {
  return windFrom === null ? 'weather-wind' : `weather-from-${compassPoint(windFrom)}`;
}

export function temperatureColor(celsius: Measure, otherwise: ColorName = 'text'): ColorName {
  if (isFrost(celsius)) return 'frost';
  return isHeat(celsius) ? 'heat' : otherwise;
}
