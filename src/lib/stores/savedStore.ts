import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { backedUpRow, type UserRow } from '../storage/backedUpRow';

interface SavedStore<T> {
  useStore: UseBoundStore<StoreApi<T>>;
  /** Rejects when the storage fails, and then nothing is written over the unread row. */
  load(): Promise<void>;
  update(change: Partial<T>): void;
  /** The last state that is known to be on disk, once the writes under way have ended. */
  onDisk(): Promise<T | undefined>;
}

/** By row name, a way to repeat each write that failed. */
export const useFailedSaves = create<Record<string, (() => void) | undefined>>(() => ({}));

/** Not zustand's `persist`, which writes over saved state when a change comes before the read. */
export function createSavedStore<T extends object>(
  row: UserRow<Partial<T>>,
  withDefaults: (saved: Partial<T>) => T,
  untilLoaded: Partial<T> = {},
): SavedStore<T> {
  const useStore = create<T>(() => withDefaults(untilLoaded));
  const { read, write } = backedUpRow(row);
  let isLoaded = false;
  let lastWrite: Promise<T | undefined> = Promise.resolve(undefined);

  /** One write at a time, so that an older state never lands last. */
  function queueWrite(): Promise<T | undefined> {
    const state = useStore.getState();
    lastWrite = lastWrite
      .then(() => write(state))
      .then(
        () => state,
        () => undefined,
      );
    return lastWrite;
  }

  async function save(): Promise<void> {
    const retry = (await queueWrite()) ? undefined : save;
    if (retry !== useFailedSaves.getState()[row.name])
      useFailedSaves.setState({ [row.name]: retry });
  }

  return {
    useStore,
    async load() {
      isLoaded = false;
      const { data, needsRepair } = await read().catch((error: unknown) => {
        // The error screen needs the device's language.
        useStore.setState(withDefaults({}));
        throw error;
      });
      useStore.setState(withDefaults(data));
      isLoaded = true;
      lastWrite = needsRepair ? queueWrite() : Promise.resolve(useStore.getState());
    },
    update(change) {
      useStore.setState(change);
      if (isLoaded) void save();
    },
    onDisk: () => lastWrite,
  };
}
