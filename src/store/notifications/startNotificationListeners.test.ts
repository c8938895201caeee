import { createFakeLocalNotifications } from '../../../dev/fakes/localNotifications';
import { createFakePush } from '../../../dev/fakes/push';
import { buildOneTimeReminder, buildReminder } from '../../../tests/support/builders';
import { createTestStore, startSyncedSession } from '../../../tests/support/createTestStore';
import { buildNotification } from '../../../tests/support/notificationFixtures';
import { advanceClock, getSchedule } from '../../../tests/support/notificationPhone';
import { relaunchOffline } from '../../../tests/support/testPhones';
import { markDone } from '../history/completionThunks';
import { createReminder } from '../items/itemThunks';
import { endSession } from '../session/sessionThunks';
import { unregisterPush } from './unregisterPush';

const STAGE_COUNT = 3;

jest.useFakeTimers();

async function createIdlePhone({ items = [], status = 'granted', isPushAvailable = false } = {}) {
  const localNotifications = createFakeLocalNotifications({ status });
  const push = createFakePush({ isAvailable: isPushAvailable });
  const phone = await createTestStore({ items, services: { localNotifications, push } });
  await jest.runAllTimersAsync();
  return { ...phone, localNotifications, push };
}

describe('reconciling', () => {
  it.each([
    ['a save', phone => phone.store.dispatch(createReminder(buildReminder()))],
    ['a sync', phone => phone.server.writeRecords([buildReminder()])],
  ])('follows %s', async (_case, addReminder) => {
    const phone = await createIdlePhone();

    await addReminder(phone);
    await jest.runAllTimersAsync();

    expect(await phone.localNotifications.getTriggers()).toHaveLength(STAGE_COUNT);
  });

  it('follows a return to the foreground', async () => {
    const phone = await createIdlePhone({ items: [buildReminder()] });
    await phone.localNotifications.cancelAllNotifications();

    phone.triggerForeground();
    await jest.runAllTimersAsync();

    expect(await phone.localNotifications.getTriggers()).toHaveLength(STAGE_COUNT);
  });
});

describe('the permission prompt', () => {
  it('does not appear at launch', async () => {
    const phone = await createIdlePhone({ items: [buildReminder()], status: 'undetermined' });

    expect(phone.localNotifications.permissions.status).toBe('undetermined');
  });

  it.each([
    [
      'appears after the first save, and then the triggers are scheduled',
      'undetermined',
      STAGE_COUNT,
    ],
    ['does not appear again after a refusal', 'denied', 0],
  ])('%s', async (_case, status, expectedTriggerCount) => {
    const phone = await createIdlePhone({ status });

    await phone.store.dispatch(createReminder(buildReminder()));
    await jest.runAllTimersAsync();

    expect(await phone.localNotifications.getTriggers()).toHaveLength(expectedTriggerCount);
  });
});

describe('a phone that is registered for push', () => {
  const EXACT_TIME_SCHEDULE = ['2027-03-15 09:30 exactTime'];
  let phone;

  beforeEach(async () => {
    phone = await createIdlePhone({ items: [buildOneTimeReminder()], isPushAvailable: true });
  });

  it('schedules exact times and no morning stage', async () => {
    expect(await getSchedule(phone)).toEqual(EXACT_TIME_SCHEDULE);
  });

  it('stays on push after an offline relaunch', async () => {
    expect(await getSchedule(await relaunchOffline(phone))).toEqual(EXACT_TIME_SCHEDULE);
  });

  it('stays on push when a refresh of the token gets no answer', async () => {
    jest.spyOn(phone.push, 'register').mockRejectedValue(new Error('timeout'));

    phone.triggerForeground();
    await jest.runAllTimersAsync();

    expect(await getSchedule(phone)).toEqual(EXACT_TIME_SCHEDULE);
  });

  it('falls back to local triggers when the server refuses a refresh', async () => {
    phone.push.isAvailable = false;

    phone.triggerForeground();
    await jest.runAllTimersAsync();

    expect(await getSchedule(phone)).toContain('2027-03-15 08:00 dueDay');
  });

  it('has no registration, trigger or notification after the session ends', async () => {
    await phone.localNotifications.displayNotification(buildNotification());

    await phone.store.dispatch(endSession({ clearLocalData: false }));
    await jest.runAllTimersAsync();

    expect(phone.push.isRegistered).toBe(false);
    expect(await phone.localNotifications.getTriggers()).toEqual([]);
    expect(await phone.localNotifications.getDisplayedNotifications()).toEqual([]);
  });

  it.each([
    ['fails', () => Promise.reject(new Error('offline'))],
    ['stalls', () => new Promise(() => {})],
  ])('lets sign-out continue when unregistering %s', async (_case, unregister) => {
    phone.push.unregister = unregister;

    const result = phone.store.dispatch(unregisterPush());
    await jest.runAllTimersAsync();

    expect(await result).toBe(false);
  });
});

describe('a phone on push', () => {
  it.each([
    [STAGE_COUNT, false],
    [0, true],
  ])(
    'schedules %i triggers for a new reminder when isOnline is %s',
    async (triggerCount, isOnline) => {
      const phone = await createIdlePhone({ isPushAvailable: true });
      phone.setOnline(isOnline);

      await phone.store.dispatch(createReminder(buildReminder()));
      await jest.runAllTimersAsync();

      expect(await getSchedule(phone)).toHaveLength(triggerCount);
    },
  );
});

describe('a new phone of an existing account', () => {
  it('requests the permission after the first Done', async () => {
    const reminder = buildReminder();
    const phone = await createIdlePhone({ items: [reminder], status: 'undetermined' });

    await phone.store.dispatch(markDone(reminder.id));
    await jest.runAllTimersAsync();

    expect(phone.localNotifications.permissions.status).toBe('granted');
  });
});

describe('a sign-in after an expired session', () => {
  it('repeats no stage that has fired', async () => {
    const phone = await createIdlePhone({ items: [buildReminder()] });
    await advanceClock(phone, '2027-04-11 09:00');
    await phone.store.dispatch(endSession({ clearLocalData: false }));
    await jest.runAllTimersAsync();

    await startSyncedSession(phone.store);

    expect(await getSchedule(phone)).toEqual([]);
  });
});
