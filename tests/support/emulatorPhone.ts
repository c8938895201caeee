import { createRemoteStore } from '../../src/api/createRemoteStore';
import { selectHasReceivedItems } from '../../src/store/sync/syncSlice';
import { createTestPhone, startSyncedSession } from './createTestStore';
import { createSignedInClient } from './emulatorClient';
import { createMemoryServer } from './memoryServer';
import { createMemoryStorage } from './memoryStorage';
import type { TestUser } from './testUser';
import { waitForState } from './waitForState';

/** Returns a test phone whose remote store is the real one, connected to the emulators. */
export async function createEmulatorPhone(user: TestUser, storage = createMemoryStorage()) {
  const client = await createSignedInClient(user);
  const remoteStore = createRemoteStore(client);
  const { store, services, setOnline, setNow } = createTestPhone(createMemoryServer(), {
    storage,
    remoteStore,
  });

  async function launchApp() {
    await startSyncedSession(store, { id: user.uid, email: user.email, authProvider: 'email' });
    await waitForState(store, selectHasReceivedItems);
  }

  return { client, remoteStore, storage, store, services, setOnline, setNow, launchApp };
}
