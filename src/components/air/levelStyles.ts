import type { TFunction } from 'i18next';

import { swatches, type Swatch } from '@/constants/theme';
import { airLevel, type AirLevel } from '@/lib/air/levels';
import { uvLevel, type UvLevel } from '@/lib/air/uv';
import type { Measure } from '@/lib/numbers';

export const AIR_SWATCHES: Record<AirLevel, Swatch> = {
  good: swatches.green,
  moderate: swatches.yellow,
  sensitive: swatches.orange,
  unhealthy: swatches.red,
  veryUnhealthy: swatches.purple,
  hazardous: swatches.maroon,
};

const UV_SWATCHES: Record<UvLevel, Swatch> = {
  low: swatches.green,
  moderate: swatches.yellow,
  high: swatches.orange,
  veryHigh: swatches.red,
  extreme: swatches.purple,
};

export function airSwatch(index: Measure): Swatch {
  const level = airLevel(index);
  return level ? AIR_SWATCHES[level] : swatches.grey;
}

export function uvSwatch(uv: Measure): Swatch {
  const level = uvLevel(uv);
  return level ? UV_SWATCHES[level] : swatches.grey;
}

/** Only "Unhealthy for sensitive groups" is long enough to need shorter forms. */
export function airLevelName(t: TFunction, index: Measure, length?: 'Short' | 'Shortest'): string {
  const level = airLevel(index);
  if (level === 'sensitive' && length) return t(`airLevels.sensitive${length}`);
  return level ? t(`airLevels.${level}`) : t('common.noData');
}

export function uvLevelName(t: TFunction, uv: Measure): string {
  const level = uvLevel(uv);
  return level ? t(`uv.levels.${level}`) : t('common.noData');
}
