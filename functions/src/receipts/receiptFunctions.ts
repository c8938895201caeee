import { randomUUID } from 'node:crypto';
import { onDocumentUpdated } from 'firebase-functions/firestore';
import {
  type CallableOptions,
  type CallableRequest,
  HttpsError,
  onCall,
} from 'firebase-functions/https';
import { z } from 'zod';
import { recordIdSchema } from '../../../src/domain/items/recordMetadata';
import { MAX_RECEIPT_BYTES } from '../../../src/domain/receipts/limits';
import {
  createReceiptKey,
  parseReceiptKey,
  receiptKeySchema,
} from '../../../src/domain/receipts/receiptKey';
import type { SignedUpload, SignedUrl } from '../../../src/domain/receipts/signedUrl';
import { requireActiveUser } from '../account/requireActiveUser';
import { parseRequestData } from '../parseRequestData';
import type { ReceiptBucket } from './ReceiptBucket';
import { removeItemReceipts, removeUnreferencedReceipt } from './removeReceipts';

export interface ReceiptDependencies {
  /** Every function that calls `getBucket` must list these in its options. */
  secrets: NonNullable<CallableOptions['secrets']>;
  /** Called per request, because secrets are readable only then. Null when none is configured. */
  getBucket(): ReceiptBucket | null;
}

const uploadRequestSchema = z.object({
  itemId: recordIdSchema,
  byteCount: z.int().min(1).max(MAX_RECEIPT_BYTES),
});
const keyRequestSchema = z.object({ key: receiptKeySchema });

async function requireOwnKey(request: CallableRequest): Promise<string> {
  const userId = await requireActiveUser(request);
  const { key } = parseRequestData(keyRequestSchema, request);
  if (parseReceiptKey(key).userId !== userId) {
    throw new HttpsError('permission-denied', `key must start with ${userId}/`);
  }
  return key;
}

export function createReceiptFunctions({ secrets, getBucket }: ReceiptDependencies): object {
  function requireBucket(): ReceiptBucket {
    const bucket = getBucket();
    if (!bucket) {
      throw new HttpsError('failed-precondition', 'S3_BUCKET_URL must be set');
    }
    return bucket;
  }

  return {
    signReceiptUpload: onCall({ secrets }, async (request): Promise<SignedUpload> => {
      const userId = await requireActiveUser(request);
      const { itemId, byteCount } = parseRequestData(uploadRequestSchema, request);
      const key = createReceiptKey(userId, itemId, randomUUID());
      return { key, ...(await requireBucket().signUpload(key, byteCount, Date.now())) };
    }),

    signReceiptDownload: onCall({ secrets }, async (request): Promise<SignedUrl> => {
      const key = await requireOwnKey(request);
      return requireBucket().signDownload(key, Date.now());
    }),

    removeReceipt: onCall({ secrets }, async request => {
      const key = await requireOwnKey(request);
      await removeUnreferencedReceipt(getBucket(), key);
    }),

    cleanUpReceipts: onDocumentUpdated(
      { document: 'users/{userId}/warranties/{itemId}', secrets, retry: true },
      async ({ data, params }) => {
        const previousKey: string | null | undefined = data?.before.get('receiptKey');
        if (data?.after.get('deleted') === true) {
          await removeItemReceipts(getBucket(), params.userId, params.itemId);
        } else if (previousKey && previousKey !== data?.after.get('receiptKey')) {
          // The item's other objects stay: one may belong to a change that is queued on a phone.
          await removeUnreferencedReceipt(getBucket(), previousKey);
        }
      },
    ),
  };
}
