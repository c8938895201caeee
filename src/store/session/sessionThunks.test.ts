import {
  buildCompletion,
  buildReminder,
  buildSettings,
  buildWarranty,
} from '../../../tests/support/builders';
import {
  createTestPhone,
  createTestStore,
  startSyncedSession,
  TEST_USER,
} from '../../../tests/support/createTestStore';
import { createMemoryServer } from '../../../tests/support/memoryServer';
import {
  collectDroppedItemNames,
  flushMicrotasks,
  getLiveRecords,
  getShownItem,
  reconnectPhones,
  relaunchOffline,
  type TestPhone,
} from '../../../tests/support/testPhones';
import { findKeys } from '../../sync/storedValues';
import { selectHistory } from '../history/historySelectors';
import { loadCompletions } from '../history/historyThunks';
import { selectItems } from '../items/itemSelectors';
import { createReminder, updateReminder } from '../items/itemThunks';
import { selectPendingOpCount, selectPendingOps } from '../records/recordsSlice';
import { selectSettings } from '../settings/settingsSelectors';
import { selectSession } from './sessionSlice';
import { endSession, restoreSession, startSession } from './sessionThunks';

jest.useFakeTimers({ doNotFake: ['setImmediate'] });

const OTHER_USER = { ...TEST_USER, id: 'other-user' };
const reminder = buildReminder();
const warranty = buildWarranty();

async function createPhoneWithUnsentRename() {
  const phone = await createTestStore({ items: [reminder, warranty], isOnline: false });
  await phone.store.dispatch(updateReminder(reminder.id, { name: 'Renamed' }));
  return phone;
}

/** The server of the returned phone is empty, so whatever it shows comes from storage. */
function createPhoneWithStorageOf({ services: { storage } }: TestPhone) {
  return createTestPhone(createMemoryServer(), { storage });
}

function replaceEntry({ services: { storage } }: TestPhone, id: string, json: string) {
  const [key] = [...storage.entries.keys()].filter(candidate => candidate.endsWith(id));
  storage.entries.set(key, json);
}

describe('restoreSession', () => {
  it('is signed out when no user is stored', async () => {
    const { store } = await createTestStore({ isSignedIn: false });

    expect(selectSession(store.getState())).toEqual({ status: 'signedOut', user: null });
  });

  it('shows the list, settings and viewed history before auth or the network answers', async () => {
    const settings = buildSettings({ theme: 'dark' });
    const completions = [buildCompletion({ reminderId: reminder.id })];
    const phone = await createTestStore({ items: [reminder], completions, settings });
    await phone.store.dispatch(loadCompletions(reminder.id));
    const { store } = createPhoneWithStorageOf(phone);

    await store.dispatch(restoreSession());

    expect(selectSession(store.getState())).toEqual({ status: 'signedIn', user: TEST_USER });
    expect(selectItems(store.getState())).toEqual([reminder]);
    expect(selectSettings(store.getState())).toEqual(settings);
    expect(selectHistory(store.getState(), reminder.id).completions).toEqual(completions);
  });

  it('changes nothing when it is called again', async () => {
    const { store } = await createPhoneWithUnsentRename();
    const { records } = store.getState();

    await store.dispatch(restoreSession());

    expect(store.getState().records).toBe(records);
  });

  it('leaves the restoring status when storage cannot be read', async () => {
    const { store, services } = createTestPhone(createMemoryServer());
    jest.spyOn(services.storage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));

    await expect(store.dispatch(restoreSession())).rejects.toThrow('I/O error');

    expect(selectSession(store.getState()).status).toBe('signedOut');
  });

  it('keeps 3 cached items and a fourth that was created offline', async () => {
    const phone = await createTestStore({
      items: [reminder, warranty, buildReminder()],
      isOnline: false,
    });
    await phone.store.dispatch(createReminder(buildReminder()));
    const relaunched = await relaunchOffline(phone);
    const itemCounts = new Set<number>();
    relaunched.store.subscribe(() =>
      itemCounts.add(selectItems(relaunched.store.getState()).length),
    );

    await reconnectPhones(relaunched);

    expect([...itemCounts]).toEqual([4]);
    expect([
      ...getLiveRecords(phone, 'reminder'),
      ...getLiveRecords(phone, 'warranty'),
    ]).toHaveLength(4);
  });

  it.each(['{"type":"warr', '{"type":"warranty"}', 'null', ''])(
    'fetches the unreadable record %j again and keeps the PendingOps',
    async json => {
      const phone = await createPhoneWithUnsentRename();
      replaceEntry(phone, warranty.id, json);

      const relaunched = await relaunchOffline(phone);
      await reconnectPhones(relaunched);

      expect(getShownItem(relaunched, warranty.id)).toEqual(warranty);
      expect(getLiveRecords(phone, 'reminder')).toMatchObject([{ name: 'Renamed' }]);
    },
  );

  it('reports an unreadable PendingOp and keeps the others', async () => {
    const phone = await createPhoneWithUnsentRename();
    await phone.store.dispatch(updateReminder(reminder.id, { notes: 'Kept' }));
    replaceEntry(phone, selectPendingOps(phone.store.getState())[0].id, '{');
    const relaunched = createPhoneWithStorageOf(phone);
    const droppedItemNames = collectDroppedItemNames(relaunched);

    await relaunched.store.dispatch(restoreSession());

    expect(droppedItemNames).toEqual([null]);
    expect(getShownItem(relaunched, reminder.id)).toMatchObject({ notes: 'Kept' });
  });
});

