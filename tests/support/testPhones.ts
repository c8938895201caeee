import { setImmediate } from 'node:timers/promises';
import { addListener } from '@reduxjs/toolkit';
import { deviceTimeZone } from '../../src/domain/dates/timeZone';
import { getDueDate } from '../../src/domain/items/dueDate';
import type { RecordType } from '../../src/domain/records/syncedRecord';
import { selectItemById } from '../../src/store/items/itemSelectors';
import { restoreSession, startSession } from '../../src/store/session/sessionThunks';
import { pendingOpDropped } from '../../src/store/sync/syncSlice';
import type { AppStore } from '../../src/store/types';
import { TEST_USER_ID } from './builders';
import {
  createTestPhone,
  createTestStore,
  startSyncedSession,
  TEST_USER,
  type TestStoreOptions,
} from './createTestStore';
import { createMemoryStorage } from './memoryStorage';

export type TestPhone = ReturnType<typeof createTestPhone<object>>;

/** Waits until the stores are idle: the in-memory services need only microtasks. */
export function flushMicrotasks() {
  return setImmediate();
}

/** Returns two phones of the same account. */
export async function createTwoPhones(options: TestStoreOptions<object> = {}) {
  const phoneA = await createTestStore(options);
  const phoneB = createTestPhone(phoneA.server);
  await startSyncedSession(phoneB.store);
  phoneB.setOnline(options.isOnline ?? true);
  return { phoneA, phoneB };
}

/** Kills the app, and launches it again offline on what its storage holds at this moment. */
export async function relaunchOffline(phone: TestPhone): Promise<TestPhone> {
  const storage = createMemoryStorage(phone.services.storage.entries);
  phone.setOnline(false);
  const relaunched = createTestPhone(phone.server, { storage });
  relaunched.setOnline(false);
  relaunched.setNow(phone.services.device.getNow());
  await relaunched.store.dispatch(restoreSession());
  await relaunched.store.dispatch(startSession(TEST_USER));
  return relaunched;
}

/** Brings `phones` online in order, and lets each one sync before the next. */
export async function reconnectPhones(...phones: TestPhone[]) {
  for (const phone of phones) {
    phone.setOnline(true);
    phone.triggerForeground();
    await flushMicrotasks();
  }
}

/** Lets the next transaction commit, and then fail as if its response had been lost. */
export function loseNextAcknowledgement({ services: { remoteStore } }: TestPhone) {
  const { runTransaction } = remoteStore;
  remoteStore.runTransaction = async (...args) => {
    remoteStore.runTransaction = runTransaction;
    await runTransaction(...args);
    throw new Error('the response was lost');
  };
}

export function getShownItem({ store }: { store: AppStore }, id: string) {
  return selectItemById(store.getState(), id);
}

export function getShownDueDate(phone: { store: AppStore }, id: string) {
  const item = getShownItem(phone, id);
  return item && getDueDate(item, deviceTimeZone);
}

/** Returns the server's records of `type`, without tombstones. */
export function getLiveRecords({ server }: TestPhone, type: RecordType) {
  return server.getRecords(TEST_USER_ID, type).filter(record => !record.deleted);
}

/** Returns an array that receives the `itemName` of each later `pendingOpDropped`. */
export function collectDroppedItemNames({ store }: { store: AppStore }) {
  const itemNames: (string | null)[] = [];
  store.dispatch(
    addListener({
      actionCreator: pendingOpDropped,
      effect: action => {
        itemNames.push(action.payload.itemName);
      },
    }),
  );
  return itemNames;
}
