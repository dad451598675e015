import { ratesDueAt, REFRESH_GAP } from '../freshness';
import { RATES_KEY } from '../queries/keys';
import { refreshWhenDue } from '../queries/schedule';
import type { RateSet } from '../rates/types';

import { useFeed, type Feed } from './useFeed';
import { useSources } from './useSources';

export function useRates(): Feed<RateSet> {
  const sources = useSources();
  return useFeed<RateSet>({
    ...refreshWhenDue<RateSet>(ratesDueAt, REFRESH_GAP),
    queryKey: RATES_KEY,
    queryFn: () => sources.rates(),
  });
}
