import { monthOf, type IsoDate } from '../calendar';

import { airLevel, isAbove } from './levels';
import { isGas } from './types';
import type { AirVerdict } from './verdict';

const BY_LEVEL = {
  good: { everyone: 'goOut', sensitive: false },
  moderate: { everyone: 'asUsual', sensitive: 'watchSymptoms' },
  sensitive: { everyone: 'asUsual', sensitive: 'sensitiveGoEasy' },
  unhealthy: { everyone: 'goEasy', sensitive: 'sensitivePutOff' },
  veryUnhealthy: { everyone: 'putOff', sensitive: 'sensitiveStayIn' },
  hazardous: { everyone: 'stayIn', sensitive: 'sensitiveRest' },
} as const;

type Group = 'everyone' | 'sensitive';

/** A sentence's name in the translations. */
export type Advice =
  | Exclude<(typeof BY_LEVEL)[keyof typeof BY_LEVEL][Group], false>
  | 'winterSmog'
  | 'windows'
  | 'mask'
  | 'inhaler'
  | 'ozone';

const SMOG_MONTHS = [11, 12, 1, 2];

/** In these months the model misses most of Uzbekistan's smog days. */
export function isSmogSeason(date: IsoDate): boolean {
  return SMOG_MONTHS.includes(monthOf(date));
}

export function adviceFor(
  { lead: { index }, cause }: AirVerdict,
  mayMissSmog: boolean,
): Record<Group, Advice[]> {
  const level = airLevel(index);
  if (!level) return { everyone: [], sensitive: [] };
  // Windows and masks do little against a gas.
  const isParticles = cause === null || !isGas(cause);
  const given = (...advice: (Advice | false)[]): Advice[] => advice.filter((one) => one !== false);

  return {
    everyone: given(
      mayMissSmog && !isAbove('moderate', index) ? 'winterSmog' : BY_LEVEL[level].everyone,
      isParticles && isAbove('sensitive', index) && 'windows',
      isParticles && isAbove('unhealthy', index) && 'mask',
    ),
    sensitive: given(
      BY_LEVEL[level].sensitive,
      isAbove('moderate', index) && 'inhaler',
      cause === 'o3' && isAbove('good', index) && 'ozone',
    ),
  };
}
