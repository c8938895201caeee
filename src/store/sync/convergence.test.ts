import fc from 'fast-check';
import groupBy from 'lodash/groupBy';
import max from 'lodash/max';
import sortBy from 'lodash/sortBy';
import { buildReminder } from '../../../tests/support/builders';
import {
  createTwoPhones,
  flushMicrotasks,
  getLiveRecords,
  getShownItem,
  loseNextAcknowledgement,
  reconnectPhones,
  relaunchOffline,
  type TestPhone,
} from '../../../tests/support/testPhones';
import { addDays } from '../../domain/dates/calendarDate';
import { DAY_MS, MINUTE_MS } from '../../domain/dates/durations';
import type { Item } from '../../domain/items/item';
import { selectToday } from '../device/clockSlice';
import { markDone, removeCompletion } from '../history/completionThunks';
import { selectCompletions } from '../history/historySelectors';
import { loadCompletions } from '../history/historyThunks';
import { selectItems } from '../items/itemSelectors';
import { createReminder, deleteItem, updateReminder } from '../items/itemThunks';
import { selectPendingOpCount } from '../records/recordsSlice';

const SEQUENCE_COUNT = Number(process.env.SYNC_SEQUENCE_COUNT ?? 150);
const TIMEOUT_PER_SEQUENCE_MS = 500;
const INITIAL_DONE_DATE = '2027-03-08';

const stepArbitrary = fc.record({
  phoneIndex: fc.nat(1),
  itemIndex: fc.nat(3),
  action: fc.oneof(
    { weight: 5, arbitrary: fc.constantFrom('edit', 'edit', 'done', 'done', 'undo') },
    {
      weight: 5,
      arbitrary: fc.constantFrom(
        'disconnect',
        'reconnect',
        'relaunch',
        'loseAcknowledgement',
        'skewClock',
      ),
    },
    { weight: 1, arbitrary: fc.constantFrom('create', 'delete', 'loadHistory') },
  ),
  field: fc.constantFrom('name', 'notes', 'intervalDays'),
  daysAgo: fc.nat(3),
  clockSkewMs: fc.constantFrom(-3 * DAY_MS, -MINUTE_MS, MINUTE_MS, 3 * DAY_MS),
  /** How far the previous step's sync gets before a disconnect or a kill. */
  microtaskCount: fc.nat(60),
});

type Step = (typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never) & {
  index: number;
};

/** The phones, and what their users were told was saved. */
interface Scenario {
  phones: TestPhone[];
  itemIds: string[];
  deletedIds: Set<string>;
  edits: { itemId: string; field: string; value: unknown; timestamp: number }[];
  completions: Map<string, { id: string; reminderId: string; doneDate: string }>;
}

async function runItemStep(scenario: Scenario, step: Step, item: Item) {
  const { store, services } = scenario.phones[step.phoneIndex];
  switch (step.action) {
    case 'edit': {
      const { field, index } = step;
      const value = field === 'intervalDays' ? 100 + index : `Text ${index}`;
      const timestamp = Math.max(services.device.getNow(), item.updatedAt + 1);
      await store.dispatch(updateReminder(item.id, { [field]: value }));
      scenario.edits.push({ itemId: item.id, field, value, timestamp });
      break;
    }
    case 'done': {
      const doneDate = addDays(selectToday(store.getState()), -step.daysAgo);
      const id = await store.dispatch(markDone(item.id, { doneDate, note: `Note ${step.index}` }));
      scenario.completions.set(id, { id, reminderId: item.id, doneDate });
      break;
    }
    case 'undo': {
      // Ordered by note, because the random ids would make a seed irreproducible.
      const completion = sortBy(selectCompletions(store.getState(), item.id), 'note').at(-1);
      if (completion) {
        await store.dispatch(removeCompletion(item.id, completion.id));
        scenario.completions.delete(completion.id);
      }
      break;
    }
    case 'delete':
      await store.dispatch(deleteItem(item.id));
      scenario.deletedIds.add(item.id);
      break;
    case 'loadHistory':
      await store.dispatch(loadCompletions(item.id));
  }
}

