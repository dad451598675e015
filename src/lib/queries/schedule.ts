import {
  focusManager,
  onlineManager,
  type QueryCacheNotifyEvent,
  type QueryClient,
  type QueryKey,
  type QueryState,
} from '@tanstack/react-query';

import { DAY, isYoungerThan, MINUTE, SECOND } from '../calendar';
import { currentTime } from '../clock';
import { QUICK_RETRY, retryGap, type Failure, type Occasion } from '../freshness';
import { BusyError } from '../sources/BusyError';
import { getActivePlace } from '../stores/activePlace';

import {
  declarationOf,
  queryKeyOf,
  SAVED_KINDS,
  type SavedData,
  type SavedKind,
} from './savedQueries';

const CHECK_EVERY = 10 * SECOND;

interface AnyQuery {
  queryKey: QueryKey;
  state: QueryState;
}

const failures = new WeakMap<AnyQuery, Failure>();

/** The queries that have not asked since the connection came back. */
const reconnected = new WeakSet<AnyQuery>();

/** The one rule for when a saved query is fetched without the user asking. */
export function isDue(query: AnyQuery, occasion: Occasion): boolean {
  const declared = declarationOf(query.queryKey);
  if (!declared) return false;

  const failure = failures.get(query);
  if (failure) {
    const gap = retryGap(failure, reconnected.has(query) ? 'reconnected' : occasion);
    return !isYoungerThan(gap, query.state.errorUpdatedAt, Date.now());
  }

  const data = query.state.data as SavedData[SavedKind] | undefined;
  const isFromStorage = query.state.dataUpdateCount === 0;
  if (!data || (declared.refreshesOnOpen && isFromStorage)) return true;
  // A minute, because closing a system dialog also looks like opening the app.
  const longestLife = declared.refreshesOnOpen && occasion === 'appOpened' ? MINUTE : DAY;
  const life = Math.min(declared.dueAt(data) - data.fetchedAt, longestLife);
  return !isYoungerThan(life, data.fetchedAt, currentTime());
}

export function refreshDue(queryClient: QueryClient, occasion: Occasion): void {
  // By the active place's keys: a frozen tab still observes the place that it last showed.
  const place = getActivePlace();
  for (const kind of SAVED_KINDS) {
    void queryClient.refetchQueries({
      queryKey: queryKeyOf(kind, place),
      type: 'active',
      fetchStatus: 'idle',
      predicate: (query) => isDue(query, occasion),
    });
  }
}

/** Fetches what is on screen whenever it is due, until the returned function is called. */
export function keepFresh(queryClient: QueryClient): () => void {
  const cache = queryClient.getQueryCache();
  let timer: ReturnType<typeof setTimeout>;

  function checkIn(delay: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => {
      checkIn(CHECK_EVERY);
      if (focusManager.isFocused()) refreshDue(queryClient, 'timer');
    }, delay);
  }

  function recordOutcome(event: QueryCacheNotifyEvent): void {
    if (event.type !== 'updated') return;
    const { query, action } = event;
    if (action.type === 'fetch') reconnected.delete(query);
    if (action.type === 'success') failures.delete(query);
    if (action.type === 'error') {
      failures.set(query, {
        inARow: (failures.get(query)?.inARow ?? 0) + 1,
        retryAfter: action.error instanceof BusyError ? action.error.retryAfter : undefined,
      });
    }
    // A failure may get a quick retry, and an answer may have corrected the clock.
    if (action.type === 'error' || action.type === 'success') checkIn(1.1 * QUICK_RETRY);
  }

  function onConnection(isOnline: boolean): void {
    if (!isOnline) return;
    cache.getAll().forEach((query) => reconnected.add(query));
    refreshDue(queryClient, 'reconnected');
  }

  checkIn(CHECK_EVERY);
  const stops = [
    () => clearTimeout(timer),
    cache.subscribe(recordOutcome),
    onlineManager.subscribe(onConnection),
    focusManager.subscribe((isFocused) => isFocused && refreshDue(queryClient, 'appOpened')),
  ];
  return () => stops.forEach((stop) => stop());
}
