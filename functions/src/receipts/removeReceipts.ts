import { getFirestore } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { getReceiptPrefix, parseReceiptKey } from '../../../src/domain/receipts/receiptKey';
import { getDocumentPath } from '../../../src/domain/records/documents';
import type { ReceiptBucket } from './ReceiptBucket';

// Each function is idempotent, and does nothing when `bucket` is null (storage is not set up).

const REMOVAL_CONCURRENCY = 16;

async function removeByPrefix(bucket: ReceiptBucket | null, prefix: string): Promise<void> {
  if (!bucket) {
    return;
  }
  let keys = await bucket.listKeys(prefix);
  while (keys.length > 0) {
    await pMap(keys, key => bucket.removeObject(key), { concurrency: REMOVAL_CONCURRENCY });
    keys = await bucket.listKeys(prefix);
  }
}

export function removeUserReceipts(bucket: ReceiptBucket | null, userId: string): Promise<void> {
  return removeByPrefix(bucket, getReceiptPrefix(userId));
}

export function removeItemReceipts(
  bucket: ReceiptBucket | null,
  userId: string,
  itemId: string,
): Promise<void> {
  return removeByPrefix(bucket, getReceiptPrefix(userId, itemId));
}

/** Keeps the object when its warranty names it, because the caller's view may be outdated. */
export async function removeUnreferencedReceipt(
  bucket: ReceiptBucket | null,
  key: string,
): Promise<void> {
  if (!bucket) {
    return;
  }
  const { userId, itemId } = parseReceiptKey(key);
  const path = getDocumentPath(userId, { type: 'warranty', id: itemId });
  const warranty = await getFirestore().doc(path).get();
  if (warranty.get('receiptKey') !== key) {
    await bucket.removeObject(key);
  }
}
