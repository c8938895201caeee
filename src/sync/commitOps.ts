import keyBy from 'lodash/keyBy';
import uniqBy from 'lodash/uniqBy';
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
    const recordsById = keyBy(existingRecords, 'id');
    return Object.values(applyOps(ops, id => recordsById[id]));
  });
}
