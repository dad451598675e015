import { useQueryClient } from '@tanstack/react-query';

import { FIX_KEY, RATES_KEY } from '../queries/keys';

import type { Feed } from './useFeed';

/** A pull on Weather or Air: it renews all on screen, but waits only for the screen's own feed. */
export function usePlaceRefresh({ refresh }: Feed<unknown>): () => Promise<unknown> {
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
