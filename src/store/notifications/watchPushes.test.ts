import { createFakePush } from '../../../dev/fakes/push';
import { buildDueReminder, TODAY } from '../../../tests/support/builders';
import { createTestPhone, createTestStore } from '../../../tests/support/createTestStore';
import { buildNotification } from '../../../tests/support/notificationFixtures';
import { flushMicrotasks, getShownItem } from '../../../tests/support/testPhones';
import { markDone } from '../history/completionThunks';
import { endSession, restoreSession } from '../session/sessionThunks';
import { reconcileNotifications } from './reconcileNotifications';
import { watchPushes } from './watchPushes';

const reminder = buildDueReminder(TODAY);

jest.useFakeTimers({ doNotFake: ['setImmediate'] });

/** Returns a phone that has tried to register and whose app was then closed. */
async function createClosedPhone({ isAvailable = true } = {}) {
  const services = { push: createFakePush({ isAvailable }) };
  const firstLaunch = await createTestStore({ items: [reminder], services });
  await flushMicrotasks();
  firstLaunch.setOnline(false);
  const phone = createTestPhone(firstLaunch.server, { storage: firstLaunch.services.storage });
  phone.store.dispatch(watchPushes());
  return phone;
}

/** Delivers `notification`, and returns the displayed notifications. */
async function deliverPush({ services }, notification = buildNotification(reminder)) {
  await services.push.emitMessage(notification);
  return services.localNotifications.getDisplayedNotifications();
}

describe('a data-only push', () => {
  it('is not displayed again when the gateway repeats it', async () => {
    const phone = await createClosedPhone();
    const [{ id }] = await deliverPush(phone);
    await phone.services.localNotifications.dismissNotification(id);

    expect(await deliverPush(phone)).toEqual([]);
  });

  it('is displayed with the app closed', async () => {
    expect(await deliverPush(await createClosedPhone())).toEqual([buildNotification(reminder)]);
  });

  it('is dropped by a phone that uses local triggers', async () => {
    expect(await deliverPush(await createClosedPhone({ isAvailable: false }))).toEqual([]);
  });

  it('is dropped when it is for another account', async () => {
    const notification = { ...buildNotification(reminder), userId: 'other-user' };

    expect(await deliverPush(await createClosedPhone(), notification)).toEqual([]);
  });

  it.each([
    ['sign-out', endSession({ clearLocalData: true })],
    ['Done', markDone(reminder.id)],
  ])('is dropped after an offline %s', async (_case, change) => {
    const phone = await createClosedPhone();
    phone.setOnline(false);
    await phone.store.dispatch(restoreSession());

    await phone.store.dispatch(change);

    expect(await deliverPush(phone)).toEqual([]);
  });

  it('fetches a reminder that the phone has not synced', async () => {
    const phone = await createClosedPhone();
    const newReminder = buildDueReminder(TODAY);
    phone.server.writeRecords([newReminder]);

    await deliverPush(phone, buildNotification(newReminder));

    expect(getShownItem(phone, newReminder.id)).toEqual(newReminder);
  });

  it('stays displayed while the cache holds an earlier cycle', async () => {
    const phone = await createClosedPhone();
    const laterVersion = {
      ...reminder,
      lastDoneAt: '2027-02-12',
      updatedAt: reminder.updatedAt + 1,
    };
    await deliverPush(phone, buildNotification(laterVersion));

    await phone.store.dispatch(reconcileNotifications());

    expect(await phone.services.localNotifications.getDisplayedNotifications()).toHaveLength(1);
  });
});
