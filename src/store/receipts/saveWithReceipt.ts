import { ReceiptError } from '../../domain/receipts/ReceiptError';
import { parseReceiptKey } from '../../domain/receipts/receiptKey';
import type { Photo, UploadListeners } from '../../types/receipts';
import { selectIsOnline } from '../device/networkSlice';
import { selectUserId } from '../session/sessionSlice';
import type { AppThunk } from '../types';
import { addToReceiptIndex } from './receiptIndex';
import { receiptFileLoaded, receiptSaveEnded, receiptSaveStarted } from './receiptSlice';

interface ReceiptSave extends Pick<UploadListeners, 'onProgress'> {
  itemId: string;
  photo: Photo;
  /** Queues the warranty's change. The upload is removed when no PendingOp names it afterwards. */
  saveWarranty: (receiptKey: string) => Promise<unknown>;
}

/** Uploads `photo`, keeps a copy for offline use, and then calls `saveWarranty`. */
export function saveWithReceipt({
  itemId,
  photo,
  onProgress,
  saveWarranty,
}: ReceiptSave): AppThunk<Promise<void>> {
  return async (dispatch, getState, { receiptFiles, receiptStore, storage }) => {
    if (!selectIsOnline(getState())) {
      throw new ReceiptError('offline', `the upload for item ${itemId} needs a connection`);
    }
    dispatch(receiptSaveStarted());
    try {
      const key = await receiptStore.put(itemId, photo, {
        onKeyIssued: issuedKey => addToReceiptIndex(storage, issuedKey),
        onProgress,
      });
      if (selectUserId(getState()) !== parseReceiptKey(key).userId) {
        throw new Error(`the session ended during the upload of ${key}`);
      }
      dispatch(receiptFileLoaded({ key, uri: await receiptFiles.saveCopy(key, photo.uri) }));
      await saveWarranty(key);
    } finally {
      dispatch(receiptSaveEnded());
    }
  };
}
