import { randomUUID } from 'node:crypto';
import { deleteApp, getApps } from 'firebase/app';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { EMULATOR_FIREBASE_OPTIONS, EMULATOR_HOST } from '../../dev/emulatorConfig';
import { createFirebaseClient } from '../../src/api/firebaseClient';
import type { TestUser } from './testUser';

export function createSignedOutClient() {
  return createFirebaseClient({
    options: EMULATOR_FIREBASE_OPTIONS,
    persistence: inMemoryPersistence,
    emulatorHost: EMULATOR_HOST,
    appName: randomUUID(),
  });
}

export async function createSignedInClient(user: TestUser) {
  const client = createSignedOutClient();
  await signInWithEmailAndPassword(client.auth, user.email, user.password);
  return client;
}

/** Closes the connections of every client, so that Jest can exit. */
export async function deleteClients() {
  await Promise.all(getApps().map(deleteApp));
}
