import type { TimeZone } from '../dates/timeZone';
import { getDueDate } from '../items/dueDate';
import { isCompleted } from '../items/item';
import { isItem, type RecordKey, type RecordType, type SyncedRecord } from './syncedRecord';

const COLLECTION_IDS = {
  reminder: 'reminders',
  warranty: 'warranties',
  completion: 'completions',
  settings: 'settings',
} as const;

export function getCollectionPath(userId: string, type: RecordType): string {
  return type === 'user' ? 'users' : `users/${userId}/${COLLECTION_IDS[type]}`;
}

export function getDocumentPath(userId: string, { type, id }: RecordKey): string {
  return `${getCollectionPath(userId, type)}/${id}`;
}

export function getNotificationLogPath(userId: string): string {
  return `users/${userId}/notificationLog`;
}

/**
 * Returns the Firestore document of `record`: the record plus the fields that serve only queries,
 * which the record's schema strips again. `serverTime` is the SDK's server timestamp sentinel.
 */
export function createDocumentData(
  record: SyncedRecord,
  timeZone: TimeZone,
  serverTime: unknown,
): Record<string, unknown> {
  const data = { ...record, syncedAt: serverTime };
  if (isItem(record)) {
    return { ...data, dueDate: isCompleted(record) ? null : getDueDate(record, timeZone) };
  }
  return record.type === 'settings' ? { ...data, nextNotificationAt: serverTime } : data;
}
