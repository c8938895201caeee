import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import isMatch from 'lodash/isMatch';
import {
  isCompletion,
  type RecordsById,
  type SyncedRecord,
} from '../../domain/records/syncedRecord';
import { removePendingOps } from '../../sync/pendingOpStorage';
import {
  type Cursors,
  removeCachedRecords,
  saveCachedRecords,
  saveCursors,
} from '../../sync/recordCache';
import { selectUserId } from '../session/sessionSlice';
import { cacheWriteFailed, cursorsAdvanced, selectSyncState } from '../sync/syncSlice';
import type { AppThunk } from '../types';
import { selectServerRecords, type ServerUpdate, serverUpdateReceived } from './recordsSlice';

/** Snapshots, pages and acknowledgements arrive in any order, so `record` may be outdated. */
function isNewVersion(record: SyncedRecord, knownRecord: SyncedRecord | undefined): boolean {
  return (
    !knownRecord || (record.updatedAt >= knownRecord.updatedAt && !isEqual(record, knownRecord))
  );
}

/** Returns the ids of the known or arriving completions whose reminder is deleted. */
function getOrphanedCompletionIds(records: SyncedRecord[], knownRecords: RecordsById): string[] {
  const deletedIds = new Set(records.filter(record => record.deleted).map(record => record.id));
  const candidates = deletedIds.size > 0 ? [...knownRecords.values(), ...records] : records;
  return candidates
    .filter(isCompletion)
    .filter(({ reminderId }) => deletedIds.has(reminderId) || knownRecords.get(reminderId)?.deleted)
    .map(completion => completion.id);
}

/** Writes records before it removes their ops or moves a cursor, so a kill at any point is safe. */
function persistUpdate(
  userId: string,
  update: ServerUpdate,
  hasNewCursor: boolean,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const { cursors, isCacheComplete } = selectSyncState(getState());
    try {
      await saveCachedRecords(storage, userId, update.records);
      await removeCachedRecords(storage, userId, update.evictedRecordIds);
      await removePendingOps(storage, userId, update.settledOpIds);
      if (hasNewCursor && isCacheComplete) {
        await saveCursors(storage, userId, cursors);
      }
    } catch {
      // The server has this data. The next launch replays the ops and fetches the records again.
      dispatch(cacheWriteFailed());
    }
  };
}

/**
 * Puts an answer of the server into the store and the cache, and returns the records that were
 * new. An answer that arrives after the session of `userId` has ended is ignored.
 */
export function applyServerUpdate(
  userId: string,
  answer: Partial<ServerUpdate> & { cursors?: Cursors },
): AppThunk<Promise<SyncedRecord[]>> {
  const { records = [], evictedRecordIds = [], settledOpIds = [], cursors = {} } = answer;
  return (dispatch, getState, { storageQueue }) =>
    storageQueue.run(async () => {
      if (selectUserId(getState()) !== userId) {
        return [];
      }
      const knownRecords = selectServerRecords(getState());
      const newRecords = records.filter(record =>
        isNewVersion(record, knownRecords.get(record.id)),
      );
      const orphanedIds = getOrphanedCompletionIds(newRecords, knownRecords);
      const update: ServerUpdate = {
        records: newRecords,
        evictedRecordIds: [...evictedRecordIds, ...orphanedIds],
        settledOpIds,
      };
      if (!Object.values(update).every(isEmpty)) {
        dispatch(serverUpdateReceived(update));
      }
      const hasNewCursor = !isMatch(selectSyncState(getState()).cursors, cursors);
      if (hasNewCursor) {
        dispatch(cursorsAdvanced(cursors));
      }
      await dispatch(persistUpdate(userId, update, hasNewCursor));
      return newRecords;
    });
}
