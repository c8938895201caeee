import times from 'lodash/times';
import {
  buildCompletion,
  buildOneTimeReminder,
  buildReminder,
  buildWarranty,
  NOW,
  TEST_USER_ID,
} from '../../../tests/support/builders';
import { createTestStore } from '../../../tests/support/createTestStore';
import {
  flushMicrotasks,
  getLiveRecords,
  getShownDueDate,
  getShownItem,
  relaunchOffline,
} from '../../../tests/support/testPhones';
import { ItemLimitError } from '../../domain/items/ItemLimitError';
import { MAX_ITEM_COUNT } from '../../domain/items/limits';
import { selectNow } from '../device/clockSlice';
import { markDone } from '../history/completionThunks';
import { selectPendingOpCount, selectPendingOps } from '../records/recordsSlice';
import { importRecords } from './importRecords';
import { selectItems } from './itemSelectors';
import {
  createReminder,
  createWarranty,
  deleteItem,
  reopenReminder,
  snoozeReminder,
  updateReminder,
} from './itemThunks';

jest.useFakeTimers({ doNotFake: ['setImmediate'] });

const reminder = buildReminder({ lastDoneAt: '2027-02-08' });
const { id } = reminder;

function buildReminders(count: number) {
  return times(count, index => ({ ...reminder, id: `reminder-${index}` }));
}

describe('creating an item', () => {
  it('shows it at once when offline', async () => {
    const phone = await createTestStore({ isOnline: false });

    const newId = await phone.store.dispatch(createReminder({ ...reminder, name: ' Tyres ' }));

    expect(getShownItem(phone, newId)).toMatchObject({ name: 'Tyres', createdAt: NOW });
  });

  it('uses the id under which a receipt was uploaded', async () => {
    const phone = await createTestStore();

    await phone.store.dispatch(createWarranty(buildWarranty({ product: 'Kettle' }), 'preset-id'));

    expect(getShownItem(phone, 'preset-id')).toMatchObject({ product: 'Kettle' });
  });

  it('advances the clock, so that a countdown starts at its full length', async () => {
    const { store, services } = await createTestStore();
    services.device.now = NOW + 40_000;

    await store.dispatch(createReminder(reminder));

    expect(selectNow(store.getState())).toBe(NOW + 40_000);
  });

  it('accepts the last item of the limit and rejects the next', async () => {
    const { store } = await createTestStore({ items: buildReminders(MAX_ITEM_COUNT - 1) });

    await store.dispatch(createReminder(reminder));

    await expect(store.dispatch(createReminder(reminder))).rejects.toThrow(ItemLimitError);
  });

  it('rejects when signed out', async () => {
    const { store } = await createTestStore({ isSignedIn: false });

    await expect(store.dispatch(createReminder(reminder))).rejects.toThrow('must be signedIn');
  });
});

describe('updating an item', () => {
  it.each([
    [{ name: 'Renamed' }, { name: 'Renamed' }],
    [
      { intervalDays: 7 },
      { kind: 'repeating', intervalDays: 7, calendarRule: null, dueAt: null, snooze: null },
    ],
  ])('queues %j as %j', async (changes, expectedPayload) => {
    const { store } = await createTestStore({ items: [reminder], isOnline: false });

    await store.dispatch(updateReminder(id, changes));

    expect(selectPendingOps(store.getState()).map(op => op.payload)).toEqual([expectedPayload]);
  });

  it.each([
    ['no field changed', updateReminder(id, {})],
    ['the item does not exist', updateReminder('unknown', { name: 'Renamed' })],
  ])('queues nothing when %s', async (_reason, change) => {
    const { store } = await createTestStore({ items: [reminder], isOnline: false });

    await store.dispatch(change);

    expect(selectPendingOpCount(store.getState())).toBe(0);
  });

  it('rejects an invalid value', async () => {
    const { store } = await createTestStore({ items: [reminder] });

    await expect(store.dispatch(updateReminder(id, { intervalDays: 0 }))).rejects.toThrow(
      'intervalDays',
    );
  });

  it('rejects and changes nothing when storage refuses the write', async () => {
    const phone = await createTestStore({ items: [reminder] });
    await flushMicrotasks();
    phone.services.storage.isFull = true;

    await expect(phone.store.dispatch(updateReminder(id, { name: 'Renamed' }))).rejects.toThrow(
      'full',
    );

    expect(getShownItem(phone, id)).toEqual(reminder);
    expect(getLiveRecords(phone, 'reminder')).toEqual([reminder]);
  });

  it('saves a change after a rejected one', async () => {
    const phone = await createTestStore({ items: [reminder] });

    await Promise.allSettled(
      ['', 'Renamed'].map(name => phone.store.dispatch(updateReminder(id, { name }))),
    );

    expect(getShownItem(phone, id)).toMatchObject({ name: 'Renamed' });
  });
});

