import { DocumentReference, Query } from 'firebase-admin/firestore';
import { adminAuth, adminFirestore } from '../../dev/emulatorAdmin';
import { removeAccount } from '../../functions/src/account/removeAccount';
import { createTestUser } from '../support/testUser';
import { DELETED_ACCOUNT_DATA, readAccountData, seedAccountData } from './accountData';

const OTHER_RECEIPT_KEY = 'other-user/item/receipt.jpg';
const STEP_ERROR = new Error('the step failed');

let userId: string;
let receiptKeys: Set<string>;

const revokeProviderToken = jest.fn();
const bucket = {
  signUpload: jest.fn(),
  signDownload: jest.fn(),
  listKeys: async (prefix: string) => [...receiptKeys].filter(key => key.startsWith(prefix)),
  async removeObject(key: string) {
    receiptKeys.delete(key);
  },
};

function runRemoval() {
  return removeAccount(
    { auth: adminAuth, firestore: adminFirestore, bucket },
    userId,
    revokeProviderToken,
  );
}

function failNextMarkerWrite() {
  jest.spyOn(DocumentReference.prototype, 'set').mockRejectedValueOnce(STEP_ERROR);
}

beforeEach(async () => {
  userId = (await createTestUser()).uid;
  receiptKeys = new Set([`${userId}/item/receipt.jpg`, OTHER_RECEIPT_KEY]);
  await seedAccountData(userId);
});

afterEach(() => jest.restoreAllMocks());

describe.each<[string, () => void]>([
  ['marker', failNextMarkerWrite],
  ['push registration', () => jest.spyOn(Query.prototype, 'get').mockRejectedValueOnce(STEP_ERROR)],
  [
    'document',
    () => jest.spyOn(adminFirestore, 'recursiveDelete').mockRejectedValueOnce(STEP_ERROR),
  ],
  ['receipt', () => jest.spyOn(bucket, 'removeObject').mockRejectedValueOnce(STEP_ERROR)],
  ['revocation', () => revokeProviderToken.mockRejectedValueOnce(STEP_ERROR)],
  ['auth user', () => jest.spyOn(adminAuth, 'deleteUser').mockRejectedValueOnce(STEP_ERROR)],
])('after a failure of the %s step', (_stepName, injectFailure) => {
  beforeEach(async () => {
    injectFailure();
    await expect(runRemoval()).rejects.toBe(STEP_ERROR);
  });

  it('keeps the auth user', async () => {
    expect(await readAccountData(userId)).toMatchObject({ hasAuthUser: true });
  });

  it('leaves only the marker after a retry', async () => {
    await runRemoval();

    expect(await readAccountData(userId)).toEqual(DELETED_ACCOUNT_DATA);
    expect([...receiptKeys]).toEqual([OTHER_RECEIPT_KEY]);
  });
});

it('completes the marker on a retry that finds no auth user', async () => {
  revokeProviderToken.mockImplementationOnce(failNextMarkerWrite);
  await expect(runRemoval()).rejects.toBe(STEP_ERROR);

  await runRemoval();

  expect(await readAccountData(userId)).toEqual(DELETED_ACCOUNT_DATA);
});

it('leaves the marker pending after a failure', async () => {
  revokeProviderToken.mockRejectedValueOnce(STEP_ERROR);

  await expect(runRemoval()).rejects.toBe(STEP_ERROR);

  expect(await readAccountData(userId)).toMatchObject({ markerStatus: 'pending' });
});
