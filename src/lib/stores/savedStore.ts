import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { readRow, writeRow, type Format } from '../storage/rows';

interface SavedStore<T> {
  useStore: UseBoundStore<StoreApi<T>>;
  /** Rejects when the storage fails, and then nothing is written over the unread row. */
  load(): Promise<void>;
  update(change: Partial<T>): void;
}

/** By row name, a way to repeat each write that failed. */
export const useFailedSaves = create<Record<string, (() => void) | undefined>>(() => ({}));

/** Not zustand's `persist`, which writes over saved state when a change comes before the read. */
export function createSavedStore<T extends object>(
  row: string,
  format: Format<Partial<T>>,
  withDefaults: (saved: Partial<T>) => T,
  untilLoaded: Partial<T> = {},
): SavedStore<T> {
  const useStore = create<T>(() => withDefaults(untilLoaded));
  let isLoaded = false;

  function save(): void {
    writeRow(row, format, useStore.getState()).then(
      () => useFailedSaves.setState({ [row]: undefined }),
      () => useFailedSaves.setState({ [row]: save }),
    );
  }

  return {
    useStore,
    async load() {
      isLoaded = false;
      let saved: Partial<T> | undefined;
      try {
        saved = await readRow(row, format);
        isLoaded = true;
      } finally {
        useStore.setState(withDefaults(saved ?? {}));
      }
    },
    update(change) {
      useStore.setState(change);
      if (isLoaded) save();
    },
  };
}
