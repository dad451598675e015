import {
  hashKey,
  type DehydratedState,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
  type Persister,
} from '@tanstack/react-query-persist-client';

import { readRow, removeRows, rowNames, writeRow } from '../storage/rows';

import { declarationOf } from './savedQueries';

// One row per query: a damaged row costs only itself, and none nears Android's size limit.
const PREFIX = 'sabo/cache/';

type DehydratedQuery = DehydratedState['queries'][number];

/** The answers that are on disk, or on their way there. */
const written = new WeakSet<object>();

// Fetched data can be fetched again, so a storage failure must not reach the screen.
const ignore = (): undefined => undefined;

// `removeClient` is how the library drops everything after a failed restore.
const IDLE: Persister = { restoreClient: ignore, persistClient: ignore, removeClient: ignore };

export function rowNameOf(queryKey: QueryKey): string {
  return PREFIX + queryKey.join('/');
}

export function queryKeysOf(names: readonly string[]): string[][] {
  return names
    .filter((name) => name.startsWith(PREFIX))
    .map((name) => name.slice(PREFIX.length).split('/'));
}

async function readQuery(queryKey: QueryKey): Promise<DehydratedQuery[]> {
  const format = declarationOf(queryKey)?.format;
  const data = format && (await readRow(rowNameOf(queryKey), format).catch(ignore));
  if (!data) return [];
  written.add(data);
  const state: DehydratedQuery['state'] = {
    data,
    // As old as can be: whatever the clock once said, any fetched answer wins over a saved one.
    dataUpdatedAt: 1,
    dataUpdateCount: 0,
    status: 'success',
    fetchStatus: 'idle',
    isInvalidated: false,
    error: null,
    errorUpdatedAt: 0,
    errorUpdateCount: 0,
    fetchFailureCount: 0,
    fetchFailureReason: null,
    fetchMeta: null,
  };
  return [{ queryKey, queryHash: hashKey(queryKey), dehydratedAt: 1, state }];
}

/** Reads the rows of those of these queries that have no data yet. */
export function restoreQueries(queryClient: QueryClient, queryKeys: QueryKey[]): Promise<void> {
  async function restoreClient(): Promise<PersistedClient> {
    const empty = queryKeys.filter((queryKey) => !queryClient.getQueryData(queryKey));
    const queries = (await Promise.all(empty.map(readQuery))).flat();
    return { timestamp: Date.now(), buster: '', clientState: { queries, mutations: [] } };
  }
  return persistQueryClientRestore({
    queryClient,
    persister: { ...IDLE, restoreClient },
    maxAge: Infinity,
  });
}

/** Writes each new answer to its row, until the returned function is called. It never deletes. */
export function keepSaving(queryClient: QueryClient, onSaved: () => void): () => void {
  function writeQuery({ queryKey, state: { data } }: DehydratedQuery): void {
    const format = declarationOf(queryKey)?.format;
    if (!format || !data || written.has(data)) return;
    written.add(data);
    // After a failure, the cache's next change tries again.
    writeRow<unknown>(rowNameOf(queryKey), format, data).then(onSaved, () => written.delete(data));
  }
  return persistQueryClientSubscribe({
    queryClient,
    persister: {
      ...IDLE,
      persistClient: ({ clientState }) => clientState.queries.forEach(writeQuery),
    },
    // The default leaves out a query whose last refresh failed.
    dehydrateOptions: { shouldDehydrateQuery: ({ state }) => state.data !== undefined },
  });
}

export async function clearCachedData(queryClient: QueryClient): Promise<void> {
  await removeRows(queryKeysOf(await rowNames()).map(rowNameOf));
  // Not awaited: it also waits for open screens to load again.
  void queryClient.resetQueries({
    predicate: ({ queryKey }) => declarationOf(queryKey) !== undefined,
  });
}
