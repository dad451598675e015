import { useQueryClient } from '@tanstack/react-query';

import { FIX_KEY, RATES_KEY } from '../queries/keys';

import type { SavedQuery } from './useSavedQuery';

/** A pull on Weather or Air: it renews all on screen, but waits only for the screen's own query. */
export function usePlaceRefresh({ refresh }: SavedQuery<unknown>): () => Promise<unknown> {
  const queryClient = useQueryClient();

  return () => {
    const own = refresh();
    const others = [
      { queryKey: FIX_KEY },
      { queryKey: ['air'] },
      { queryKey: ['lastYear'], stale: true },
      { queryKey: RATES_KEY, stale: true },
    ];
    for (const filters of others) {
      void queryClient.refetchQueries({ ...filters, type: 'active' }, { cancelRefetch: false });
    }
    return own;
  };
}
