import type { SeedData } from '../../dev/seedRecords';
import { createSettingsRecord } from '../../src/domain/records/syncedRecord';
import type { User } from '../../src/domain/records/user';
import { createAppStore } from '../../src/store/createAppStore';
import { clockTicked } from '../../src/store/device/clockSlice';
import { watchDeviceEvents } from '../../src/store/device/watchDevice';
import { selectServerRecords } from '../../src/store/records/recordsSlice';
import { restoreSession, startSession } from '../../src/store/session/sessionThunks';
import { flushPendingOps } from '../../src/store/sync/flushPendingOps';
import type { AppStore } from '../../src/store/types';
import type { Services } from '../../src/types/services';
import { NOW, TEST_USER_ID } from './builders';
import { createTestServices } from './createTestServices';
import { createMemoryNetwork } from './memoryNetwork';
import { createMemoryRemoteStore } from './memoryRemoteStore';
import { createMemoryServer, type MemoryServer } from './memoryServer';
import { createMemoryStorage } from './memoryStorage';
import { waitForState } from './waitForState';

export const TEST_USER: User = {
  id: TEST_USER_ID,
  email: 'test@example.com',
  authProvider: 'email',
};

export interface TestStoreOptions<Overrides = Partial<Services>> extends SeedData {
  /** When false, the phone goes offline after it has received the items and settings. */
  isOnline?: boolean;
  isSignedIn?: boolean;
  /** Replaces single services. */
  services?: Overrides;
}

/** Returns the real store over in-memory services, before its session is restored. */
export function createTestPhone<Overrides extends Partial<Services> = object>(
  server: MemoryServer,
  overrides?: Overrides,
) {
  const defaultServices = {
    ...createTestServices(),
    storage: createMemoryStorage(),
    network: createMemoryNetwork(),
    remoteStore: createMemoryRemoteStore(server),
  };
  const { device, network, remoteStore } = defaultServices;
  const services = Object.assign(defaultServices, overrides);
  const store = createAppStore(services);
  store.dispatch(watchDeviceEvents());

  function setOnline(isOnline: boolean) {
    remoteStore.setReachable(isOnline);
    network.setOnline(isOnline);
  }

  function setNow(now: number) {
    device.now = now;
    store.dispatch(clockTicked(now));
  }

  return { store, services, server, setOnline, setNow, triggerForeground: device.emitForeground };
}

/** Starts the session, and waits until the User and Settings documents exist. */
export async function startSyncedSession(store: AppStore, user = TEST_USER) {
  await store.dispatch(startSession(user));
  await waitForState(store, state => selectServerRecords(state).has(user.id));
  await store.dispatch(flushPendingOps());
}

/**
 * Returns a test phone that is signed in as `TEST_USER` at `NOW`, with the list ready and no
 * PendingOp. `completions` are only on the server until `loadCompletions` fetches them.
 */
export async function createTestStore<Overrides extends Partial<Services> = object>(
  options: TestStoreOptions<Overrides> = {},
) {
  const { items = [], completions = [], settings, isOnline = true, isSignedIn = true } = options;
  const server = createMemoryServer();
  server.writeRecords([...items, ...completions]);
  server.writeRecords(settings ? [createSettingsRecord(settings, TEST_USER_ID, NOW)] : []);

  const phone = createTestPhone(server, options.services);
  await phone.store.dispatch(restoreSession());
  if (isSignedIn) {
    await startSyncedSession(phone.store);
  }
  phone.setOnline(isOnline);
  return phone;
}
