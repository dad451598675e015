import type { Locale } from '@/lib/hooks/useLocale';
import type { Measure } from '@/lib/numbers';
import { conditionOf, isRainWorthShowing } from '@/lib/weather/conditions';
import type { DayExtremes } from '@/lib/weather/types';

export function conditionName({ t }: Locale, code: Measure): string {
  return t(`conditions.${conditionOf(code).name}`);
}

export function highAndLow({ t, format }: Locale, { max, min }: DayExtremes): string[] {
  return [
    `${t('weather.high')} ${format.temperature(max)}`,
    `${t('weather.low')} ${format.temperature(min)}`,
  ];
}

export function chanceOfRain({ t, format }: Locale, rainChance: Measure): string | false {
  return (
    isRainWorthShowing(rainChance) && `${t('weather.precipitation')} ${format.percent(rainChance)}`
  );
}
