import { useEffect, useMemo } from 'react';

import type { Filter } from '../search/filter';

const ITEMS_PER_SLICE = 40;

/** Filters a list. Its names are folded ahead, in slices, so that the first letter need not wait. */
export function useMatches<T>(filter: Filter<T>, items: readonly T[], query: string): T[] | null {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function prepareFrom(start: number): void {
      timer = setTimeout(() => {
        filter.prepare(items.slice(start, start + ITEMS_PER_SLICE));
        if (start + ITEMS_PER_SLICE < items.length) prepareFrom(start + ITEMS_PER_SLICE);
      }, 20);
    }
    prepareFrom(0);
    return () => clearTimeout(timer);
  }, [filter, items]);

  return useMemo(() => filter.matches(items, query), [filter, items, query]);
}
