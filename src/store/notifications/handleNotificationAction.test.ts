import { buildDueReminder, buildReminder, NOW, TODAY } from '../../../tests/support/builders';
import { createTestPhone, createTestStore } from '../../../tests/support/createTestStore';
import { createMemoryStorage } from '../../../tests/support/memoryStorage';
import { buildNotification } from '../../../tests/support/notificationFixtures';
import {
  flushMicrotasks,
  getLiveRecords,
  getShownDueDate,
  relaunchOffline,
} from '../../../tests/support/testPhones';
import { MINUTE_MS } from '../../domain/dates/durations';
import { markDone } from '../history/completionThunks';
import { deleteItem, snoozeReminder } from '../items/itemThunks';
import { handleNotificationAction } from './handleNotificationAction';

const IOS_BACKGROUND_LIMIT_MS = 15_000;
const reminder = buildDueReminder(TODAY);

jest.useFakeTimers({ doNotFake: ['setImmediate'] });

/** Returns a phone whose app is closed with `item` cached, and another phone of the account. */
async function createPhones(item = reminder) {
  const otherPhone = await createTestStore({ items: [item] });
  const storage = createMemoryStorage(otherPhone.services.storage.entries);
  const phone = createTestPhone(otherPhone.server, { storage });
  phone.services.device.now = NOW + MINUTE_MS;
  return { phone, otherPhone };
}

function pressAction(phone, action, notification = buildNotification(reminder)) {
  return phone.store.dispatch(handleNotificationAction(action, notification));
}

describe('the Done button with the app closed', () => {
  it('completes a cycle that another phone has snoozed', async () => {
    const { phone, otherPhone } = await createPhones();
    await otherPhone.store.dispatch(snoozeReminder(reminder.id, '2027-03-13'));
    await flushMicrotasks();

    await pressAction(phone, 'done');

    expect(getLiveRecords(phone, 'completion')).toHaveLength(1);
  });

  it('sends the Completion to the server before the handler ends', async () => {
    const { phone } = await createPhones();

    await pressAction(phone, 'done');

    expect(getLiveRecords(phone, 'completion')).toMatchObject([{ reminderId: reminder.id }]);
  });

  it("schedules the next cycle's triggers before the handler ends", async () => {
    const { phone } = await createPhones();

    await pressAction(phone, 'done');

    const [trigger] = await phone.services.localNotifications.getTriggers();
    expect(trigger.notification.cycle.dueDate).toBe('2027-04-09');
  });

  it('is kept for the next launch when offline', async () => {
    const { phone } = await createPhones();
    phone.services.remoteStore.setReachable(false);

    await pressAction(phone, 'done');

    expect(getShownDueDate(await relaunchOffline(phone), reminder.id)).toBe('2027-04-09');
  });

  it('is saved within the background time when the connection stalls', async () => {
    const { phone } = await createPhones();
    phone.services.remoteStore.runTransaction = () => new Promise(() => {});

    await Promise.all([
      pressAction(phone, 'done'),
      jest.advanceTimersByTimeAsync(IOS_BACKGROUND_LIMIT_MS),
    ]);

    expect(getShownDueDate(phone, reminder.id)).toBe('2027-04-09');
  });

  it('completes a pushed reminder that the phone has not synced', async () => {
    const { phone } = await createPhones(buildReminder());
    phone.server.writeRecords([reminder]);

    await pressAction(phone, 'done');

    expect(getShownDueDate(phone, reminder.id)).toBe('2027-04-09');
  });

  it('does not complete a later cycle after Done on another phone', async () => {
    const calendarRule = { interval: 1, unit: 'months', startDate: TODAY };
    const rent = buildReminder({ calendarRule, lastDoneAt: null });
    const { phone, otherPhone } = await createPhones(rent);
    await otherPhone.store.dispatch(markDone(rent.id));
    await flushMicrotasks();

    await pressAction(phone, 'done', buildNotification(rent));

    expect(getShownDueDate(phone, rent.id)).toBe('2027-04-10');
  });

  it('only dismisses the notification of a deleted reminder', async () => {
    const { phone, otherPhone } = await createPhones();
    await phone.services.localNotifications.displayNotification(buildNotification(reminder));
    await otherPhone.store.dispatch(deleteItem(reminder.id));
    await flushMicrotasks();

    await pressAction(phone, 'done');

    expect(await phone.services.localNotifications.getDisplayedNotifications()).toEqual([]);
  });

  it("ignores another account's notification", async () => {
    const { phone } = await createPhones();

    await pressAction(phone, 'done', { ...buildNotification(reminder), userId: 'other-user' });

    expect(getShownDueDate(phone, reminder.id)).toBe(TODAY);
  });

  it.each([
    ['storage is full', reminder, true],
    ['the phone is offline and has not synced the reminder', buildReminder(), false],
  ])('says that it was not saved when %s', async (_case, cachedItem, isStorageFull) => {
    const { phone } = await createPhones(cachedItem);
    phone.services.remoteStore.setReachable(false);
    phone.services.storage.isFull = isStorageFull;

    await pressAction(phone, 'done');

    expect(await phone.services.localNotifications.getDisplayedNotifications()).toMatchObject([
      { title: reminder.name, body: expect.stringContaining('That wasn’t saved.') },
    ]);
  });
});

describe('the Tomorrow button', () => {
  it.each([
    ['2027-03-05', '2027-03-11'],
    [TODAY, '2027-03-11'],
    ['2027-03-15', '2027-03-15'],
  ])('makes a reminder due on %s due on %s', async (dueDate, expectedDueDate) => {
    const item = buildDueReminder(dueDate);
    const { phone } = await createPhones(item);

    await pressAction(phone, 'tomorrow', buildNotification(item));

    expect(getShownDueDate(phone, item.id)).toBe(expectedDueDate);
  });
});
