import { buildReminder, TEST_USER_ID } from '../../../tests/support/builders';
import { createTestStore } from '../../../tests/support/createTestStore';
import {
  flushMicrotasks,
  getShownItem,
  reconnectPhones,
  relaunchOffline,
  type TestPhone,
} from '../../../tests/support/testPhones';
import { createMemoryStorage } from '../../../tests/support/memoryStorage';
import { markDone } from '../history/completionThunks';
import { selectItems } from '../items/itemSelectors';
import { deleteItem, updateReminder } from '../items/itemThunks';
import { endSession } from '../session/sessionThunks';
import { applyServerUpdate } from './applyServerUpdate';
import { selectPendingOps } from './recordsSlice';

jest.useFakeTimers({ doNotFake: ['setImmediate'] });

const reminder = buildReminder();
const receiveSnapshot = applyServerUpdate(TEST_USER_ID, { records: [{ ...reminder }] });

it.each([
  ['queued', false],
  ['acknowledged', true],
])('keeps a rename that is %s when an older snapshot arrives', async (_state, isOnline) => {
  const phone = await createTestStore({ items: [reminder], isOnline });
  await phone.store.dispatch(updateReminder(reminder.id, { name: 'Renamed' }));
  await flushMicrotasks();

  await phone.store.dispatch(receiveSnapshot);

  expect(getShownItem(phone, reminder.id)).toMatchObject({ name: 'Renamed' });
});

it('writes nothing for an identical snapshot', async () => {
  const { store, services } = await createTestStore({ items: [reminder] });
  await flushMicrotasks();
  const multiSet = jest.spyOn(services.storage, 'multiSet');
  const runTransaction = jest.spyOn(services.remoteStore, 'runTransaction');

  await store.dispatch(receiveSnapshot);

  expect(multiSet).not.toHaveBeenCalled();
  expect(runTransaction).not.toHaveBeenCalled();
});

it('fetches a record again that storage refused, although a later one was cached', async () => {
  const phone = await createTestStore();
  phone.services.storage.isFull = true;
  phone.server.writeRecords([reminder]);
  await flushMicrotasks();
  phone.services.storage.isFull = false;
  phone.server.writeRecords([buildReminder()]);
  await flushMicrotasks();

  const relaunched = await relaunchOffline(phone);
  await reconnectPhones(relaunched);

  expect(selectItems(relaunched.store.getState())).toHaveLength(2);
});

it('erases the content and the history of a deleted reminder from the cache', async () => {
  const { store, services } = await createTestStore({ items: [{ ...reminder, name: 'Private' }] });
  await store.dispatch(markDone(reminder.id, { note: 'Private' }));
  await flushMicrotasks();

  await store.dispatch(deleteItem(reminder.id));
  await flushMicrotasks();

  expect([...services.storage.entries.values()].join()).not.toContain('Private');
});

it('caches no completion that is acknowledged together with the delete of its reminder', async () => {
  const phone = await createTestStore({ items: [reminder], isOnline: false });
  await phone.store.dispatch(markDone(reminder.id, { note: 'Private' }));
  await phone.store.dispatch(deleteItem(reminder.id));

  await reconnectPhones(phone);

  expect([...phone.services.storage.entries.values()].join()).not.toContain('Private');
});

it('ignores an answer that arrives after sign-out', async () => {
  const { store, services } = await createTestStore();
  await store.dispatch(endSession({ clearLocalData: true }));

  await store.dispatch(receiveSnapshot);

  expect(selectItems(store.getState())).toEqual([]);
  expect([...services.storage.entries.keys()].join()).not.toContain(reminder.id);
});

describe('a kill after any single storage write', () => {
  /** Applies `answer`, and returns one relaunched phone for the storage before each write. */
  async function relaunchAtEachWrite(
    phone: TestPhone,
    answer: Parameters<typeof applyServerUpdate>[1],
  ) {
    const { storage } = phone.services;
    const killedPhones: TestPhone[] = [];
    for (const methodName of ['multiSet', 'multiRemove'] as const) {
      const write = storage[methodName];
      jest.spyOn(storage, methodName).mockImplementation(entries => {
        const services = { ...phone.services, storage: createMemoryStorage(storage.entries) };
        killedPhones.push({ ...phone, services });
        return write(entries);
      });
    }
    await phone.store.dispatch(applyServerUpdate(TEST_USER_ID, answer));
    return Promise.all([...killedPhones, phone].map(relaunchOffline));
  }

  it('loses no acknowledged change', async () => {
    const phone = await createTestStore({ items: [reminder], isOnline: false });
    await phone.store.dispatch(updateReminder(reminder.id, { name: 'Renamed' }));
    const records = selectItems(phone.store.getState());
    const settledOpIds = selectPendingOps(phone.store.getState()).map(op => op.id);

    const relaunchedPhones = await relaunchAtEachWrite(phone, { records, settledOpIds });

    for (const relaunched of relaunchedPhones) {
      expect(getShownItem(relaunched, reminder.id)).toMatchObject({ name: 'Renamed' });
    }
  });

  it('loses no received record', async () => {
    const phone = await createTestStore({ isOnline: false });
    phone.server.writeRecords([reminder]);
    const cursors = { reminder: phone.server.getCommitCount() };

    const relaunchedPhones = await relaunchAtEachWrite(phone, { records: [reminder], cursors });
    await reconnectPhones(...relaunchedPhones);

    for (const relaunched of relaunchedPhones) {
      expect(getShownItem(relaunched, reminder.id)).toEqual(reminder);
    }
  });
});
