import isMatch from 'lodash/isMatch';
import { parseReceiptKey } from '../../domain/receipts/receiptKey';
import { selectPendingOps, selectServerRecords } from '../records/recordsSlice';
import type { RootState } from '../types';

/** True while the server's warranty or a PendingOp names `receiptKey`. */
export function selectIsReceiptReferenced(state: RootState, receiptKey: string): boolean {
  const serverRecord = selectServerRecords(state)[parseReceiptKey(receiptKey).itemId];
  return (
    isMatch(serverRecord ?? {}, { receiptKey }) ||
    selectPendingOps(state).some(op => isMatch(op.payload, { receiptKey }))
  );
}
