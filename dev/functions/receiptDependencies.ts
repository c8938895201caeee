import { getConfiguredBucket } from '../../functions/src/receipts/getConfiguredBucket';
import type { ReceiptDependencies } from '../../functions/src/receipts/receiptFunctions';

/** Has a bucket only when the `S3_…` settings are in the environment. */
export function createDevReceiptDependencies(): ReceiptDependencies {
  return { secrets: [], getBucket: () => getConfiguredBucket(process.env) };
}