describe('startSession', () => {
  it('creates the User and Settings documents of a new account', async () => {
    const phone = await createTestStore();

    expect(getLiveRecords(phone, 'user')).toMatchObject([TEST_USER]);
    expect(getLiveRecords(phone, 'settings')).toMatchObject([buildSettings()]);
  });

  it('subscribes only once when it is called again', async () => {
    const { store, services } = await createTestStore();
    const subscribe = jest.spyOn(services.remoteStore, 'subscribe');

    await store.dispatch(startSession(TEST_USER));

    expect(subscribe).not.toHaveBeenCalled();
  });

  it('asks only for the changes after the stored cursor', async () => {
    const { store, services } = createPhoneWithStorageOf(
      await createTestStore({ items: [reminder] }),
    );
    const subscribe = jest.spyOn(services.remoteStore, 'subscribe');

    await store.dispatch(startSession(TEST_USER));

    expect(subscribe).toHaveBeenCalledWith(
      TEST_USER.id,
      expect.objectContaining({ type: 'reminder', cursor: 1 }),
    );
  });

  it('writes nothing on a launch without changes', async () => {
    const phone = await createTestStore({ items: [reminder] });
    const commitCount = phone.server.getCommitCount();

    await reconnectPhones(await relaunchOffline(phone));

    expect(phone.server.getCommitCount()).toBe(commitCount);
  });

  it('neither shows nor sends the data of the previous account', async () => {
    const phone = await createPhoneWithUnsentRename();

    await phone.store.dispatch(startSession(OTHER_USER));
    await reconnectPhones(phone);

    expect(selectItems(phone.store.getState())).toEqual([]);
    expect(getLiveRecords(phone, 'reminder')).toEqual([reminder]);
  });
});

describe('endSession', () => {
  it('clears the store and the storage on sign-out', async () => {
    const { store, services } = await createPhoneWithUnsentRename();

    await store.dispatch(endSession({ clearLocalData: true }));

    expect(selectItems(store.getState())).toEqual([]);
    expect(selectPendingOpCount(store.getState())).toBe(0);
    expect(await findKeys(services.storage, 'sync/')).toEqual([]);
  });

  it('stays signed out on the launch after an expired session', async () => {
    const phone = await createPhoneWithUnsentRename();
    await phone.store.dispatch(endSession({ clearLocalData: false }));
    const { store } = createPhoneWithStorageOf(phone);

    await store.dispatch(restoreSession());

    expect(selectSession(store.getState()).status).toBe('signedOut');
  });

  it('sends the PendingOps of an expired session when the same user signs in again', async () => {
    const phone = await createPhoneWithUnsentRename();
    await phone.store.dispatch(endSession({ clearLocalData: false }));
    await reconnectPhones(phone);

    await startSyncedSession(phone.store);

    expect(getLiveRecords(phone, 'reminder')).toMatchObject([{ name: 'Renamed' }]);
  });

  it('unsubscribes from the server', async () => {
    const { store, services } = await createTestStore({ isSignedIn: false });
    const unsubscribe = jest.fn();
    jest.spyOn(services.remoteStore, 'subscribe').mockReturnValue(unsubscribe);
    await store.dispatch(startSession(TEST_USER));

    await store.dispatch(endSession({ clearLocalData: true }));
    await flushMicrotasks();

    expect(unsubscribe).toHaveBeenCalledTimes(3);
  });
});
