import type { IconName } from '@/components/ui/Icon';
import type { ColorName } from '@/constants/theme';
import { compassPoint } from '@/lib/compass';
import type { Locale } from '@/lib/i18n/locale';
import type { Measure } from '@/lib/numbers';
import { conditionOf } from '@/lib/weather/conditions';
import { isFrost, isHeat, showsChance } from '@/lib/weather/thresholds';
import type { DayExtremes, WeatherHour } from '@/lib/weather/types';

export function conditionName({ t }: Locale, code: Measure): string {
  return t(`conditions.${conditionOf(code).name}`);
}

export function highAndLow({ t, format }: Locale, { max, min }: DayExtremes): string[] {
  return [
    `${t('weather.high')} ${format.temperature(max)}`,
    `${t('weather.low')} ${format.temperature(min)}`,
  ];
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
