import { buildReminder, buildWarranty } from '../../../tests/support/builders';
import { createTestStore, TEST_USER } from '../../../tests/support/createTestStore';
import {
  flushMicrotasks,
  getShownItem,
  reconnectPhones,
  relaunchOffline,
} from '../../../tests/support/testPhones';
import { MINUTE_MS } from '../../domain/dates/durations';
import { markDone } from '../history/completionThunks';
import { applyServerUpdate } from '../records/applyServerUpdate';
import { startSession } from '../session/sessionThunks';
import { retrySync } from '../sync/retrySync';
import { selectItems, selectListStatus } from './itemSelectors';

jest.useFakeTimers();

describe('selectItems', () => {
  const reminder = buildReminder();
  const warranty = buildWarranty();

  it('keeps the identity of the other items after a Done', async () => {
    const phone = await createTestStore({ items: [reminder, warranty] });
    const shownWarranty = getShownItem(phone, warranty.id);

    await phone.store.dispatch(markDone(reminder.id));
    await flushMicrotasks();

    expect(selectItems(phone.store.getState())).toContain(shownWarranty);
  });

  it('keeps the identity of a pending item when another item arrives', async () => {
    const { store } = await createTestStore({ items: [reminder], isOnline: false });
    await store.dispatch(markDone(reminder.id));
    const [pendingReminder] = selectItems(store.getState());

    await store.dispatch(applyServerUpdate(TEST_USER.id, { records: [warranty] }));

    expect(selectItems(store.getState())).toContain(pendingReminder);
  });

  it('keeps the identity of the array when the server acknowledges a change', async () => {
    const phone = await createTestStore({ items: [reminder, warranty], isOnline: false });
    await phone.store.dispatch(markDone(reminder.id));
    const items = selectItems(phone.store.getState());

    await reconnectPhones(phone);

    expect(selectItems(phone.store.getState())).toBe(items);
  });
});

describe('selectListStatus', () => {
  async function createUnansweredPhone() {
    const phone = await createTestStore({ isSignedIn: false });
    phone.services.remoteStore.setReachable(false);
    await phone.store.dispatch(startSession(TEST_USER));
    return phone;
  }

  async function createTimedOutPhone() {
    const phone = await createUnansweredPhone();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    return phone;
  }

  it('is loading while nothing is cached and the server has not answered', async () => {
    const { store } = await createUnansweredPhone();

    expect(selectListStatus(store.getState())).toBe('loading');
  });

  it('is error when nothing is cached and the phone is offline', async () => {
    const { store, setOnline } = await createUnansweredPhone();

    setOnline(false);

    expect(selectListStatus(store.getState())).toBe('error');
  });

  it('is error when nothing is cached and the subscription fails', async () => {
    const { store, services } = await createUnansweredPhone();

    services.remoteStore.failSubscriptions();

    expect(selectListStatus(store.getState())).toBe('error');
  });

  it('is ready after retrySync has reached the server', async () => {
    const { store, services } = await createUnansweredPhone();
    services.remoteStore.failSubscriptions();
    services.remoteStore.setReachable(true);

    await store.dispatch(retrySync());
    await flushMicrotasks();

    expect(selectListStatus(store.getState())).toBe('ready');
  });

  it('is error when the first answer of the server times out', async () => {
    const { store } = await createTimedOutPhone();

    expect(selectListStatus(store.getState())).toBe('error');
  });

  it('is loading when retrySync follows a timeout', async () => {
    const { store } = await createTimedOutPhone();

    await store.dispatch(retrySync());

    expect(selectListStatus(store.getState())).toBe('loading');
  });

  it('is ready when the server answers after the timeout', async () => {
    const { store, services } = await createTimedOutPhone();

    services.remoteStore.setReachable(true);
    await flushMicrotasks();

    expect(selectListStatus(store.getState())).toBe('ready');
  });

  it('is ready offline for an account that is known to be empty', async () => {
    const { store } = await relaunchOffline(await createTestStore());

    expect(selectListStatus(store.getState())).toBe('ready');
  });
});
