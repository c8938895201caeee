import range from 'lodash/range';
import { buildOneTimeReminder, buildReminder, NOW, TODAY } from '../../../tests/support/builders';
import { createTestStore } from '../../../tests/support/createTestStore';
import {
  flushMicrotasks,
  getLiveRecords,
  getShownDueDate,
  getShownItem,
} from '../../../tests/support/testPhones';
import { addDays } from '../../domain/dates/calendarDate';
import { DAY_MS, MINUTE_MS } from '../../domain/dates/durations';
import { MAX_DONE_ENTRY_COUNT } from '../../domain/items/limits';
import { snoozeReminder, updateReminder } from '../items/itemThunks';
import { markDone, removeCompletion, updateCompletionNote } from './completionThunks';
import { selectCompletions } from './historySelectors';

jest.useFakeTimers({ doNotFake: ['setImmediate'] });

const reminder = buildReminder({ intervalDays: 30, lastDoneAt: '2027-02-01' });
const { id } = reminder;

describe('markDone', () => {
  it('restarts the cycle from today and records the note', async () => {
    const phone = await createTestStore({ items: [reminder], isOnline: false });

    await phone.store.dispatch(markDone(id, { note: 'New brand' }));

    expect(getShownDueDate(phone, id)).toBe('2027-04-09');
    expect(selectCompletions(phone.store.getState(), id)).toMatchObject([
      { doneAt: NOW, doneDate: TODAY, note: 'New brand' },
    ]);
  });

  it.each([
    {
      intervalDays: 2,
      lastDoneAt: null,
      doneTime: '2027-01-10T00:30+01:00',
      expected: '2027-01-12',
    },
    {
      intervalDays: 7,
      lastDoneAt: '2027-09-07',
      doneTime: '2027-09-30T12:00+02:00',
      expected: '2027-10-07',
    },
  ])(
    'makes one Completion at $doneTime, and is due on $expected',
    async ({ doneTime, expected, ...fields }) => {
      const phone = await createTestStore({ items: [{ ...reminder, ...fields }] });
      phone.setNow(Date.parse(doneTime));

      await phone.store.dispatch(markDone(id));
      await flushMicrotasks();

      expect(getShownDueDate(phone, id)).toBe(expected);
      expect(getLiveRecords(phone, 'completion')).toHaveLength(1);
    },
  );

  it('makes one Completion for a double tap', async () => {
    const { store } = await createTestStore({ items: [reminder] });

    const ids = await Promise.all([store.dispatch(markDone(id)), store.dispatch(markDone(id))]);

    expect(ids[1]).toBe(ids[0]);
    expect(selectCompletions(store.getState(), id)).toHaveLength(1);
  });

  it('makes a second Completion a minute later', async () => {
    const { store, setNow } = await createTestStore({ items: [reminder] });
    await store.dispatch(markDone(id));
    setNow(NOW + MINUTE_MS);

    await store.dispatch(markDone(id));

    expect(selectCompletions(store.getState(), id)).toHaveLength(2);
  });

  it('counts from an earlier doneDate', async () => {
    const phone = await createTestStore({ items: [reminder] });

    await phone.store.dispatch(markDone(id, { doneDate: '2027-03-09' }));

    expect(getShownDueDate(phone, id)).toBe('2027-04-08');
    expect(selectCompletions(phone.store.getState(), id)).toMatchObject([{ doneAt: NOW - DAY_MS }]);
  });

  it.each(['2027-02-01', TODAY])(
    'ends the snooze of a reminder last done on %s',
    async lastDoneAt => {
      const phone = await createTestStore({ items: [{ ...reminder, lastDoneAt }] });
      await phone.store.dispatch(snoozeReminder(id, '2027-05-01'));

      await phone.store.dispatch(markDone(id));

      expect(getShownDueDate(phone, id)).toBe('2027-04-09');
    },
  );

  it('completes a one-time reminder', async () => {
    const phone = await createTestStore({ items: [buildOneTimeReminder({ id })] });

    await phone.store.dispatch(markDone(id));

    expect(getShownItem(phone, id)).toMatchObject({ completedAt: NOW });
  });

  it.each([
    ['doneDate', markDone(id, { doneDate: '2027-03-11' })],
    ['note', markDone(id, { note: 'a'.repeat(201) })],
    ['reminderId', markDone('unknown')],
  ])('rejects an invalid %s', async (parameterName, change) => {
    const { store } = await createTestStore({ items: [reminder] });

    await expect(store.dispatch(change)).rejects.toThrow(parameterName);
  });
});

describe('removeCompletion', () => {
  it('restores the due date offline after the Done has synced', async () => {
    const phone = await createTestStore({ items: [reminder] });
    const completionId = await phone.store.dispatch(markDone(id));
    await flushMicrotasks();
    phone.setOnline(false);

    await phone.store.dispatch(removeCompletion(id, completionId));

    expect(getShownDueDate(phone, id)).toBe('2027-03-03');
    expect(selectCompletions(phone.store.getState(), id)).toEqual([]);
  });

  it('restores the snooze that the Done ended', async () => {
    const phone = await createTestStore({ items: [reminder] });
    await phone.store.dispatch(snoozeReminder(id, '2027-03-13'));
    const completionId = await phone.store.dispatch(markDone(id));

    await phone.store.dispatch(removeCompletion(id, completionId));

    expect(getShownDueDate(phone, id)).toBe('2027-03-13');
  });

  it('restores a lastDoneAt that the form set after an earlier completion', async () => {
    const phone = await createTestStore({ items: [reminder] });
    await phone.store.dispatch(markDone(id, { doneDate: '2027-03-05' }));
    await phone.store.dispatch(updateReminder(id, { lastDoneAt: '2027-03-01' }));
    const completionId = await phone.store.dispatch(markDone(id));

    await phone.store.dispatch(removeCompletion(id, completionId));

    expect(getShownItem(phone, id)).toMatchObject({ lastDoneAt: '2027-03-01' });
  });

  it('falls back through a history that is longer than doneEntries', async () => {
    const phone = await createTestStore({ items: [reminder] });
    const doneDates = range(MAX_DONE_ENTRY_COUNT + 3).map(index => addDays('2027-02-10', index));
    for (const doneDate of doneDates) {
      await phone.store.dispatch(markDone(id, { doneDate }));
    }

    for (const completion of selectCompletions(phone.store.getState(), id).slice(0, -1)) {
      await phone.store.dispatch(removeCompletion(id, completion.id));
    }
    await flushMicrotasks();

    expect(getLiveRecords(phone, 'reminder')).toMatchObject([{ lastDoneAt: '2027-02-10' }]);
  });
});

it('updates the note of a completion', async () => {
  const phone = await createTestStore({ items: [reminder] });
  const completionId = await phone.store.dispatch(markDone(id));

  await phone.store.dispatch(updateCompletionNote(id, completionId, 'Added later'));
  await flushMicrotasks();

  expect(getLiveRecords(phone, 'completion')).toMatchObject([{ note: 'Added later' }]);
});
