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

import { CACHE_FORMATS } from './cacheFormats';
import { readRow, removeRows, rowNames, writeRow } from './rows';

const PREFIX = 'sabo/cache/';

type SavedQuery = DehydratedState['queries'][number];

/** Row name → the data that the row holds. A row that was never read is never removed. */
type KnownRows = Map<string, unknown>;

export interface QueryPersister {
  /** Reads the rows of these queries, or with no keys every row not read yet. */
  restore(queryKeys?: QueryKey[]): Promise<void>;
  /** Mirrors the queries to their rows until the returned function is called. */
  keepSaving(): () => void;
}

// Fetched data can be fetched again, so a storage failure must not reach the screen.
const ignore = (): undefined => undefined;

function rowNameOf(queryKey: QueryKey): string {
  return PREFIX + queryKey.join('/');
}

function savedQuery(queryKey: QueryKey, data: unknown): SavedQuery {
  return {
    queryKey,
    queryHash: hashKey(queryKey),
    dehydratedAt: 1,
    state: {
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
    },
  };
}

async function read(known: KnownRows, queryKeys?: QueryKey[]): Promise<PersistedClient> {
  const names = queryKeys?.map(rowNameOf) ?? (await rowNames(PREFIX).catch(() => []));
  const queries: SavedQuery[] = [];
  // One at a time, so that a phone can answer a touch between two rows.
  for (const name of names.filter((unread) => !known.has(unread))) {
    const queryKey = name.slice(PREFIX.length).split('/');
    const format = CACHE_FORMATS.get(queryKey[0]);
    const data = format && (await readRow(name, format).catch(ignore));
    if (!data) continue;
    known.set(name, data);
    queries.push(savedQuery(queryKey, data));
  }
  return { timestamp: Date.now(), buster: '', clientState: { queries, mutations: [] } };
}

function write(known: KnownRows, queries: SavedQuery[]): void {
  const gone = new Set(known.keys());
  for (const { queryKey, state } of queries) {
    const name = rowNameOf(queryKey);
    const format = CACHE_FORMATS.get(queryKey[0]);
    gone.delete(name);
    if (!format || known.get(name) === state.data) continue;
    known.set(name, state.data);
    writeRow(name, format, state.data).catch(ignore);
  }
  gone.forEach((name) => known.delete(name));
  removeRows([...gone]).catch(ignore);
}

/** One row per query: a damaged row costs only itself, and none nears Android's size limit. */
export function createQueryPersister(queryClient: QueryClient): QueryPersister {
  const known: KnownRows = new Map();

  const persisterOf = (queryKeys?: QueryKey[]): Persister => ({
    restoreClient: () => read(known, queryKeys),
    persistClient: ({ clientState }) => write(known, clientState.queries),
    // The library calls this to drop everything after a failed restore.
    removeClient: ignore,
  });

  return {
    restore: (queryKeys) =>
      persistQueryClientRestore({
        queryClient,
        persister: persisterOf(queryKeys),
        maxAge: Infinity,
      }),
    keepSaving: () =>
      persistQueryClientSubscribe({
        queryClient,
        persister: persisterOf(),
        // The default leaves out a query whose last refresh failed.
        dehydrateOptions: { shouldDehydrateQuery: ({ state }) => state.data !== undefined },
      }),
  };
}

export async function clearCachedData(queryClient: QueryClient): Promise<void> {
  await removeRows(await rowNames(PREFIX));
  // Not awaited: it also waits for open screens to load again.
  void queryClient.resetQueries({ predicate: ({ queryKey }) => CACHE_FORMATS.has(queryKey[0]) });
}
