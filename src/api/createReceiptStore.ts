import { httpsCallable } from 'firebase/functions';
import pTimeout from 'p-timeout';
import { ReceiptError } from '../domain/receipts/ReceiptError';
import { signedUploadSchema, signedUrlSchema } from '../domain/receipts/signedUrl';
import type { Photo, ReceiptStore, UploadListeners } from '../types/receipts';
import type { FirebaseClient } from './firebaseClient';
import { isFunctionsError } from './isFunctionsError';

const CALL_TIMEOUT_MS = 20_000;

/** Sends the photo as the body of a PUT request. Rejects unless the response has status 200. */
export type UploadPhoto = (
  url: string,
  photo: Photo,
  onProgress: UploadListeners['onProgress'],
) => Promise<void>;

export function createReceiptStore(
  { functions }: FirebaseClient,
  uploadPhoto: UploadPhoto,
): ReceiptStore {
  async function callFunction(name: string, data: object): Promise<unknown> {
    try {
      const call = httpsCallable(functions, name)(data);
      return (await pTimeout(call, { milliseconds: CALL_TIMEOUT_MS })).data;
    } catch (error) {
      if (isFunctionsError(error, 'functions/failed-precondition')) {
        throw new ReceiptError('notConfigured', error.message);
      }
      throw error;
    }
  }

  return {
    async put(itemId, photo, { onKeyIssued, onProgress } = {}) {
      const reply = await callFunction('signReceiptUpload', { itemId, byteCount: photo.byteCount });
      const { key, url } = signedUploadSchema.parse(reply);
      await onKeyIssued?.(key);
      await uploadPhoto(url, photo, onProgress);
      return key;
    },
    async getSignedUrl(key) {
      return signedUrlSchema.parse(await callFunction('signReceiptDownload', { key }));
    },
    async remove(key) {
      await callFunction('removeReceipt', { key });
    },
  };
}
