import { getDocumentPath } from '../../src/domain/records/documents';
import type { RecordKey, RecordType, SyncedRecord } from '../../src/domain/records/syncedRecord';

export type MemoryServer = ReturnType<typeof createMemoryServer>;

/** The documents that the memory remote stores of several phones share. */
export function createMemoryServer() {
  const documents = new Map<string, { record: SyncedRecord; syncedAt: number }>();
  const commitListeners = new Set<() => void>();
  let commitCount = 0;

  return {
    commitListeners,
    /** Also the `syncedAt` of the latest commit. */
    getCommitCount: () => commitCount,
    getRecord: (userId: string, key: RecordKey) =>
      documents.get(getDocumentPath(userId, key))?.record,
    /** Returns the records of `type`, tombstones included, that were written after `cursor`. */
    getRecords: (userId: string, type: RecordType, cursor = 0) =>
      [...documents.values()]
        .filter(
          ({ record, syncedAt }) =>
            syncedAt > cursor && record.type === type && record.userId === userId,
        )
        .map(({ record }) => record),
    /** Commits `records` and notifies the connected phones. */
    writeRecords(records: SyncedRecord[]) {
      if (records.length === 0) {
        return;
      }
      commitCount += 1;
      for (const record of records) {
        documents.set(getDocumentPath(record.userId, record), { record, syncedAt: commitCount });
      }
      commitListeners.forEach(listener => listener());
    },
  };
}
