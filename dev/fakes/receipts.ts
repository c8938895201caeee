import { MAX_RECEIPT_BYTES, SIGNED_URL_LIFETIME_MS } from '../../src/domain/receipts/limits';
import { ReceiptError } from '../../src/domain/receipts/ReceiptError';
import { createReceiptKey, parseReceiptKey } from '../../src/domain/receipts/receiptKey';
import type { Device } from '../../src/types/device';
import type { ReceiptFiles, ReceiptStore } from '../../src/types/receipts';

// In these fakes, a file's URI is a data URI, so it is also the file's content.

/** Data URIs by key. A `Map` keeps them in memory, and `createBrowserFileMap` across reloads. */
export interface FileMap {
  get(key: string): string | undefined | Promise<string | undefined>;
  keys(): Iterable<string> | Promise<Iterable<string>>;
  set(key: string, dataUri: string): unknown;
  delete(key: string): unknown;
}

interface FakeReceiptServer {
  /** Returns the store of one phone. `getUserId` returns null while that phone is signed out. */
  createStore(getUserId: () => Promise<string | null>): ReceiptStore;
  /** Returns the object that a signed link names. */
  fetchUrl(url: string): Promise<string>;
}

export function createFakeReceiptServer(
  objects: FileMap,
  { createId, getNow }: Pick<Device, 'createId' | 'getNow'>,
): FakeReceiptServer {
  const links = new Map<string, { key: string; expiresAt: number }>();

  function createStore(getUserId: () => Promise<string | null>): ReceiptStore {
    async function requireUserId(): Promise<string> {
      const userId = await getUserId();
      if (userId === null) {
        throw new Error('request.auth is required');
      }
      return userId;
    }

    async function assertOwnKey(key: string): Promise<void> {
      const userId = await requireUserId();
      if (parseReceiptKey(key).userId !== userId) {
        throw new Error(`key must start with ${userId}/`);
      }
    }

    return {
      async put(itemId, { uri, byteCount }, { onKeyIssued, onProgress } = {}) {
        const key = createReceiptKey(await requireUserId(), itemId, createId());
        if (byteCount > MAX_RECEIPT_BYTES) {
          throw new Error(`byteCount must be at most ${MAX_RECEIPT_BYTES}, received ${byteCount}`);
        }
        await onKeyIssued?.(key);
        await objects.set(key, uri);
        onProgress?.(1);
        return key;
      },
      async getSignedUrl(key) {
        await assertOwnKey(key);
        const url = `https://receipts.invalid/${key}?signature=${createId()}`;
        const expiresAt = getNow() + SIGNED_URL_LIFETIME_MS;
        links.set(url, { key, expiresAt });
        return { url, expiresAt };
      },
      async remove(key) {
        await assertOwnKey(key);
        await objects.delete(key);
      },
    };
  }

  async function fetchUrl(url: string): Promise<string> {
    const link = links.get(url);
    if (!link || link.expiresAt < getNow()) {
      throw new ReceiptError('linkRefused', 'the download returned status 403');
    }
    const dataUri = await objects.get(link.key);
    if (dataUri === undefined) {
      throw new Error('the download returned status 404');
    }
    return dataUri;
  }

  return { createStore, fetchUrl };
}

export function createFakeReceiptFiles(
  files: FileMap,
  fetchUrl: FakeReceiptServer['fetchUrl'],
): ReceiptFiles {
  async function saveCopy(key: string, dataUri: string): Promise<string> {
    await files.set(key, dataUri);
    return dataUri;
  }

  return {
    findUri: async key => (await files.get(key)) ?? null,
    saveCopy,
    download: async (key, url) => saveCopy(key, await fetchUrl(url)),
    readDataUri: async uri => uri,
    async remove(key) {
      await files.delete(key);
    },
    async removeAll(userId) {
      const keys = [...(await files.keys())].filter(key => parseReceiptKey(key).userId === userId);
      await Promise.all(keys.map(key => files.delete(key)));
    },
  };
}
