import { randomBytes, randomUUID } from 'node:crypto';
import { createReceiptKey } from '../../src/domain/receipts/receiptKey';
import { updateWarranty } from '../../src/store/items/itemThunks';
import { saveWithReceipt } from '../../src/store/receipts/saveWithReceipt';
import type { AppStore } from '../../src/store/types';
import { buildWarranty, TEST_USER_ID } from './builders';
import { createTestReceiptServices } from './services/receiptServices';

export function encodeDataUri(bytes: Buffer) {
  return `data:image/jpeg;base64,${bytes.toString('base64')}`;
}

/** Returns a photo of random bytes. Its `uri` is a data URI, so equal URIs mean equal bytes. */
export function buildPhoto(byteCount = 64) {
  return { uri: encodeDataUri(randomBytes(byteCount)), byteCount };
}

/** Returns a warranty whose receipt is in the bucket of `services`, and not yet on the phone. */
export function buildStoredReceipt() {
  const id = randomUUID();
  const key = createReceiptKey(TEST_USER_ID, id, randomUUID());
  const photo = buildPhoto();
  const services = createTestReceiptServices(new Map([[key, photo.uri]]));
  return { warranty: buildWarranty({ id, receiptKey: key }), key, photo, services };
}

/**
 * Uploads `photo` and saves it as the warranty's receipt, as the form does. `beforeSave` runs
 * between the two steps. Returns the new key.
 */
export async function replaceReceipt(
  store: AppStore,
  itemId: string,
  { photo = buildPhoto(), beforeSave = (): unknown => undefined } = {},
) {
  let savedKey = '';
  async function saveWarranty(receiptKey: string) {
    await beforeSave();
    await store.dispatch(updateWarranty(itemId, { receiptKey }));
    savedKey = receiptKey;
  }
  await store.dispatch(saveWithReceipt({ itemId, photo, saveWarranty }));
  return savedKey;
}
