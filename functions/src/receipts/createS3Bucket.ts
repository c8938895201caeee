import { AwsClient } from 'aws4fetch';
import { XMLParser } from 'fast-xml-parser';
import trimEnd from 'lodash/trimEnd';
import moment from 'moment';
import { z } from 'zod';
import { RECEIPT_CONTENT_TYPE, SIGNED_URL_LIFETIME_MS } from '../../../src/domain/receipts/limits';
import type { SignedUrl } from '../../../src/domain/receipts/signedUrl';
import type { ReceiptBucket } from './ReceiptBucket';

const REQUEST_TIMEOUT_MS = 15_000;
const RETRY_COUNT = 3;
const SIGNATURE_TIME_FORMAT = 'YYYYMMDD[T]HHmmss[Z]';

interface S3Settings {
  /** The bucket's address, in path style or virtual-hosted style. */
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

const listingParser = new XMLParser({ isArray: tagName => tagName === 'Contents' });
const listingSchema = z.object({
  ListBucketResult: z.object({ Contents: z.array(z.object({ Key: z.string() })).default([]) }),
});

export function createS3Bucket({ bucketUrl, ...credentials }: S3Settings): ReceiptBucket {
  const client = new AwsClient({ ...credentials, service: 's3', retries: RETRY_COUNT });
  const baseUrl = trimEnd(bucketUrl, '/');

  async function signUrl(key: string, now: number, request: RequestInit): Promise<SignedUrl> {
    const datetime = moment.utc(now).format(SIGNATURE_TIME_FORMAT);
    const { url } = await client.sign(
      `${baseUrl}/${key}?X-Amz-Expires=${SIGNED_URL_LIFETIME_MS / 1000}`,
      // Without `allHeaders`, the signature omits Content-Length and Content-Type.
      { ...request, aws: { signQuery: true, allHeaders: true, datetime } },
    );
    return { url, expiresAt: now + SIGNED_URL_LIFETIME_MS };
  }

  async function sendRequest(method: string, path: string): Promise<string> {
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    const response = await client.fetch(`${baseUrl}/${path}`, { method, signal });
    const body = await response.text();
    if (!response.ok) {
      throw new Error(`S3 ${method} ${path} returned status ${response.status}: ${body}`);
    }
    return body;
  }

  return {
    signUpload: (key, byteCount, now) =>
      signUrl(key, now, {
        method: 'PUT',
        headers: { 'Content-Type': RECEIPT_CONTENT_TYPE, 'Content-Length': String(byteCount) },
      }),
    signDownload: (key, now) => signUrl(key, now, { method: 'GET' }),
    async listKeys(prefix) {
      const xml = await sendRequest('GET', `?list-type=2&prefix=${encodeURIComponent(prefix)}`);
      const { Contents } = listingSchema.parse(listingParser.parse(xml)).ListBucketResult;
      return Contents.map(entry => entry.Key);
    },
    async removeObject(key) {
      await sendRequest('DELETE', key);
    },
  };
}
