import {
  buildReminder,
  buildSettings,
  buildWarranty,
  NOW,
  TODAY,
} from '../../../tests/support/builders';
import {
  createTestPhone,
  createTestStore,
  TEST_USER,
} from '../../../tests/support/createTestStore';
import {
  createTwoPhones,
  flushMicrotasks,
  getLiveRecords,
  getShownDueDate,
  getShownItem,
  reconnectPhones,
} from '../../../tests/support/testPhones';
import { DAY_MS, MINUTE_MS } from '../../domain/dates/durations';
import type { Item } from '../../domain/items/item';
import { markDone, removeCompletion } from '../history/completionThunks';
import {
  createReminder,
  deleteItem,
  snoozeReminder,
  updateReminder,
  updateWarranty,
} from '../items/itemThunks';
import { selectSettings } from '../settings/settingsSelectors';
import { updateSettings } from '../settings/settingsThunks';
import { startSession } from '../session/sessionThunks';

jest.useFakeTimers({ doNotFake: ['setImmediate'] });

const reminder = buildReminder({ lastDoneAt: '2027-02-01' });
const { id } = reminder;

/** Both phones are offline, and the clock of B is five minutes later. */
async function createOfflinePhones(item: Item = reminder) {
  const phones = await createTwoPhones({ items: [item], isOnline: false });
  phones.phoneB.setNow(NOW + 5 * MINUTE_MS);
  return phones;
}

describe('concurrent edits', () => {
  it('keeps an offline Done and a later notes edit', async () => {
    const { phoneA, phoneB } = await createOfflinePhones();
    await phoneA.store.dispatch(markDone(id));
    await phoneB.store.dispatch(updateReminder(id, { notes: 'Under the sink' }));

    await reconnectPhones(phoneB, phoneA);

    expect(getShownItem(phoneA, id)).toMatchObject({ lastDoneAt: TODAY, notes: 'Under the sink' });
    expect(getShownItem(phoneB, id)).toEqual(getShownItem(phoneA, id));
  });

  it('keeps the later rename when the earlier one arrives last', async () => {
    const { phoneA, phoneB } = await createOfflinePhones();
    await phoneA.store.dispatch(updateReminder(id, { name: 'Earlier' }));
    await phoneB.store.dispatch(updateReminder(id, { name: 'Later' }));

    await reconnectPhones(phoneB, phoneA);

    expect(getShownItem(phoneA, id)).toMatchObject({ name: 'Later' });
  });

  it('never combines the length of one edit with the unit of another', async () => {
    const warranty = buildWarranty({ lengthValue: 2, lengthUnit: 'months' });
    const { phoneA, phoneB } = await createOfflinePhones(warranty);
    await phoneA.store.dispatch(updateWarranty(warranty.id, { lengthUnit: 'years' }));
    await phoneB.store.dispatch(updateWarranty(warranty.id, { lengthValue: 60 }));

    await reconnectPhones(phoneA, phoneB);

    expect(getShownItem(phoneA, warranty.id)).toMatchObject({
      lengthValue: 60,
      lengthUnit: 'months',
    });
  });

  it('accepts an edit after one from a phone whose clock is a year ahead', async () => {
    const { phoneA, phoneB } = await createTwoPhones({ items: [reminder] });
    phoneA.setNow(NOW + 365 * DAY_MS);
    await phoneA.store.dispatch(updateReminder(id, { name: 'First' }));
    await flushMicrotasks();

    await phoneB.store.dispatch(updateReminder(id, { name: 'Second' }));
    await flushMicrotasks();

    expect(getShownItem(phoneA, id)).toMatchObject({ name: 'Second' });
  });

  it('keeps the settings of the account when a new phone changes one before it has synced', async () => {
    const phoneA = await createTestStore({ settings: buildSettings({ urgentDays: 14 }) });
    const phoneB = createTestPhone(phoneA.server);
    phoneB.setOnline(false);
    await phoneB.store.dispatch(startSession(TEST_USER));
    await phoneB.store.dispatch(updateSettings({ theme: 'dark' }));

    await reconnectPhones(phoneB);

    expect(selectSettings(phoneB.store.getState())).toMatchObject({
      urgentDays: 14,
      theme: 'dark',
    });
  });
});

