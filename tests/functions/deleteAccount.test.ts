import { randomUUID } from 'node:crypto';
import { doc, getDoc } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import { adminAuth, adminFirestore } from '../../dev/emulatorAdmin';
import { createFakeIdentityProvider } from '../../dev/fakes/identityProvider';
import { createAccountDeletionApi } from '../../src/api/createAccountDeletionApi';
import { createAuthApi } from '../../src/api/createAuthApi';
import type { FirebaseClient } from '../../src/api/firebaseClient';
import {
  createSignedInClient,
  createSignedOutClient,
  deleteClients,
} from '../support/emulatorClient';
import { createTestUser } from '../support/testUser';
import { waitForRemoval } from '../support/waitForRemoval';
import { DELETED_ACCOUNT_DATA, readAccountData, seedAccountData } from './accountData';

/** Returns the API with an Apple dialog that the user cancels. */
function createDeletionApi(client: FirebaseClient) {
  return createAccountDeletionApi(client, { requestCredential: async () => null });
}

async function createSeededAccount() {
  const user = await createTestUser();
  await seedAccountData(user.uid);
  const client = await createSignedInClient(user);
  return { userId: user.uid, client, api: createDeletionApi(client) };
}

async function createAppleAccount() {
  const client = createSignedOutClient();
  const apple = createFakeIdentityProvider(`${randomUUID()}@example.com`);
  const config = { providers: { apple, google: apple }, continueUrl: 'http://localhost' };
  await createAuthApi(client, config).signInWithProvider('apple');
  return { client, apple };
}

afterAll(deleteClients);

describe('a deleted account', () => {
  let account: Awaited<ReturnType<typeof createSeededAccount>>;
  let otherUserId: string;

  beforeAll(async () => {
    account = await createSeededAccount();
    otherUserId = (await createSeededAccount()).userId;
    await account.api.deleteAccount();
  });

  it('leaves only its marker', async () => {
    expect(await readAccountData(account.userId)).toEqual(DELETED_ACCOUNT_DATA);
  });

  it('does not affect another account', async () => {
    expect(await readAccountData(otherUserId)).toEqual({
      hasAuthUser: true,
      hasUserDocument: true,
      collectionCount: 5,
      pushDeviceCount: 1,
    });
  });

  it('has its valid token refused by the rules', async () => {
    const read = getDoc(doc(account.client.firestore, `users/${account.userId}`));

    await expect(read).rejects.toMatchObject({ code: 'permission-denied' });
  });

  it.each(['parseDraft', 'registerPushDevice', 'signReceiptUpload', 'signReceiptDownload'])(
    'has its valid token refused by %s',
    async functionName => {
      const call = httpsCallable(account.client.functions, functionName)({});

      await expect(call).rejects.toMatchObject({ code: 'functions/permission-denied' });
    },
  );

  it('can repeat its deletion', async () => {
    expect(await account.api.deleteAccount()).toBe('deleted');
  });

  it('reports the complete marker to a signed-in phone', async () => {
    const status = await new Promise(resolve => {
      const unsubscribe = account.api.onDeletionStatus(account.userId, reportedStatus => {
        unsubscribe();
        resolve(reportedStatus);
      });
    });

    expect(status).toBe('complete');
  });

  it('is distinguished from an active account by a signed-out phone', async () => {
    const { isAccountDeleted } = createDeletionApi(createSignedOutClient());

    expect(await Promise.all([account.userId, otherUserId].map(isAccountDeleted))).toEqual([
      true,
      false,
    ]);
  });
});

describe('an account linked to Apple', () => {
  it('is deleted after the Apple confirmation', async () => {
    const { client, apple } = await createAppleAccount();

    expect(await createAccountDeletionApi(client, apple).deleteAccount()).toBe('deleted');
  });

  it('is kept when the confirmation is cancelled', async () => {
    const { client } = await createAppleAccount();

    expect(await createDeletionApi(client).deleteAccount()).toBe('cancelled');
  });

  it('refuses the confirmation of a different Apple account', async () => {
    const { client } = await createAppleAccount();
    const { apple: otherApple } = await createAppleAccount();

    const request = createAccountDeletionApi(client, otherApple).deleteAccount();

    await expect(request).rejects.toMatchObject({ reason: 'appleUserMismatch' });
  });
});

it('refuses a deletion by a signed-out caller', async () => {
  const request = createDeletionApi(createSignedOutClient()).deleteAccount();

  await expect(request).rejects.toMatchObject({ code: 'functions/unauthenticated' });
});

it.each(['', 'user/settings/app'])('refuses the deletion query for userId "%s"', async userId => {
  const request = createDeletionApi(createSignedOutClient()).isAccountDeleted(userId);

  await expect(request).rejects.toMatchObject({ code: 'functions/invalid-argument' });
});

it('removes the data of a user deleted through the Admin SDK', async () => {
  const { userId } = await createSeededAccount();

  await adminAuth.deleteUser(userId);
  await waitForRemoval(adminFirestore.doc(`users/${userId}`));

  expect(await readAccountData(userId)).toEqual(DELETED_ACCOUNT_DATA);
});
