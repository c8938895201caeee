import { getItemName } from '../../domain/items/item';
import { isItem } from '../../domain/records/syncedRecord';
import { commitOps } from '../../sync/commitOps';
import type { PendingOp } from '../../sync/pendingOp';
import { savePendingOps } from '../../sync/pendingOpStorage';
import { selectIsOnline } from '../device/networkSlice';
import { applyServerUpdate } from '../records/applyServerUpdate';
import {
  opRefused,
  selectPendingOps,
  selectRecordById,
  selectServerRecords,
} from '../records/recordsSlice';
import { selectUserId } from '../session/sessionSlice';
import type { AppThunk, RootState } from '../types';
import { flushFailed, pendingOpDropped, selectSyncState } from './syncSlice';

const MAX_TRIES = 3;
/** The rules call `exists()` for each document, and Firestore guarantees a transaction 20 calls. */
const MAX_OPS_PER_TRANSACTION = 20;

function selectOpItemName(state: RootState, op: PendingOp): string | null {
  const itemId = op.reminderId ?? op.recordId;
  // After a pending delete, only the server's record still has the name.
  const item = [selectRecordById(state, itemId), selectServerRecords(state).get(itemId)].find(
    isItem,
  );
  return item ? getItemName(item) : null;
}

function countRefusal(userId: string, op: PendingOp): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage, storageQueue }) => {
    const refusedOp = { ...op, tries: op.tries + 1 };
    if (refusedOp.tries >= MAX_TRIES) {
      dispatch(pendingOpDropped({ itemName: selectOpItemName(getState(), op) }));
      await dispatch(applyServerUpdate(userId, { settledOpIds: [op.id] }));
      return;
    }
    await storageQueue.run(async () => {
      if (selectUserId(getState()) === userId) {
        dispatch(opRefused(refusedOp));
        await savePendingOps(storage, userId, [refusedOp]);
      }
    });
  };
}

/** Commits `ops`. After a refusal it tries their first half, which isolates the refused op. */
function sendOps(userId: string, ops: PendingOp[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { remoteStore }) => {
    const result = await commitOps(remoteStore, userId, ops);
    if (result.status === 'committed') {
      const settledOpIds = ops.map(op => op.id);
      await dispatch(applyServerUpdate(userId, { records: result.records, settledOpIds }));
    } else if (ops.length > 1) {
      await dispatch(sendOps(userId, ops.slice(0, Math.floor(ops.length / 2))));
    } else if (ops[0]) {
      await dispatch(countRefusal(userId, ops[0]));
    }
  };
}

function drainQueue(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    while (selectIsOnline(getState())) {
      const userId = selectUserId(getState());
      const ops = selectPendingOps(getState()).slice(0, MAX_OPS_PER_TRANSACTION);
      if (userId === null || ops.length === 0) {
        return;
      }
      await dispatch(sendOps(userId, ops));
    }
  };
}

/**
 * Sends the PendingOps in order. Resolves when the queue is empty or the server cannot be reached,
 * and never rejects: unsent ops stay queued and are retried with backoff.
 */
export function flushPendingOps(): AppThunk<Promise<void>> {
  return (dispatch, getState, { flushQueue }) => {
    const initialFailureCount = selectSyncState(getState()).failureCount;
    return flushQueue.run(async () => {
      // When the flush that this one waited for has failed, the backoff decides the next attempt.
      if (selectSyncState(getState()).failureCount <= initialFailureCount) {
        await dispatch(drainQueue()).catch(() => dispatch(flushFailed()));
      }
    });
  };
}
