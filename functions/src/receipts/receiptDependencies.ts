import { defineSecret } from 'firebase-functions/params';
import { getConfiguredBucket } from './getConfiguredBucket';
import type { ReceiptDependencies } from './receiptFunctions';

export function createReceiptDependencies(): ReceiptDependencies {
  return {
    secrets: [defineSecret('S3_SECRET_ACCESS_KEY')],
    getBucket: () => getConfiguredBucket(process.env),
  };
}