it('deletes an item by writing a tombstone without content', async () => {
  const { store, server } = await createTestStore({ items: [reminder] });

  await store.dispatch(deleteItem(id));
  await flushMicrotasks();

  expect(server.getRecord(TEST_USER_ID, reminder)).toEqual({
    type: 'reminder',
    id,
    userId: TEST_USER_ID,
    createdAt: reminder.createdAt,
    updatedAt: NOW,
    fieldUpdatedAt: {},
    deleted: true,
  });
});

it('reopens a completed one-time reminder', async () => {
  const phone = await createTestStore({ items: [buildOneTimeReminder({ id })] });
  await phone.store.dispatch(markDone(id));

  await phone.store.dispatch(reopenReminder(id));

  expect(getShownItem(phone, id)).toMatchObject({ completedAt: null });
});

describe('snoozeReminder', () => {
  it('moves the due date', async () => {
    const phone = await createTestStore({ items: [reminder] });

    await phone.store.dispatch(snoozeReminder(id, '2027-03-13'));

    expect(getShownDueDate(phone, id)).toBe('2027-03-13');
  });

  it('restores the due date when untilDate is null', async () => {
    const phone = await createTestStore({ items: [reminder] });
    await phone.store.dispatch(snoozeReminder(id, '2027-03-13'));

    await phone.store.dispatch(snoozeReminder(id, null));

    expect(getShownDueDate(phone, id)).toBe('2027-03-10');
  });
});

describe('importRecords', () => {
  const completion = buildCompletion({ reminderId: id });

  it('saves the records unchanged, under the signed-in user', async () => {
    const phone = await createTestStore();
    const items = [{ ...reminder, userId: 'exporter' }];

    await phone.store.dispatch(importRecords({ items, completions: [completion] }));
    await flushMicrotasks();

    expect(getLiveRecords(phone, 'reminder')).toEqual([reminder]);
    expect(getLiveRecords(phone, 'completion')).toEqual([completion]);
  });

  it('skips an id that the account has', async () => {
    const { store } = await createTestStore({ items: [reminder], isOnline: false });

    await store.dispatch(importRecords({ items: [reminder], completions: [] }));

    expect(selectPendingOpCount(store.getState())).toBe(0);
  });

  it('reports its progress', async () => {
    const { store } = await createTestStore({ isOnline: false });
    const onProgress = jest.fn();

    await store.dispatch(
      importRecords({ items: buildReminders(600), completions: [] }, onProgress),
    );

    expect(onProgress.mock.calls).toEqual([
      [500, 600],
      [600, 600],
    ]);
  });

  it('saves nothing when storage fills up midway', async () => {
    const phone = await createTestStore({ isOnline: false });
    const fillStorage = () => (phone.services.storage.isFull = true);
    const records = { items: buildReminders(600), completions: [] };

    await expect(phone.store.dispatch(importRecords(records, fillStorage))).rejects.toThrow('full');

    expect(selectItems((await relaunchOffline(phone)).store.getState())).toEqual([]);
  });

  it('rejects items that exceed the limit', async () => {
    const { store } = await createTestStore({ items: [reminder] });
    const records = { items: buildReminders(MAX_ITEM_COUNT), completions: [] };

    await expect(store.dispatch(importRecords(records))).rejects.toThrow(ItemLimitError);
  });
});

it('ends the snooze when dueAt changes within its scheduled date', async () => {
  const item = buildOneTimeReminder({ dueAt: Date.parse('2027-03-10T09:00+01:00') });
  const phone = await createTestStore({ items: [item] });
  await phone.store.dispatch(snoozeReminder(item.id, '2027-03-11'));

  await phone.store.dispatch(
    updateReminder(item.id, { dueAt: Date.parse('2027-03-10T18:00+01:00') }),
  );

  expect(getShownDueDate(phone, item.id)).toBe('2027-03-10');
});
