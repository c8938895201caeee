import type { FirebaseClient } from '../../api/firebaseClient';
import type { ReceiptServices } from '../../types/receipts';
import { fileSharer } from './fileSharer';

export function createReceiptServices(_firebaseClient: FirebaseClient): ReceiptServices {
  return { fileSharer };
}
