import sortBy from 'lodash/sortBy';
import type { KeyValueStorage } from '../types/sync';
import { type PendingOp, pendingOpSchema } from './pendingOp';
import { getUserPrefix, readStoredValues, removeKeys, writeStoredValues } from './storedValues';

/** PendingOps exist nowhere else, so a new version must migrate the stored ones. */
const QUEUE_VERSION = 1;

interface StoredQueue {
  pendingOps: PendingOp[];
  unreadableOpCount: number;
}

function getOpPrefix(userId: string): string {
  return `${getUserPrefix(userId)}ops/v${QUEUE_VERSION}/`;
}

/** Reads the queue in order, and removes the entries that cannot be parsed. */
export async function loadPendingOps(
  storage: KeyValueStorage,
  userId: string,
): Promise<StoredQueue> {
  const { values, unreadableKeys } = await readStoredValues(
    storage,
    getOpPrefix(userId),
    pendingOpSchema,
  );
  await removeKeys(storage, unreadableKeys);
  return { pendingOps: sortBy(values, 'sequence'), unreadableOpCount: unreadableKeys.length };
}

export function savePendingOps(
  storage: KeyValueStorage,
  userId: string,
  ops: PendingOp[],
): Promise<void> {
  return writeStoredValues(storage, getOpPrefix(userId), ops);
}

export function removePendingOps(
  storage: KeyValueStorage,
  userId: string,
  opIds: string[],
): Promise<void> {
  return removeKeys(
    storage,
    opIds.map(id => getOpPrefix(userId) + id),
  );
}
