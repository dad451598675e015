import { ratesDueAt, REFRESH_GAP } from '../freshness';
import { RATES_KEY } from '../queries/keys';
import { refreshWhenDue } from '../queries/schedule';
import type { RateSet } from '../rates/types';

import { useSavedQuery, type SavedQuery } from './useSavedQuery';
import { useSources } from './useSources';

export function useRates(): SavedQuery<RateSet> {
  const sources = useSources();
  return useSavedQuery<RateSet>({
    ...refreshWhenDue<RateSet>(ratesDueAt, REFRESH_GAP),
    queryKey: RATES_KEY,
    queryFn: () => sources.rates(),
  });
}