describe('concurrent Done', () => {
  it("keeps lastDoneAt from A's completion when B undoes its own", async () => {
    const { phoneA, phoneB } = await createOfflinePhones();
    await phoneA.store.dispatch(markDone(id));
    const completionId = await phoneB.store.dispatch(markDone(id));
    await phoneB.store.dispatch(removeCompletion(id, completionId));

    await reconnectPhones(phoneA, phoneB);

    expect(getShownItem(phoneB, id)).toMatchObject({ lastDoneAt: TODAY });
  });

  it('moves a calendar rule one occurrence when both phones complete the same one', async () => {
    const calendarRule = { interval: 1, unit: 'months', startDate: '2027-04-01' } as const;
    const { phoneA, phoneB } = await createOfflinePhones({ ...reminder, calendarRule });
    await phoneA.store.dispatch(markDone(id));
    await phoneB.store.dispatch(markDone(id));

    await reconnectPhones(phoneA, phoneB);

    expect(getShownDueDate(phoneA, id)).toBe('2027-05-01');
  });

  it('keeps a Done when an earlier edit of lastDoneAt arrives after it', async () => {
    const { phoneA, phoneB } = await createOfflinePhones();
    await phoneA.store.dispatch(updateReminder(id, { lastDoneAt: '2027-01-15' }));
    await phoneB.store.dispatch(markDone(id));

    await reconnectPhones(phoneB, phoneA);

    expect(getShownItem(phoneA, id)).toMatchObject({ lastDoneAt: TODAY });
  });
});

describe('a snooze that syncs after the Done of another phone', () => {
  it('has no effect', async () => {
    const { phoneA, phoneB } = await createOfflinePhones();
    await phoneA.store.dispatch(markDone(id));
    await phoneB.store.dispatch(snoozeReminder(id, '2027-03-13'));

    await reconnectPhones(phoneA, phoneB);

    expect(getShownDueDate(phoneB, id)).toBe('2027-04-09');
  });

  it('does not replace a snooze of the new cycle', async () => {
    const { phoneA, phoneB } = await createOfflinePhones();
    await phoneA.store.dispatch(markDone(id));
    await phoneA.store.dispatch(snoozeReminder(id, '2027-04-20'));
    await phoneB.store.dispatch(snoozeReminder(id, '2027-03-13'));

    await reconnectPhones(phoneA, phoneB);

    expect(getShownDueDate(phoneB, id)).toBe('2027-04-20');
  });
});

describe('a delete', () => {
  it('wins over a later offline edit', async () => {
    const { phoneA, phoneB } = await createOfflinePhones();
    await phoneA.store.dispatch(deleteItem(id));
    await phoneB.store.dispatch(updateReminder(id, { name: 'Renamed' }));

    await reconnectPhones(phoneA, phoneB);

    expect(getShownItem(phoneB, id)).toBeUndefined();
    expect(phoneB.server.getRecord(TEST_USER.id, reminder)).not.toHaveProperty('name');
  });

  it('leaves no completion of a reminder that was also created offline', async () => {
    const phone = await createTestStore({ isOnline: false });
    const reminderId = await phone.store.dispatch(createReminder(reminder));
    await phone.store.dispatch(markDone(reminderId));
    await phone.store.dispatch(deleteItem(reminderId));

    await reconnectPhones(phone);

    expect(getLiveRecords(phone, 'completion')).toEqual([]);
  });

  it('discards a later offline Done without a refusal', async () => {
    const { phoneA, phoneB } = await createOfflinePhones();
    await phoneA.store.dispatch(deleteItem(id));
    await phoneB.store.dispatch(markDone(id));
    const runTransaction = jest.spyOn(phoneB.services.remoteStore, 'runTransaction');

    await reconnectPhones(phoneA, phoneB);

    expect(getLiveRecords(phoneB, 'completion')).toEqual([]);
    expect(await runTransaction.mock.results[0].value).toMatchObject({ status: 'committed' });
  });
});
