import { parseReceiptKey } from '../../domain/receipts/receiptKey';
import { selectPendingOps, selectServerRecords } from '../records/recordsSlice';
import type { RootState } from '../types';

/** True while the server's warranty or a PendingOp names `receiptKey`. */
export function selectIsReceiptReferenced(state: RootState, receiptKey: string): boolean {
  const serverRecord = selectServerRecords(state).get(parseReceiptKey(receiptKey).itemId);
  const hasKey = (fields: object): boolean =>
    'receiptKey' in fields && fields.receiptKey === receiptKey;
  return hasKey(serverRecord ?? {}) || selectPendingOps(state).some(op => hasKey(op.payload));
}
