import { z } from 'zod';
import { createS3Bucket } from './createS3Bucket';
import type { ReceiptBucket } from './ReceiptBucket';

const environmentSchema = z.object({
  S3_BUCKET_URL: z.url(),
  S3_REGION: z.string().min(1),
  S3_ACCESS_KEY_ID: z.string().min(1),
  S3_SECRET_ACCESS_KEY: z.string().min(1),
});

/**
 * Returns null when `S3_BUCKET_URL` is unset. Throws when it is set and another setting is missing,
 * so that a deletion never skips a bucket that exists.
 */
export function getConfiguredBucket(
  environment: Record<string, string | undefined>,
): ReceiptBucket | null {
  if (!environment.S3_BUCKET_URL) {
    return null;
  }
  const settings = environmentSchema.parse(environment);
  return createS3Bucket({
    bucketUrl: settings.S3_BUCKET_URL,
    region: settings.S3_REGION,
    accessKeyId: settings.S3_ACCESS_KEY_ID,
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
  });
}
