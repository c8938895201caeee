import { getReceiptPrefix } from '../../domain/receipts/receiptKey';
import { findKeys, removeKeys } from '../../sync/storedValues';
import type { KeyValueStorage } from '../../types/sync';

// The index lists each receipt whose upload or download this phone has started, until
// `removeUnusedReceipts` has removed both its file and its object.

const INDEX_PREFIX = 'receipts/v1/';

export function addToReceiptIndex(storage: KeyValueStorage, key: string): Promise<void> {
  return storage.setItem(INDEX_PREFIX + key, '');
}

export async function readReceiptIndex(
  storage: KeyValueStorage,
  userId: string,
): Promise<string[]> {
  const storageKeys = await findKeys(storage, INDEX_PREFIX + getReceiptPrefix(userId));
  return storageKeys.map(storageKey => storageKey.slice(INDEX_PREFIX.length));
}

export function removeFromReceiptIndex(storage: KeyValueStorage, keys: string[]): Promise<void> {
  return removeKeys(
    storage,
    keys.map(key => INDEX_PREFIX + key),
  );
}
