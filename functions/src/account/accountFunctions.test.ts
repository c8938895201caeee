import type { CallableRequest } from 'firebase-functions/https';
import { createAccountFunctions } from './accountFunctions';
import { removeAccount } from './removeAccount';

jest.mock('firebase-admin/auth', () => ({ getAuth: jest.fn() }));
jest.mock('firebase-admin/firestore', () => ({ getFirestore: jest.fn() }));
jest.mock('./removeAccount');

const appleAuthorization = { code: 'code', clientId: 'app.navreme', redirectUri: null };

describe('deleteAccount', () => {
  it.each([
    ['revokes the Apple token of an authorization', { appleAuthorization }, [[appleAuthorization]]],
    ['revokes nothing without an authorization', {}, []],
  ])('%s', async (_description, data, expectedCalls) => {
    jest
      .mocked(removeAccount)
      .mockImplementation(async (_stores, _userId, revokeToken) => revokeToken?.());
    const revokeAppleToken = jest.fn();
    const { deleteAccount } = createAccountFunctions(
      { secrets: [], revokeAppleToken },
      { secrets: [], getBucket: () => null },
    );

    await deleteAccount.run({ auth: { uid: 'user' }, data } as CallableRequest);

    expect(revokeAppleToken.mock.calls).toEqual(expectedCalls);
  });
});
