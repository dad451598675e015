import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { readRow, writeRow, type Format } from '../storage/rows';

interface SavedStore<T> {
  useStore: UseBoundStore<StoreApi<T>>;
  /** Rejects when the storage fails, so that defaults never replace what could not be read. */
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
): SavedStore<T> {
  const useStore = create<T>(() => withDefaults({}));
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
      useStore.setState(withDefaults((await readRow(row, format)) ?? {}));
      isLoaded = true;
    },
    update(change) {
      useStore.setState(change);
      if (isLoaded) save();
    },
  };
}
