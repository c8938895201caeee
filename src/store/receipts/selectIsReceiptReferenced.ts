import { createSelector } from '@reduxjs/toolkit';
import { selectPendingOps, selectServerRecords } from '../records/recordsSlice';
import type { RootState } from '../types';

const selectReferencedKeys = createSelector(
  [selectServerRecords, selectPendingOps],
  (serverRecords, pendingOps) => {
    const fieldSets = [...serverRecords.values(), ...pendingOps.map(op => op.payload)];
    return new Set(fieldSets.map(fields => ('receiptKey' in fields ? fields.receiptKey : null)));
  },
);

/** True while a warranty on the server or a PendingOp names `receiptKey`. */
export function selectIsReceiptReferenced(state: RootState, receiptKey: string): boolean {
  return selectReferencedKeys(state).has(receiptKey);
}
