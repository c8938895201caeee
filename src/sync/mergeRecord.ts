import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import { isCompletion, type SyncedRecord } from '../domain/records/syncedRecord';

/** Returns the later of `now` and `updatedAt` + 1, so that a wrong clock cannot lock `record`. */
export function getNextTimestamp(record: SyncedRecord, now: number): number {
  return Math.max(now, record.updatedAt + 1);
}

/**
 * Returns `record` with each field of `changes` that was not written after `timestamp`; on a tie
 * the change wins. Returns `record` itself when nothing changes.
 */
export function mergeRecord<Merged extends SyncedRecord>(
  record: Merged,
  changes: Record<string, unknown>,
  timestamp: number,
): Merged {
  const winningChanges = pickBy(
    changes,
    (_value, name) => timestamp >= (record.fieldUpdatedAt[name] ?? 0),
  );
  const merged = {
    ...record,
    ...winningChanges,
    fieldUpdatedAt: { ...record.fieldUpdatedAt, ...mapValues(winningChanges, () => timestamp) },
  };
  return isEqual(merged, record)
    ? record
    : { ...merged, updatedAt: getNextTimestamp(record, timestamp) };
}

/** Returns what remains of `record` after its deletion. */
export function createTombstone(record: SyncedRecord, timestamp: number): SyncedRecord {
  const { type, id, userId, createdAt } = record;
  return {
    type,
    id,
    userId,
    createdAt,
    updatedAt: getNextTimestamp(record, timestamp),
    fieldUpdatedAt: {},
    deleted: true,
    ...(isCompletion(record) && { reminderId: record.reminderId }),
  };
}
