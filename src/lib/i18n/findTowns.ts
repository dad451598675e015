import { LANGUAGES } from '../language';
import { MOUNTAIN_PLACES } from '../places/mountains';
import { TOWNS } from '../places/towns';
import type { BundledTown } from '../places/types';
import { createFilter } from '../search/filter';

import { regionName } from './placeNames';

const filter = createFilter<BundledTown>((town) => ({
  names: [town.nameUz, town.nameRu, town.nameEn, ...(town.aliases ?? [])],
  hints: LANGUAGES.map((language) => regionName(language, town.regionCode)),
}));

/** By name or region, in any language. Null for a blank query. */
export function findTowns(query: string): BundledTown[] | null {
  return filter([...TOWNS, ...MOUNTAIN_PLACES], query);
}
