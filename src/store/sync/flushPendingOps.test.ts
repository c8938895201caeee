import {
  buildOneTimeReminder,
  buildReminder,
  buildSettings,
  NOW,
} from '../../../tests/support/builders';
import { createTestStore, TEST_USER } from '../../../tests/support/createTestStore';
import {
  collectDroppedItemNames,
  flushMicrotasks,
  getLiveRecords,
  getShownItem,
  loseNextAcknowledgement,
  reconnectPhones,
  relaunchOffline,
} from '../../../tests/support/testPhones';
import { waitForState } from '../../../tests/support/waitForState';
import { HOUR_MS, MINUTE_MS } from '../../domain/dates/durations';
import { markDone } from '../history/completionThunks';
import { createReminder, deleteItem, updateReminder } from '../items/itemThunks';
import { selectPendingOpCount, selectPendingOps } from '../records/recordsSlice';
import { startSession } from '../session/sessionThunks';
import { updateSettings } from '../settings/settingsThunks';

const reminder = buildReminder({ name: 'Water filter' });
const otherReminder = buildReminder({ name: 'Tyres' });
const editNotes = updateReminder(reminder.id, { notes: 'Edited' });

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

describe('offline', () => {
  it('counts the unsent changes', async () => {
    const { store } = await createTestStore({ items: [reminder], isOnline: false });

    await store.dispatch(editNotes);
    await store.dispatch(markDone(reminder.id));
    await store.dispatch(updateSettings({ language: 'sr', isLanguageChosen: true }));

    expect(selectPendingOpCount(store.getState())).toBe(3);
  });

  it.each([
    ['a new account', undefined],
    ['an account with another time zone', buildSettings({ timezone: 'Asia/Tokyo' })],
    ['an account with another device language', buildSettings({ language: 'sr' })],
  ])('does not count the ops that initialize %s', async (_name, settings) => {
    const { store, services } = await createTestStore({ settings, isSignedIn: false });
    services.network.setOnline(false);

    await store.dispatch(startSession(TEST_USER));
    await waitForState(store, state =>
      selectPendingOps(state).some(op => op.entity === 'settings'),
    );

    expect(selectPendingOpCount(store.getState())).toBe(0);
  });

  it('keeps the order of the ops across a relaunch', async () => {
    const phone = await createTestStore({ items: [reminder], isOnline: false });
    for (let intervalDays = 1; intervalDays <= 12; intervalDays++) {
      await phone.store.dispatch(updateReminder(reminder.id, { intervalDays }));
    }

    const relaunched = await relaunchOffline(phone);

    expect(selectPendingOps(relaunched.store.getState())).toEqual(
      selectPendingOps(phone.store.getState()),
    );
  });

  it('stores a 5-minute reminder that syncs an hour later', async () => {
    const phone = await createTestStore({ isOnline: false });
    const dueAt = NOW + 5 * MINUTE_MS;
    await phone.store.dispatch(createReminder(buildOneTimeReminder({ dueAt })));

    phone.setNow(NOW + HOUR_MS);
    phone.setOnline(true);
    await flushMicrotasks();

    expect(getLiveRecords(phone, 'reminder')).toMatchObject([{ dueAt }]);
  });
});

