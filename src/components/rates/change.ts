import type { ColorName } from '@/constants/theme';
import type { Locale } from '@/lib/i18n/locale';
import { directionOf, type Direction } from '@/lib/rates/list';
import type { Rate } from '@/lib/rates/types';

export const CHANGE_COLORS: Record<Direction, ColorName> = {
  rose: 'up',
  fell: 'down',
  unchanged: 'muted',
  unknown: 'muted',
};

export function spokenChange({ t, format }: Locale, rate: Rate): string {
  return t(`rates.${directionOf(rate)}`, {
    amount: format.money(rate.diff && Math.abs(rate.diff)),
  });
}
