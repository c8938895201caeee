import { disableNetwork, enableNetwork } from 'firebase/firestore';
import isMatch from 'lodash/isMatch';
import times from 'lodash/times';
import { adminFirestore } from '../../dev/emulatorAdmin';
import { seedRecords } from '../../dev/seedRecords';
import { MINUTE_MS } from '../../src/domain/dates/durations';
import { getDocumentPath } from '../../src/domain/records/documents';
import { type RecordKey, SETTINGS_ID } from '../../src/domain/records/syncedRecord';
import {
  markDone,
  removeCompletion,
  updateCompletionNote,
} from '../../src/store/history/completionThunks';
import { selectCompletions } from '../../src/store/history/historySelectors';
import { fetchAllCompletions, loadCompletions } from '../../src/store/history/historyThunks';
import { importRecords } from '../../src/store/items/importRecords';
import { selectItems } from '../../src/store/items/itemSelectors';
import {
  createReminder,
  createWarranty,
  deleteItem,
  reopenReminder,
  snoozeReminder,
  updateReminder,
} from '../../src/store/items/itemThunks';
import { selectPendingOpCount, selectRecordById } from '../../src/store/records/recordsSlice';
import { endSession } from '../../src/store/session/sessionThunks';
import { updateSettings } from '../../src/store/settings/settingsThunks';
import {
  buildCompletion,
  buildOneTimeReminder,
  buildReminder,
  buildWarranty,
  NOW,
  TODAY,
} from '../support/builders';
import { deleteClients } from '../support/emulatorClient';
import { createEmulatorPhone } from '../support/emulatorPhone';
import { collectDroppedItemNames, getShownItem } from '../support/testPhones';
import { createTestUser, type TestUser } from '../support/testUser';
import { waitForState } from '../support/waitForState';

type Phone = Awaited<ReturnType<typeof createEmulatorPhone>>;

const reminder = buildReminder({ lastDoneAt: '2027-02-01' });
const { id } = reminder;

let user: TestUser;
let phoneA: Phone;
let phoneB: Phone;

async function disconnectPhone(phone: Phone) {
  phone.setOnline(false);
  await disableNetwork(phone.client.firestore);
}

async function syncPhone(phone: Phone) {
  await enableNetwork(phone.client.firestore);
  phone.setOnline(true);
  await waitForEmptyQueue(phone);
}

function waitForEmptyQueue({ store }: Phone) {
  return waitForState(store, state => selectPendingOpCount(state) === 0);
}

function waitForFields({ store }: Phone, recordId: string, fields: object) {
  return waitForState(store, state => isMatch(selectRecordById(state, recordId) ?? {}, fields));
}

async function readDocument(key: RecordKey) {
  return (await adminFirestore.doc(getDocumentPath(user.uid, key)).get()).data();
}

beforeEach(async () => {
  user = await createTestUser();
  await seedRecords(user.uid, { items: [reminder] });
  [phoneA, phoneB] = await Promise.all([createEmulatorPhone(user), createEmulatorPhone(user)]);
  await phoneA.launchApp();
  await phoneB.launchApp();
});

afterEach(async () => {
  await phoneA.store.dispatch(endSession({ clearLocalData: true }));
  await phoneB.store.dispatch(endSession({ clearLocalData: true }));
  await deleteClients();
});

it('creates the User document on the first sign-in', async () => {
  expect(await readDocument({ type: 'user', id: user.uid })).toMatchObject({
    email: user.email,
    authProvider: 'email',
  });
});

it('shows a new item live on the other phone', async () => {
  const warrantyId = await phoneA.store.dispatch(createWarranty(buildWarranty()));

  await waitForFields(phoneB, warrantyId, { type: 'warranty' });

  expect(getShownItem(phoneB, warrantyId)).toEqual(getShownItem(phoneA, warrantyId));
});

it('syncs a settings change and resets nextNotificationAt', async () => {
  await phoneA.store.dispatch(updateSettings({ notifyHour: 20 }));

  await waitForFields(phoneB, SETTINGS_ID, { notifyHour: 20 });

  const settings = await readDocument({ type: 'settings', id: SETTINGS_ID });
  expect(settings.nextNotificationAt).toEqual(settings.syncedAt);
});

