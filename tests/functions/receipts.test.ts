import { randomUUID } from 'node:crypto';
import { adminFirestore } from '../../dev/emulatorAdmin';
import { createReceiptStore } from '../../src/api/createReceiptStore';
import { createReceiptKey } from '../../src/domain/receipts/receiptKey';
import type { ReceiptStore } from '../../src/types/receipts';
import { createSignedInClient, deleteClients } from '../support/emulatorClient';
import { buildPhoto } from '../support/receiptFixtures';
import { createTestUser } from '../support/testUser';

// These emulators have no bucket. tests/storage runs the same functions against MinIO.

let userId: string;
let receiptStore: ReceiptStore;

beforeEach(async () => {
  const user = await createTestUser();
  userId = user.uid;
  receiptStore = createReceiptStore(await createSignedInClient(user), jest.fn());
});

afterEach(deleteClients);

it('reports that receipt storage is not set up', async () => {
  await expect(receiptStore.put('kettle', buildPhoto())).rejects.toMatchObject({
    code: 'notConfigured',
  });
});

it.each(['', '..', '../other-user/kettle', 'kettle?acl'])('refuses the itemId %j', async itemId => {
  await expect(receiptStore.put(itemId, buildPhoto())).rejects.toMatchObject({
    code: 'functions/invalid-argument',
  });
});

it("refuses a key that leaves the caller's prefix", async () => {
  const key = createReceiptKey(userId, '../other-user/kettle', randomUUID());

  await expect(receiptStore.getSignedUrl(key)).rejects.toMatchObject({
    code: 'functions/invalid-argument',
  });
});

it('refuses a caller whose account is deleted', async () => {
  await adminFirestore.doc(`deletedUsers/${userId}`).set({});

  await expect(receiptStore.put('kettle', buildPhoto())).rejects.toMatchObject({
    code: 'functions/permission-denied',
  });
});
