import uniqBy from 'lodash/uniqBy';
import { indexRecords, isCompletion } from '../domain/records/syncedRecord';
import type { RemoteStore, TransactionResult } from '../types/sync';
import { applyOps } from './applyOps';
import { getOpKeys, type Op } from './pendingOp';

/** Applies `ops` to the server's records in one transaction. */
export function commitOps(
  remoteStore: RemoteStore,
  userId: string,
  ops: Op[],
): Promise<TransactionResult> {
  const keys = uniqBy(ops.flatMap(getOpKeys), 'id');
  return remoteStore.runTransaction(userId, keys, existingRecords => {
    const recordsById = indexRecords(existingRecords);
    const writes = applyOps(ops, id => recordsById.get(id));
    // A reminder that is created as a tombstone triggers no cleanup, so its completions are omitted.
    return [...writes.values()].filter(
      record => !(isCompletion(record) && writes.get(record.reminderId)?.deleted),
    );
  });
}
