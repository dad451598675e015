import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

/**
 * How one kind of row is stored: a schema for each version, oldest first. Each gives today's shape,
 * so an older one ends in its migration.
 */
export type Format<T> = v.GenericSchema<unknown, T>[];

const Envelope = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.number(), data: v.unknown() }),
);

/** Undefined for a row that is absent, damaged or from a later release. */
export function parseRow<T>(text: string | null, format: Format<T>): T | undefined {
  const envelope = v.safeParse(Envelope, text);
  if (!envelope.success) return undefined;
  const row = v.safeParse(format[envelope.output.version - 1] ?? v.never(), envelope.output.data);
  return row.success ? row.output : undefined;
}

/** Rejects when the storage itself fails. */
export async function readRow<T>(name: string, format: Format<T>): Promise<T | undefined> {
  return parseRow(await AsyncStorage.getItem(name), format);
}

export async function writeRow<T>(name: string, format: Format<T>, data: T): Promise<void> {
  await AsyncStorage.setItem(name, JSON.stringify({ version: format.length, data }));
}

export function rowNames(): Promise<readonly string[]> {
  return AsyncStorage.getAllKeys();
}

export async function removeRows(names: string[]): Promise<void> {
  await Promise.all(names.map((name) => AsyncStorage.removeItem(name)));
}