it('merges an offline Done with a later edit, and derives dueDate from both', async () => {
  await disconnectPhone(phoneA);
  await phoneA.store.dispatch(markDone(id));
  phoneB.setNow(NOW + 5 * MINUTE_MS);
  await phoneB.store.dispatch(updateReminder(id, { notes: 'Edited', intervalDays: 10 }));
  await waitForEmptyQueue(phoneB);

  await syncPhone(phoneA);

  const expected = { lastDoneAt: TODAY, notes: 'Edited' };
  await Promise.all([waitForFields(phoneA, id, expected), waitForFields(phoneB, id, expected)]);
  expect(await readDocument(reminder)).toMatchObject({ ...expected, dueDate: '2027-03-20' });
});

it("keeps the other phone's Done after an Undo", async () => {
  await disconnectPhone(phoneB);
  const keptId = await phoneA.store.dispatch(markDone(id));
  await waitForEmptyQueue(phoneA);
  await phoneB.store.dispatch(removeCompletion(id, await phoneB.store.dispatch(markDone(id))));

  await syncPhone(phoneB);

  expect(await readDocument(reminder)).toMatchObject({ lastDoneAt: TODAY });
  expect(await phoneB.store.dispatch(fetchAllCompletions())).toMatchObject([{ id: keptId }]);
});

it('refreshes a viewed history', async () => {
  await phoneB.store.dispatch(loadCompletions(id));

  await phoneA.store.dispatch(markDone(id, { note: 'New brand' }));

  await waitForState(phoneB.store, state => selectCompletions(state, id).length > 0);
  expect(selectCompletions(phoneB.store.getState(), id)).toMatchObject([{ note: 'New brand' }]);
});

it('silently discards an offline edit and Done of a deleted reminder', async () => {
  const droppedItemNames = collectDroppedItemNames(phoneB);
  await disconnectPhone(phoneB);
  await phoneB.store.dispatch(updateReminder(id, { name: 'Renamed' }));
  const completionId = await phoneB.store.dispatch(markDone(id));
  await phoneA.store.dispatch(deleteItem(id));
  await waitForEmptyQueue(phoneA);

  await syncPhone(phoneB);

  expect(getShownItem(phoneB, id)).toBeUndefined();
  expect(await readDocument({ type: 'completion', id: completionId })).toBeUndefined();
  expect(droppedItemNames).toEqual([]);
});

it('drops only the write that the rules refuse', async () => {
  const droppedItemNames = collectDroppedItemNames(phoneA);
  await disconnectPhone(phoneA);
  await phoneA.store.dispatch(
    createWarranty(buildWarranty({ product: 'Kettle', receiptKey: 'other-user/item/photo.jpg' })),
  );
  await phoneA.store.dispatch(updateReminder(id, { name: 'Renamed' }));

  await syncPhone(phoneA);

  expect(droppedItemNames).toEqual(['Kettle']);
  expect(await readDocument(reminder)).toMatchObject({ name: 'Renamed' });
});

it('passes the rules with every kind of change', async () => {
  const droppedItemNames = collectDroppedItemNames(phoneA);
  const completionId = await phoneA.store.dispatch(markDone(id));
  const changes = [
    createReminder(buildOneTimeReminder({ name: '🔧'.repeat(40), dueAt: 0 })),
    updateReminder(id, {
      calendarRule: { interval: 1, unit: 'months', startDate: TODAY },
      urgentDays: 3,
      notes: 'Rent',
    }),
    ...times(6, index => markDone(id, { note: `Note ${index}` })),
    snoozeReminder(id, '2028-01-01'),
    updateCompletionNote(id, completionId, 'Edited'),
    removeCompletion(id, completionId),
    updateReminder(id, { kind: 'oneTime', dueAt: NOW, intervalDays: null, calendarRule: null }),
    markDone(id),
    reopenReminder(id),
    deleteItem(id),
  ];

  for (const change of changes) {
    await phoneA.store.dispatch(change);
    await waitForEmptyQueue(phoneA);
  }

  expect(droppedItemNames).toEqual([]);
});

it('syncs an import that takes several transactions', async () => {
  const items = times(60, () => buildReminder());
  const completions = items.map(item => buildCompletion({ reminderId: item.id }));

  await phoneA.store.dispatch(importRecords({ items, completions }));
  await waitForEmptyQueue(phoneA);

  await waitForState(phoneB.store, state => selectItems(state).length === 61);
  expect(await phoneB.store.dispatch(fetchAllCompletions())).toHaveLength(60);
});
