import { type MorningLog, morningLogSchema } from '../../domain/notifications/morningLog';
import { parseStoredValue } from '../../sync/storedValues';
import type { KeyValueStorage } from '../../types/sync';

const PUSH_USER_KEY = 'notifications/v1/pushUserId';
const MORNING_LOG_KEY = 'notifications/v1/morningLog';

/** Returns true when the server accepted this phone's latest registration for `userId`. */
export async function hasPushRegistration(
  storage: KeyValueStorage,
  userId: string,
): Promise<boolean> {
  return (await storage.getItem(PUSH_USER_KEY)) === userId;
}

/** Stores the account whose pushes this phone receives; null for none. */
export function savePushUserId(storage: KeyValueStorage, userId: string | null): Promise<void> {
  return userId === null
    ? storage.removeItem(PUSH_USER_KEY)
    : storage.setItem(PUSH_USER_KEY, userId);
}

export async function loadMorningLog(storage: KeyValueStorage): Promise<MorningLog> {
  return parseStoredValue(await storage.getItem(MORNING_LOG_KEY), morningLogSchema) ?? {};
}

export function saveMorningLog(storage: KeyValueStorage, log: MorningLog): Promise<void> {
  return storage.setItem(MORNING_LOG_KEY, JSON.stringify(log));
}

export function clearNotificationStorage(storage: KeyValueStorage): Promise<void> {
  return storage.multiRemove([PUSH_USER_KEY, MORNING_LOG_KEY]);
}
