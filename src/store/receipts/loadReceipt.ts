import { matchReceiptError, ReceiptError } from '../../domain/receipts/ReceiptError';
import { selectIsOnline } from '../device/networkSlice';
import type { AppThunk } from '../types';
import { addToReceiptIndex } from './receiptIndex';
import { receiptFileLoaded } from './receiptSlice';
import { selectIsReceiptReferenced } from './selectIsReceiptReferenced';

function downloadReceipt(key: string): AppThunk<Promise<string>> {
  return async (_dispatch, getState, { receiptFiles, receiptStore, storage }) => {
    async function downloadWithNewLink(): Promise<string> {
      const { url } = await receiptStore.getSignedUrl(key);
      return receiptFiles.download(key, url);
    }

    if (!selectIsOnline(getState())) {
      throw new ReceiptError('offline', `receipt ${key} has no local file`);
    }
    await addToReceiptIndex(storage, key);
    // A link expires when the app is suspended between receiving it and using it.
    const uri = await downloadWithNewLink()
      .catch(error =>
        matchReceiptError(error, 'linkRefused') ? downloadWithNewLink() : Promise.reject(error),
      )
      .catch(error => {
        throw new ReceiptError('downloadFailed', `the download of ${key} failed: ${error}`);
      });
    // A sign-out or a delete during the download has already run its cleanup.
    if (!selectIsReceiptReferenced(getState(), key)) {
      await receiptFiles.remove(key);
      throw new Error(`receipt ${key} is no longer referenced`);
    }
    return uri;
  };
}

/**
 * Returns the URI of the receipt's local file, which it downloads when the phone has none. Rejects
 * with the `ReceiptError` code `offline` or `downloadFailed` when that download is not possible.
 */
export function loadReceipt(key: string): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { receiptFiles }) => {
    const uri = (await receiptFiles.findUri(key)) ?? (await dispatch(downloadReceipt(key)));
    dispatch(receiptFileLoaded({ key, uri }));
    return uri;
  };
}
