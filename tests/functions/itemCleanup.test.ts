import type { DocumentReference } from 'firebase-admin/firestore';
import times from 'lodash/times';
import { adminFirestore } from '../../dev/emulatorAdmin';
import { seedRecords } from '../../dev/seedRecords';
import { removeItemHistory } from '../../functions/src/items/removeItemHistory';
import type { Item } from '../../src/domain/items/item';
import { getDocumentPath } from '../../src/domain/records/documents';
import { createTombstone } from '../../src/sync/mergeRecord';
import { buildCompletion, buildReminder, buildWarranty, NOW } from '../support/builders';
import { createTestUser } from '../support/testUser';
import { waitForRemoval } from '../support/waitForRemoval';

let userId: string;

async function seedItemWithHistory(item: Item) {
  const completion = buildCompletion({ reminderId: item.id });
  await seedRecords(userId, { items: [item], completions: [completion] });
  const logEntry = await adminFirestore
    .collection(`users/${userId}/notificationLog`)
    .add({ itemId: item.id });
  return {
    document: adminFirestore.doc(getDocumentPath(userId, item)),
    history: [adminFirestore.doc(getDocumentPath(userId, completion)), logEntry],
  };
}

async function deleteAndWaitForCleanup(item: Item) {
  const { document, history } = await seedItemWithHistory(item);
  await document.set(createTombstone(item, NOW));
  await Promise.all(history.map(waitForRemoval));
  return history;
}

async function countExisting(documents: DocumentReference[]) {
  return (await adminFirestore.getAll(...documents)).filter(snapshot => snapshot.exists).length;
}

beforeEach(async () => {
  userId = (await createTestUser()).uid;
});

it.each([buildReminder(), buildWarranty()])(
  'removes the history of a deleted $type',
  async item => {
    const history = await deleteAndWaitForCleanup(item);

    expect(await countExisting(history)).toBe(0);
  },
);

it('keeps the history of an edited item', async () => {
  const { document, history } = await seedItemWithHistory(buildReminder());

  await document.update({ name: 'Renamed' });
  // The cleanup of a later delete shows that the trigger has received the edit.
  await deleteAndWaitForCleanup(buildReminder());

  expect(await countExisting(history)).toBe(2);
});

it('removes a history that is longer than one write batch', async () => {
  const completions = times(501, () => buildCompletion({ reminderId: 'reminder-id' }));
  await seedRecords(userId, { completions });

  await removeItemHistory(adminFirestore, userId, 'reminder-id');

  expect((await adminFirestore.collection(`users/${userId}/completions`).get()).size).toBe(0);
});