describe('when the phone is online and the server is unreachable', () => {
  async function createPhoneWithFailedFlush() {
    const phone = await createTestStore({ items: [reminder] });
    phone.services.remoteStore.setReachable(false);
    await phone.store.dispatch(editNotes);
    await flushMicrotasks();
    return phone;
  }

  it('never counts a failure as a try', async () => {
    const { store } = await createPhoneWithFailedFlush();

    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(selectPendingOps(store.getState())).toMatchObject([{ tries: 0 }]);
  });

  it.each([
    [999, 0],
    [1000, 1],
    [7000, 3],
    [63_000, 6],
    [183_000, 8],
  ])('has retried after %i ms %i times', async (elapsedMs, retryCount) => {
    const { services } = await createPhoneWithFailedFlush();
    const runTransaction = jest.spyOn(services.remoteStore, 'runTransaction');

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(runTransaction).toHaveBeenCalledTimes(retryCount);
  });

  it('retries at once on foreground', async () => {
    const phone = await createPhoneWithFailedFlush();
    phone.services.remoteStore.setReachable(true);

    phone.triggerForeground();
    await flushMicrotasks();

    expect(getLiveRecords(phone, 'reminder')).toMatchObject([{ notes: 'Edited' }]);
  });

  it('saves at once when the write never settles, and creates one document after a relaunch', async () => {
    const phone = await createTestStore();
    jest.spyOn(phone.services.remoteStore, 'runTransaction').mockReturnValue(new Promise(() => {}));

    const id = await phone.store.dispatch(createReminder(reminder));
    await reconnectPhones(await relaunchOffline(phone));

    expect(getLiveRecords(phone, 'reminder')).toMatchObject([{ id }]);
  });

  it.each([
    ['create', createReminder(reminder)],
    ['update', editNotes],
    ['Done', markDone(reminder.id)],
    ['delete', deleteItem(reminder.id)],
  ])(
    'writes nothing when it repeats a %s whose acknowledgement was lost',
    async (_name, change) => {
      const phone = await createTestStore({ items: [reminder] });
      const initialCommitCount = phone.server.getCommitCount();
      loseNextAcknowledgement(phone);

      await phone.store.dispatch(change);
      await jest.advanceTimersByTimeAsync(MINUTE_MS);

      expect(phone.server.getCommitCount()).toBe(initialCommitCount + 1);
      expect(selectPendingOpCount(phone.store.getState())).toBe(0);
    },
  );
});

describe('when the rules refuse a write', () => {
  async function createRefusedPhone() {
    const phone = await createTestStore({ items: [reminder, otherReminder], isOnline: false });
    phone.services.remoteStore.refuseWrites(record => record.id !== otherReminder.id);
    return phone;
  }

  it('drops the op after 3 tries and shows the record of the server again', async () => {
    const phone = await createRefusedPhone();
    const runTransaction = jest.spyOn(phone.services.remoteStore, 'runTransaction');
    await phone.store.dispatch(editNotes);

    await reconnectPhones(phone);

    expect(runTransaction).toHaveBeenCalledTimes(3);
    expect(getShownItem(await relaunchOffline(phone), reminder.id)).toEqual(reminder);
  });

  it.each([
    ['create', createReminder(buildReminder({ name: 'New' })), 'New'],
    ['update', editNotes, 'Water filter'],
    ['Done', markDone(reminder.id), 'Water filter'],
    ['delete', deleteItem(reminder.id), 'Water filter'],
    ['settings change', updateSettings({ theme: 'dark' }), null],
  ])('reports the item name of a dropped %s', async (_name, change, itemName) => {
    const phone = await createRefusedPhone();
    const droppedItemNames = collectDroppedItemNames(phone);
    await phone.store.dispatch(change);

    await reconnectPhones(phone);

    expect(droppedItemNames).toEqual([itemName]);
  });

  it('keeps the count of tries across a relaunch', async () => {
    const phone = await createRefusedPhone();
    jest
      .spyOn(phone.services.remoteStore, 'runTransaction')
      .mockResolvedValueOnce({ status: 'refused' })
      .mockRejectedValue(new Error('the connection was lost'));
    await phone.store.dispatch(editNotes);
    await reconnectPhones(phone);

    const { store } = await relaunchOffline(phone);

    expect(selectPendingOps(store.getState())).toMatchObject([{ tries: 1 }]);
  });

  it('sends the ops of other records before and after it', async () => {
    const phone = await createRefusedPhone();
    await phone.store.dispatch(updateReminder(otherReminder.id, { name: 'Before' }));
    await phone.store.dispatch(editNotes);
    await phone.store.dispatch(updateReminder(otherReminder.id, { notes: 'After' }));

    await reconnectPhones(phone);

    expect(getLiveRecords(phone, 'reminder')).toMatchObject([
      reminder,
      { name: 'Before', notes: 'After' },
    ]);
  });
});
