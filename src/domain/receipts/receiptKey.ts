import { z } from 'zod';

/** `<userId>/<itemId>/<uuid>.jpg`. No segment can be `..` or need escaping in a URL. */
export const receiptKeySchema = z.string().regex(/^[\w-]+\/[\w-]+\/[0-9a-f-]{36}\.jpg$/);

/** Returns the prefix of every key of `userId`, or only of those of `itemId`. */
export function getReceiptPrefix(userId: string, itemId?: string): string {
  return itemId === undefined ? `${userId}/` : `${userId}/${itemId}/`;
}

export function createReceiptKey(userId: string, itemId: string, uuid: string): string {
  return `${getReceiptPrefix(userId, itemId)}${uuid}.jpg`;
}

export function parseReceiptKey(key: string): Record<'userId' | 'itemId' | 'fileName', string> {
  const [userId = '', itemId = '', fileName = ''] = key.split('/');
  return { userId, itemId, fileName };
}
