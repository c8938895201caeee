import times from 'lodash/times';
import {
  buildDueReminder,
  buildExpiringWarranty,
  buildOneTimeReminder,
  buildSettings,
  NOW,
  TODAY,
} from '../../../tests/support/builders';
import { createTestStore } from '../../../tests/support/createTestStore';
import { getEventKind, parseLocalTime } from '../../../tests/support/notificationFixtures';
import {
  advanceClock,
  getReconciledTriggers,
  getSchedule,
} from '../../../tests/support/notificationPhone';
import {
  createTwoPhones,
  flushMicrotasks,
  relaunchOffline,
} from '../../../tests/support/testPhones';
import { addDays } from '../../domain/dates/calendarDate';
import { MINUTE_MS } from '../../domain/dates/durations';
import { markDone, removeCompletion } from '../history/completionThunks';
import { createReminder, deleteItem, snoozeReminder, updateReminder } from '../items/itemThunks';
import { updateSettings } from '../settings/settingsThunks';
import { reconcileNotifications } from './reconcileNotifications';

const reminder = buildDueReminder('2027-03-20');
const quickReminder = buildOneTimeReminder({ name: 'Tea', dueAt: NOW + 30 * MINUTE_MS });

// Only the tests' own calls reconcile: the listener's debounce never elapses.
jest.useFakeTimers({ doNotFake: ['setImmediate'] });

describe('the planned triggers', () => {
  it('fire for a reminder but not for a warranty once the warranty switch is off', async () => {
    const phone = await createTestStore({ items: [reminder, buildExpiringWarranty('2027-03-20')] });
    await phone.store.dispatch(reconcileNotifications());

    await phone.store.dispatch(updateSettings({ notifyWarranties: false }));

    expect(await advanceClock(phone, '2027-03-13 08:00')).toMatchObject([{ title: reminder.name }]);
  });

  it.each([
    ['a delete', deleteItem(reminder.id), []],
    ['the master switch', updateSettings({ notifyAll: false }), []],
    [
      'a snooze',
      snoozeReminder(reminder.id, '2027-03-25'),
      ['2027-03-25 08:00 dueDay', '2027-03-26 08:00 overdue'],
    ],
    [
      'a new hour',
      updateSettings({ notifyHour: 6 }),
      ['2027-03-13 06:00 urgent', '2027-03-20 06:00 dueDay', '2027-03-21 06:00 overdue'],
    ],
  ])('follow %s', async (_case, change, expectedSchedule) => {
    const phone = await createTestStore({ items: [reminder] });
    await phone.store.dispatch(reconcileNotifications());

    await phone.store.dispatch(change);

    expect(await getSchedule(phone)).toEqual(expectedSchedule);
  });

  it.each([
    ['name', updateReminder(reminder.id, { name: 'Filter' }), { title: 'Filter' }],
    [
      'language',
      updateSettings({ language: 'sr', isLanguageChosen: true }),
      { body: expect.stringContaining('Rok je za 7 dana.') },
    ],
  ])('take the new %s', async (_case, change, expectedFields) => {
    const phone = await createTestStore({ items: [reminder] });
    await phone.store.dispatch(reconcileNotifications());

    await phone.store.dispatch(change);

    expect(await advanceClock(phone, '2027-03-13 08:00')).toMatchObject([expectedFields]);
  });

  it('do not fire for a cycle that was done early', async () => {
    const phone = await createTestStore({
      items: [buildDueReminder('2027-01-12', { id: 'filter' })],
    });
    phone.setNow(parseLocalTime('2027-01-09 10:00'));
    await phone.store.dispatch(reconcileNotifications());

    await phone.store.dispatch(markDone('filter'));

    expect(await advanceClock(phone, '2027-01-14 00:00')).toEqual([]);
  });

  it('are the soonest 50, with a quick reminder first', async () => {
    const items = times(30, index => buildExpiringWarranty(addDays(TODAY, 10 * (index + 1))));
    const phone = await createTestStore({ items });
    const earlierSchedule = await getSchedule(phone);

    await phone.store.dispatch(createReminder({ ...quickReminder, dueAt: NOW + 5 * MINUTE_MS }));

    expect(await getSchedule(phone)).toEqual([
      `${TODAY} 14:35 exactTime`,
      '2027-03-11 08:00 overdue',
      ...earlierSchedule.slice(0, 48),
    ]);
  });

  it('are inexact once exact alarms are denied', async () => {
    const phone = await createTestStore({ items: [quickReminder] });
    await phone.store.dispatch(reconcileNotifications());

    phone.services.localNotifications.permissions.canScheduleExactAlarms = false;

    expect((await getReconciledTriggers(phone))[0]).toMatchObject({
      fireAt: quickReminder.dueAt,
      isExact: false,
    });
  });

  it('are not scheduled again while nothing changes', async () => {
    const { store, services } = await createTestStore({ items: [reminder] });
    await store.dispatch(reconcileNotifications());
    const scheduleTrigger = jest.spyOn(services.localNotifications, 'scheduleTrigger');

    await store.dispatch(reconcileNotifications());

    expect(scheduleTrigger).not.toHaveBeenCalled();
  });
});

