import { z } from 'zod';
import {
  recordTypeSchema,
  type SyncedRecord,
  syncedRecordSchema,
} from '../domain/records/syncedRecord';
import type { KeyValueStorage } from '../types/sync';
import {
  getUserPrefix,
  parseStoredValue,
  readStoredValues,
  removeKeys,
  writeStoredValues,
} from './storedValues';

const CACHE_VERSION = 1;

const cursorsSchema = z.partialRecord(recordTypeSchema, z.number());

/** For each record type, the `syncedAt` up to which every record has been received. */
export type Cursors = z.infer<typeof cursorsSchema>;

export interface CacheContents {
  records: SyncedRecord[];
  cursors: Cursors;
}

function getRecordPrefix(userId: string): string {
  return `${getUserPrefix(userId)}cache/v${CACHE_VERSION}/records/`;
}

function getCursorsKey(userId: string): string {
  return `${getUserPrefix(userId)}cache/v${CACHE_VERSION}/cursors`;
}

/** Reads the cache. An unreadable record resets the cursors, so that it is fetched again. */
export async function loadCache(storage: KeyValueStorage, userId: string): Promise<CacheContents> {
  const { values, unreadableKeys } = await readStoredValues(
    storage,
    getRecordPrefix(userId),
    syncedRecordSchema,
  );
  if (unreadableKeys.length > 0) {
    await removeKeys(storage, [getCursorsKey(userId), ...unreadableKeys]);
  }
  const cursors = parseStoredValue(await storage.getItem(getCursorsKey(userId)), cursorsSchema);
  return { records: values, cursors: cursors ?? {} };
}

export function saveCachedRecords(
  storage: KeyValueStorage,
  userId: string,
  records: SyncedRecord[],
): Promise<void> {
  return writeStoredValues(storage, getRecordPrefix(userId), records);
}

export function removeCachedRecords(
  storage: KeyValueStorage,
  userId: string,
  recordIds: string[],
): Promise<void> {
  return removeKeys(
    storage,
    recordIds.map(id => getRecordPrefix(userId) + id),
  );
}

export function saveCursors(
  storage: KeyValueStorage,
  userId: string,
  cursors: Cursors,
): Promise<void> {
  return storage.setItem(getCursorsKey(userId), JSON.stringify(cursors));
}
