import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';
import { networkChanged } from '../device/networkSlice';
import { appForegrounded } from '../device/watchDevice';
import { selectPendingOps, serverUpdateReceived } from '../records/recordsSlice';
import { sessionEnded } from '../session/sessionSlice';
import { subscriptionRequested } from '../sync/syncSlice';
import type { AppStartListening, RootState } from '../types';
import { readReceiptIndex, removeFromReceiptIndex } from './receiptIndex';
import { receiptSaveEnded } from './receiptSlice';
import { removeUnusedReceipts } from './removeUnusedReceipts';

const isCleanupTrigger = isAnyOf(
  receiptSaveEnded,
  subscriptionRequested,
  networkChanged,
  appForegrounded,
);

/** An op that lost to another phone's edit settles with no new record, so both are checked. */
function isWarrantyUpdate(action: UnknownAction, previousState: RootState): boolean {
  return (
    serverUpdateReceived.match(action) &&
    (action.payload.records.some(record => record.type === 'warranty') ||
      selectPendingOps(previousState).some(op => op.entity === 'warranty'))
  );
}

/** Removes the receipts that are no longer used, and every local one at sign-out. */
export function startReceiptListeners(startListening: AppStartListening): void {
  startListening({
    predicate: (action, _state, previousState) =>
      isWarrantyUpdate(action, previousState) || isCleanupTrigger(action),
    effect: (_action, { dispatch }) => dispatch(removeUnusedReceipts()),
  });

  startListening({
    actionCreator: sessionEnded,
    effect: async ({ payload: { userId, clearLocalData } }, { extra }) => {
      const { fileSharer, receiptFiles, storage } = extra;
      if (clearLocalData) {
        await Promise.all([
          receiptFiles.removeAll(userId),
          fileSharer.removeSharedFiles(),
          removeFromReceiptIndex(storage, await readReceiptIndex(storage, userId)),
        ]);
      }
    },
  });
}
