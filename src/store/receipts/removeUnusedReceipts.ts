import { selectIsOnline } from '../device/networkSlice';
import { selectUserId } from '../session/sessionSlice';
import { selectHasReceivedItems } from '../sync/syncSlice';
import type { AppThunk } from '../types';
import { readReceiptIndex, removeFromReceiptIndex } from './receiptIndex';
import { selectIsSavingReceipt } from './receiptSlice';
import { selectIsReceiptReferenced } from './selectIsReceiptReferenced';

function removeReceipt(key: string): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { receiptFiles, receiptStore, storage }) => {
    await receiptFiles.remove(key);
    if (selectIsOnline(getState())) {
      await receiptStore.remove(key);
      await removeFromReceiptIndex(storage, [key]);
    }
  };
}

/**
 * Removes the file and the object of each indexed receipt that nothing references. The server
 * cannot do this for an upload that never reached its warranty: only the phone that made it knows
 * whether its change is still queued.
 */
export function removeUnusedReceipts(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const userId = selectUserId(getState());
    if (userId === null) {
      return;
    }
    const indexedKeys = await readReceiptIndex(storage, userId);
    const state = getState();
    const areReferencesKnown =
      selectUserId(state) === userId &&
      selectHasReceivedItems(state) &&
      !selectIsSavingReceipt(state);
    if (areReferencesKnown) {
      const unusedKeys = indexedKeys.filter(key => !selectIsReceiptReferenced(state, key));
      // A key whose removal fails stays in the index, so the next run tries it again.
      await Promise.allSettled(unusedKeys.map(key => dispatch(removeReceipt(key))));
    }
  };
}
