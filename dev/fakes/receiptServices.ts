import type { FirebaseClient } from '../../src/api/firebaseClient';
import type { ReceiptServices } from '../../src/types/receipts';
import { browserFileSharer } from './browserFileSharer';

export function createDevReceiptServices(_firebaseClient: FirebaseClient): ReceiptServices {
  return { fileSharer: browserFileSharer };
}
