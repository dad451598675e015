import { useQueryClient } from '@tanstack/react-query';

import { queryKeyOf } from '../queries/savedQueries';
import { refreshDue } from '../queries/schedule';
import { getActivePlace } from '../stores/activePlace';

import { FIX_KEY } from './useLocation';
import type { SavedQuery } from './useSavedQuery';

/** A pull on Weather or Air: it renews all on screen, but waits only for the screen's own query. */
export function usePlaceRefresh({ refresh }: SavedQuery<unknown>): () => Promise<unknown> {
  const queryClient = useQueryClient();

  return () => {
    const own = refresh();
    for (const queryKey of [FIX_KEY, queryKeyOf('air', getActivePlace())]) {
      void queryClient.refetchQueries({ queryKey, type: 'active', fetchStatus: 'idle' });
    }
    refreshDue(queryClient, 'screenOpened');
    return own;
  };
}