async function runStep(scenario: Scenario, step: Step) {
  const phone = scenario.phones[step.phoneIndex];
  for (let count = 0; count < step.microtaskCount; count++) {
    await Promise.resolve();
  }
  switch (step.action) {
    case 'disconnect':
    case 'reconnect':
      phone.setOnline(step.action === 'reconnect');
      phone.triggerForeground();
      break;
    case 'relaunch':
      scenario.phones[step.phoneIndex] = await relaunchOffline(phone);
      break;
    case 'loseAcknowledgement':
      loseNextAcknowledgement(phone);
      break;
    case 'skewClock':
      phone.setNow(phone.services.device.getNow() + step.clockSkewMs);
      break;
    case 'create': {
      const fields = buildReminder({ lastDoneAt: INITIAL_DONE_DATE });
      scenario.itemIds.push(await phone.store.dispatch(createReminder(fields)));
      break;
    }
    default: {
      await flushMicrotasks();
      const item = getShownItem(phone, scenario.itemIds[step.itemIndex % scenario.itemIds.length]);
      if (item) {
        await runItemStep(scenario, step, item);
      }
    }
  }
}

function expectNewestFieldValues({ edits }: Scenario, item: Item) {
  const itemEdits = edits.filter(edit => edit.itemId === item.id);
  for (const [field, fieldEdits] of Object.entries(groupBy(itemEdits, 'field'))) {
    const newestTimestamp = max(fieldEdits.map(edit => edit.timestamp));
    const newestEdits = fieldEdits.filter(edit => edit.timestamp === newestTimestamp);
    expect(newestEdits.map(edit => edit.value)).toContain(item[field as keyof Item]);
  }
}

async function expectEveryCompletion({ completions }: Scenario, { store }: TestPhone, item: Item) {
  const expected = [...completions.values()].filter(({ reminderId }) => reminderId === item.id);
  await store.dispatch(loadCompletions(item.id));
  expect(sortBy(selectCompletions(store.getState(), item.id), 'id')).toMatchObject(
    sortBy(expected, 'id'),
  );
  const lastDoneAt = max([INITIAL_DONE_DATE, ...expected.map(({ doneDate }) => doneDate)]);
  expect(item).toMatchObject({ lastDoneAt });
}

async function expectConvergence(scenario: Scenario, phone: TestPhone) {
  const items = sortBy(selectItems(phone.store.getState()), 'id');
  const expectedIds = scenario.itemIds.filter(id => !scenario.deletedIds.has(id));
  expect(selectPendingOpCount(phone.store.getState())).toBe(0);
  expect(items).toEqual(sortBy(getLiveRecords(phone, 'reminder'), 'id'));
  expect(items.map(item => item.id)).toEqual(expectedIds.sort());
  for (const item of items) {
    expectNewestFieldValues(scenario, item);
    await expectEveryCompletion(scenario, phone, item);
  }
}

async function runSequence(steps: Omit<Step, 'index'>[]) {
  const reminder = buildReminder({ lastDoneAt: INITIAL_DONE_DATE });
  const scenario: Scenario = {
    phones: Object.values(await createTwoPhones({ items: [reminder] })),
    itemIds: [reminder.id],
    deletedIds: new Set(),
    edits: [],
    completions: new Map(),
  };

  for (const [index, step] of steps.entries()) {
    await runStep(scenario, { ...step, index });
  }
  await reconnectPhones(...scenario.phones);
  await jest.runAllTimersAsync();

  for (const phone of scenario.phones) {
    await expectConvergence(scenario, phone);
  }
}

jest.useFakeTimers();

it(
  'converges on two phones, and loses no completion and no newest field value',
  async () => {
    const sequenceArbitrary = fc.array(stepArbitrary, { maxLength: 40, size: 'max' });

    await fc.assert(fc.asyncProperty(sequenceArbitrary, runSequence), {
      numRuns: SEQUENCE_COUNT,
      seed: 1,
    });
  },
  SEQUENCE_COUNT * TIMEOUT_PER_SEQUENCE_MS,
);
