import { createReceiptStore } from '../../src/api/createReceiptStore';
import {
  createSignedInClient,
  createSignedOutClient,
  deleteClients,
} from '../support/emulatorClient';
import { buildPhoto } from '../support/receiptFixtures';
import { createTestUser } from '../support/testUser';
import { bucket, createMinioReceiptStore, fetchUrl, putPhoto } from './minioClient';
import { testReceiptStoreContract } from './receiptStoreContract';

afterAll(deleteClients);

describe('the contract', () => {
  testReceiptStoreContract(async () => {
    const [owner, otherUser] = await Promise.all([createTestUser(), createTestUser()]);
    return {
      ownerId: owner.uid,
      owner: createMinioReceiptStore(await createSignedInClient(owner)),
      secondClient: createMinioReceiptStore(await createSignedInClient(owner)),
      otherUser: createMinioReceiptStore(await createSignedInClient(otherUser)),
      signedOut: createMinioReceiptStore(createSignedOutClient()),
      getNow: Date.now,
      fetchUrl,
      getAgedUrl: async (key, ageMs) => (await bucket.signDownload(key, Date.now() - ageMs)).url,
    };
  });
});

describe('an upload link', () => {
  it.each([
    ['more bytes than were declared', buildPhoto(65), 'image/jpeg'],
    ['another content type', buildPhoto(64), 'text/html'],
  ])('refuses %s', async (_description, sentPhoto, contentType) => {
    const client = await createSignedInClient(await createTestUser());
    const store = createReceiptStore(client, url => putPhoto(url, sentPhoto, contentType));

    await expect(store.put('kettle', buildPhoto(64))).rejects.toThrow('403');
  });
});
