import { type User, userSchema } from '../domain/records/user';
import type { KeyValueStorage } from '../types/sync';
import { findKeys, getUserPrefix, parseStoredValue, removeKeys } from './storedValues';

const SESSION_USER_KEY = 'session/v1/user';

export async function loadSessionUser(storage: KeyValueStorage): Promise<User | null> {
  return parseStoredValue(await storage.getItem(SESSION_USER_KEY), userSchema);
}

export function saveSessionUser(storage: KeyValueStorage, user: User): Promise<void> {
  return storage.setItem(SESSION_USER_KEY, JSON.stringify(user));
}

export function removeSessionUser(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(SESSION_USER_KEY);
}

/** Removes the cache and the PendingOps of `userId`. */
export async function removeUserData(storage: KeyValueStorage, userId: string): Promise<void> {
  await removeKeys(storage, await findKeys(storage, getUserPrefix(userId)));
}
