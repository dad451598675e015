import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

/** How one kind of row is stored. A changed shape needs a new version and a migration. */
export interface Format<T> {
  version: number;
  schema: v.GenericSchema<unknown, T>;
}

/** Undefined for an absent or damaged row. Rejects when the storage itself fails. */
export async function readRow<T>(name: string, format: Format<T>): Promise<T | undefined> {
  const envelope = v.object({ version: v.literal(format.version), data: format.schema });
  const row = v.safeParse(
    v.pipe(v.string(), v.parseJson(), envelope),
    await AsyncStorage.getItem(name),
  );
  return row.success ? row.output.data : undefined;
}

export async function writeRow<T>(name: string, { version }: Format<T>, data: T): Promise<void> {
  await AsyncStorage.setItem(name, JSON.stringify({ version, data }));
}

export async function rowNames(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((name) => name.startsWith(prefix));
}

export async function removeRows(names: string[]): Promise<void> {
  await Promise.all(names.map((name) => AsyncStorage.removeItem(name)));
}
