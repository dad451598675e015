import { savedQueryOptions } from '../queries/options';
import type { RateSet } from '../rates/types';

import { useSavedQuery, type SavedQuery } from './useSavedQuery';
import { useSources } from './useSources';

export function useRates(): SavedQuery<RateSet> {
  const sources = useSources();
  return useSavedQuery(savedQueryOptions('rates', () => sources.rates()));
}
