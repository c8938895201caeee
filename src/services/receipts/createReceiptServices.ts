import { createReceiptStore } from '../../api/createReceiptStore';
import type { FirebaseClient } from '../../api/firebaseClient';
import type { ReceiptServices } from '../../types/receipts';
import { camera } from './camera';
import { fileSharer } from './fileSharer';
import { uploadPhoto } from './fileTransfer';
import { photos } from './photos';
import { receiptFiles } from './receiptFiles';

export function createReceiptServices(firebaseClient: FirebaseClient): ReceiptServices {
  const receiptStore = createReceiptStore(firebaseClient, uploadPhoto);
  return { camera, fileSharer, photos, receiptFiles, receiptStore };
}
