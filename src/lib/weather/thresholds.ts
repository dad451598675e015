// Sabo's own thresholds. Each compares the number as it is shown in metric units.
import { roundWhole, type Measure } from '../numbers';

import { isWet } from './conditions';

type Test = (value: Measure) => boolean;

function atLeast(limit: number): Test {
  return (value) => value !== null && roundWhole(value) >= limit;
}

function atMost(limit: number): Test {
  return (value) => value !== null && roundWhole(value) <= limit;
}

export const isStrongGust = atLeast(54);
export const isHeat = atLeast(40);
export const isFrost = atMost(0);
export const isSevereCold = atMost(-15);
export const isUnlikely = atMost(49);

/** A dry hour's lower chance would put a figure on nearly every one. */
export function showsChance({ code, rainChance }: { code: Measure; rainChance: Measure }): boolean {
  return rainChance !== null && (isWet(code) === true || rainChance >= 20);
}
