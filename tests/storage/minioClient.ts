import { setTimeout as delay } from 'node:timers/promises';
import { getConfiguredBucket } from '../../functions/src/receipts/getConfiguredBucket';
import { createReceiptStore } from '../../src/api/createReceiptStore';
import type { FirebaseClient } from '../../src/api/firebaseClient';
import { RECEIPT_CONTENT_TYPE } from '../../src/domain/receipts/limits';
import type { Photo } from '../../src/types/receipts';
import { encodeDataUri } from '../support/receiptFixtures';

const POLL_INTERVAL_MS = 100;
const REMOVAL_TIMEOUT_MS = 20_000;

function requireBucket() {
  const configuredBucket = getConfiguredBucket(process.env);
  if (!configuredBucket) {
    throw new Error('S3_BUCKET_URL must be set; run these tests with `npm run test:storage`');
  }
  return configuredBucket;
}

/** The bucket that the Functions emulator uses. */
export const bucket = requireBucket();

async function fetchBytes(url: string, request?: RequestInit) {
  const response = await fetch(url, request);
  const bytes = Buffer.from(await response.arrayBuffer());
  if (!response.ok) {
    throw new Error(`the request returned status ${response.status}`);
  }
  return bytes;
}

export async function fetchUrl(url: string) {
  return encodeDataUri(await fetchBytes(url));
}

export async function putPhoto(url: string, photo: Photo, contentType = RECEIPT_CONTENT_TYPE) {
  const body = await fetchBytes(photo.uri);
  await fetchBytes(url, { method: 'PUT', headers: { 'Content-Type': contentType }, body });
}

/** Returns the phone's adapter, with Node's `fetch` as its upload function. */
export function createMinioReceiptStore(client: FirebaseClient) {
  return createReceiptStore(client, (url, photo) => putPhoto(url, photo));
}

/** Polls, because S3 has no listener. */
export async function waitForObjectRemoval(key: string) {
  const signal = AbortSignal.timeout(REMOVAL_TIMEOUT_MS);
  while ((await bucket.listKeys(key)).length > 0) {
    await delay(POLL_INTERVAL_MS, undefined, { signal });
  }
}
