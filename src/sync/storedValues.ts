import attempt from 'lodash/attempt';
import chunk from 'lodash/chunk';
import type { z } from 'zod';
import type { KeyValueStorage } from '../types/sync';

/** AsyncStorage's `multiGet` deduplicates its keys in quadratic time. */
const KEYS_PER_READ = 500;

interface StoredValues<Value> {
  values: Value[];
  unreadableKeys: string[];
}

/** Returns the prefix of every storage key that holds synced data of `userId`. */
export function getUserPrefix(userId: string): string {
  return `sync/${userId}/`;
}

/** Returns null when `json` is absent, malformed or does not match `schema`. */
export function parseStoredValue<Value>(
  json: string | null,
  schema: z.ZodType<Value>,
): Value | null {
  return json === null ? null : (schema.safeParse(attempt(JSON.parse, json)).data ?? null);
}

export async function findKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter(key => key.startsWith(prefix));
}

/** Reads every entry whose key starts with `prefix`. */
export async function readStoredValues<Value>(
  storage: KeyValueStorage,
  prefix: string,
  schema: z.ZodType<Value>,
): Promise<StoredValues<Value>> {
  const result: StoredValues<Value> = { values: [], unreadableKeys: [] };
  for (const keys of chunk(await findKeys(storage, prefix), KEYS_PER_READ)) {
    for (const [key, json] of await storage.multiGet(keys)) {
      const value = parseStoredValue(json, schema);
      if (value === null) {
        result.unreadableKeys.push(key);
      } else {
        result.values.push(value);
      }
    }
  }
  return result;
}

/** Writes each value under `prefix` plus its id. */
export async function writeStoredValues(
  storage: KeyValueStorage,
  prefix: string,
  values: { id: string }[],
): Promise<void> {
  // AsyncStorage throws on an empty list.
  if (values.length > 0) {
    await storage.multiSet(values.map(value => [prefix + value.id, JSON.stringify(value)]));
  }
}

export async function removeKeys(storage: KeyValueStorage, keys: string[]): Promise<void> {
  if (keys.length > 0) {
    await storage.multiRemove(keys);
  }
}
