import type { Words } from '@/lib/hooks/useWords';
import type { Measure } from '@/lib/numbers';
import { conditionOf, isRainWorthShowing } from '@/lib/weather/conditions';
import type { DayExtremes } from '@/lib/weather/types';

export function conditionName({ t }: Words, code: Measure): string {
  return t(`conditions.${conditionOf(code).name}`);
}

export function highAndLow({ t, format }: Words, { max, min }: DayExtremes): string[] {
  return [
    `${t('weather.high')} ${format.temperature(max)}`,
    `${t('weather.low')} ${format.temperature(min)}`,
  ];
}

export function chanceOfRain({ t, format }: Words, rainChance: Measure): string | false {
  return (
    isRainWorthShowing(rainChance) && `${t('weather.precipitation')} ${format.percent(rainChance)}`
  );
}
