import AsyncStorage from '@react-native-async-storage/async-storage';

import { isPresent } from '../numbers';

import { parseRow, writeRow, type Format } from './rows';

export interface UserRow<T> {
  name: string;
  format: Format<T>;
  /** Picks what is still whole out of a text that `format` refuses. */
  salvage(text: string): T;
}

interface BackedUpRow<T> {
  /** Rejects when the storage itself fails. */
  read(): Promise<{ data: T; needsRepair: boolean }>;
  write(data: T): Promise<void>;
}

/** How the names start under which a row's unreadable texts are kept. */
export function setAsidePrefix({ name }: { name: string }): string {
  return `${name}/unreadable/`;
}

/** For what cannot be fetched again: it is written twice, and no unreadable text is thrown away. */
export function backedUpRow<T>(row: UserRow<T>): BackedUpRow<T> {
  const names = [row.name, `${row.name}/copy`];
  let unreadable = '';

  return {
    async read() {
      const texts = await Promise.all(names.map((name) => AsyncStorage.getItem(name)));
      const parsed = texts.map((text) => parseRow(text, row.format));
      unreadable = texts.filter((text, copy) => text && !parsed[copy]).join('\n');
      return {
        data: parsed.find(isPresent) ?? row.salvage(unreadable),
        needsRepair: unreadable !== '' || texts[0] !== texts[1],
      };
    },
    async write(data) {
      if (unreadable) await AsyncStorage.setItem(setAsidePrefix(row) + Date.now(), unreadable);
      unreadable = '';
      await Promise.all(names.map((name) => writeRow(name, row.format, data)));
    },
  };
}
