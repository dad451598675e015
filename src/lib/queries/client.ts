import { focusManager, onlineManager, QueryCache, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { Sources } from '../sources/types';

import { declarationOf } from './savedQueries';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onSuccess: (_, { queryKey }) => {
        // An answer proves a connection, whatever the system says.
        if (declarationOf(queryKey)) onlineManager.setOnline(true);
      },
    }),
    defaultOptions: {
      queries: {
        // Age never deletes anything.
        gcTime: Infinity,
        // Offline, a request must fail and show the badge, not pause with its spinner on.
        networkMode: 'always',
        // The badge must show at the first failure. The schedule decides when to try again.
        retry: false,
        structuralSharing: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Tells React Query of returns to the app and of the connection, until the result is called. */
export function watchDevice(sources: Sources): () => void {
  const appState = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  const stopWatching = sources.watchConnection((isOnline) => onlineManager.setOnline(isOnline));
  return () => {
    appState.remove();
    stopWatching();
  };
}
