import { TASHKENT, type Zone } from '../zone';

import type { Place } from './types';

const UZBEK_ZONES = [TASHKENT.name, 'Asia/Samarkand'];

/** A fix far from any town has no country, so its forecast's zone decides. */
export function isAbroad({ countryCode }: Place, zone?: Zone): boolean {
  return countryCode ? countryCode !== 'UZ' : !UZBEK_ZONES.includes(zone?.name ?? '');
}