describe('a trigger that the system loses', () => {
  it('returns at its original time after a relaunch', async () => {
    const phone = await createTestStore({ items: [quickReminder] });
    await advanceClock(phone, `${TODAY} 14:40`);

    const relaunchedPhone = await relaunchOffline(phone);

    expect(await getSchedule(relaunchedPhone)).toEqual([
      `${TODAY} 15:00 exactTime`,
      '2027-03-11 08:00 overdue',
    ]);
  });

  it('is displayed at once when its time has passed', async () => {
    const { store, services, setNow } = await createTestStore({ items: [quickReminder] });
    await store.dispatch(reconcileNotifications());
    setNow(quickReminder.dueAt + MINUTE_MS);

    await store.dispatch(reconcileNotifications());

    expect(await services.localNotifications.getDisplayedNotifications()).toMatchObject([
      { title: 'Tea' },
    ]);
  });

  it('does not stop the others, and its stage moves to the next morning', async () => {
    const phone = await createTestStore({ items: [reminder] });
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    jest
      .spyOn(phone.services.localNotifications, 'scheduleTrigger')
      .mockRejectedValueOnce(new Error('refused'));

    await advanceClock(phone, '2027-03-13 09:00');

    expect(await phone.services.localNotifications.getTriggers()).toHaveLength(2);
    expect(await getSchedule(phone)).toContain('2027-03-14 08:00 urgent');
  });
});

describe('a stage', () => {
  it.each([
    { from: 20, to: 8, changeTime: '13:00' },
    { from: 8, to: 23, changeTime: '01:30' },
    { from: 8, to: 20, changeTime: '13:00' },
  ])(
    'fires once when notifyHour changes from $from to $to at $changeTime',
    async ({ from, to, changeTime }) => {
      const settings = buildSettings({ notifyHour: from });
      const phone = await createTestStore({ items: [reminder], settings });
      await advanceClock(phone, '2027-03-20 00:00');

      const earlierNotifications = await advanceClock(phone, `2027-03-20 ${changeTime}`);
      await phone.store.dispatch(updateSettings({ notifyHour: to }));
      const laterNotifications = await advanceClock(phone, '2027-03-20 23:59');

      expect([...earlierNotifications, ...laterNotifications].map(getEventKind)).toEqual([
        'dueDay',
      ]);
    },
  );

  it('does not fire again while the reminder stays overdue for months', async () => {
    const phone = await createTestStore({ items: [reminder] });
    await advanceClock(phone, '2027-09-01 12:00');

    await advanceClock(phone, '2027-09-02 12:00');

    expect(await getSchedule(phone)).toEqual([]);
  });

  it('does not fire again after Done is undone', async () => {
    const phone = await createTestStore({ items: [reminder] });
    await advanceClock(phone, '2027-03-21 09:00');
    const completionId = await phone.store.dispatch(markDone(reminder.id));
    await phone.store.dispatch(reconcileNotifications());

    await phone.store.dispatch(removeCompletion(reminder.id, completionId));

    expect(await getSchedule(phone)).toEqual([]);
  });

  it('still fires when the permission is granted after its first morning', async () => {
    const phone = await createTestStore({ items: [reminder] });
    phone.services.localNotifications.permissions.status = 'denied';
    await advanceClock(phone, '2027-03-15 12:00');

    phone.services.localNotifications.permissions.status = 'granted';

    expect(await getSchedule(phone)).toContain('2027-03-16 08:00 urgent');
  });
});

describe('a displayed notification', () => {
  it("is dismissed, and its cycle's triggers are cancelled, after Done on another phone", async () => {
    const { phoneA, phoneB } = await createTwoPhones({ items: [reminder] });
    await advanceClock(phoneA, '2027-03-21 09:00');
    phoneB.setNow(phoneA.services.device.now);

    await phoneB.store.dispatch(markDone(reminder.id));
    await flushMicrotasks();

    expect((await getSchedule(phoneA))[0]).toBe('2027-04-13 08:00 urgent');
    expect(await phoneA.services.localNotifications.getDisplayedNotifications()).toEqual([]);
  });

  it.each([
    ['stays after a rename', { name: 'Green tea' }, 1],
    [
      'is dismissed when its time moves later that day',
      { dueAt: parseLocalTime(`${TODAY} 18:00`) },
      0,
    ],
  ])('%s', async (_case, changes, expectedCount) => {
    const phone = await createTestStore({ items: [quickReminder] });
    await advanceClock(phone, `${TODAY} 15:00`);

    await phone.store.dispatch(updateReminder(quickReminder.id, changes));
    await phone.store.dispatch(reconcileNotifications());

    expect(await phone.services.localNotifications.getDisplayedNotifications()).toHaveLength(
      expectedCount,
    );
  });
});

describe('the overdue summary', () => {
  let phone;

  beforeEach(async () => {
    const settings = buildSettings({ notifyOverdueSummary: true });
    phone = await createTestStore({ items: [reminder], settings });
    await advanceClock(phone, '2027-03-21 09:00');
  });

  it('fires each morning while the reminder is overdue', async () => {
    const notifications = await advanceClock(phone, '2027-03-23 09:00');

    expect(notifications.map(({ id }) => id)).toEqual([
      '2027-03-22_overdueSummary',
      '2027-03-23_overdueSummary',
    ]);
  });

  it("replaces the previous morning's", async () => {
    await advanceClock(phone, '2027-03-22 09:00');

    await phone.store.dispatch(reconcileNotifications());

    const notifications = await phone.services.localNotifications.getDisplayedNotifications();
    expect(notifications.filter(({ cycle }) => !cycle)).toMatchObject([
      { id: '2027-03-22_overdueSummary' },
    ]);
  });

  it('is dismissed and stops after Done', async () => {
    await phone.store.dispatch(markDone(reminder.id));

    await advanceClock(phone, '2027-03-23 09:00');

    expect(await phone.services.localNotifications.getDisplayedNotifications()).toEqual([]);
  });
});
