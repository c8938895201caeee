import { randomUUID } from 'node:crypto';
import { confirmPasswordReset } from 'firebase/auth';
import { adminAuth } from '../../dev/emulatorAdmin';
import { createFakeIdentityProvider } from '../../dev/fakes/identityProvider';
import { createAuthApi } from '../../src/api/createAuthApi';
import { type IdentityProvider, PROVIDER_NAMES } from '../../src/types/account';
import { createSignedOutClient, deleteClients } from '../support/emulatorClient';
import { fetchEmailedLink } from '../support/fetchEmailedLink';
import { createTestUser } from '../support/testUser';

function createContext(provider?: IdentityProvider) {
  const email = `${randomUUID()}@example.com`;
  const client = createSignedOutClient();
  const identityProvider = provider ?? createFakeIdentityProvider(email);
  const auth = createAuthApi(client, {
    providers: { apple: identityProvider, google: identityProvider },
    continueUrl: 'http://localhost',
  });

  async function requestLink() {
    await auth.sendEmail('signInLink', email, 'en');
    return (await fetchEmailedLink(email)).oobLink;
  }
  return { email, client, auth, requestLink, getUser: () => new Promise(auth.onUserChange) };
}

afterAll(deleteClients);

describe('password', () => {
  it('signs up a new user', async () => {
    const { auth, email, getUser } = createContext();

    await auth.signUp({ email, password: randomUUID() });

    expect(await getUser()).toMatchObject({ email, authProvider: 'email' });
  });

  it('refuses a sign-up with an address in use', async () => {
    const request = createContext().auth.signUp(await createTestUser());

    await expect(request).rejects.toMatchObject({ reason: 'emailInUse' });
  });

  it('signs in an existing user', async () => {
    const { auth, getUser } = createContext();
    const user = await createTestUser();

    await auth.signInWithPassword(user);

    expect(await getUser()).toEqual({ id: user.uid, email: user.email, authProvider: 'email' });
  });

  it.each([{ password: 'wrong-password' }, { email: 'unknown@example.com' }])(
    'reports %j as invalid credentials',
    async overrides => {
      const user = await createTestUser();

      const request = createContext().auth.signInWithPassword({ ...user, ...overrides });

      await expect(request).rejects.toMatchObject({ reason: 'invalidCredentials' });
    },
  );

  it('refuses a disabled user', async () => {
    const user = await createTestUser();
    await adminAuth.updateUser(user.uid, { disabled: true });

    const request = createContext().auth.signInWithPassword(user);

    await expect(request).rejects.toMatchObject({ reason: 'userDisabled' });
  });

  it('signs in with the password set through a reset link', async () => {
    const { auth, client, getUser } = createContext();
    const { email, uid } = await createTestUser();
    await auth.sendEmail('passwordReset', email, 'en');
    await confirmPasswordReset(
      client.auth,
      (await fetchEmailedLink(email)).oobCode,
      'new-password',
    );

    await auth.signInWithPassword({ email, password: 'new-password' });

    expect(await getUser()).toMatchObject({ id: uid });
  });

  it('does not reveal that a reset address has no account', async () => {
    const { auth, email } = createContext();

    await expect(auth.sendEmail('passwordReset', email, 'en')).resolves.toBeUndefined();
  });
});

describe.each(PROVIDER_NAMES)('%s', providerName => {
  it('signs in with the credential of the provider', async () => {
    const { auth, email, getUser } = createContext();

    await auth.signInWithProvider(providerName);

    expect(await getUser()).toMatchObject({ email, authProvider: providerName });
  });

  it('stays signed out after a cancellation', async () => {
    const { auth, getUser } = createContext({ requestCredential: async () => null });

    await auth.signInWithProvider(providerName);

    expect(await getUser()).toBeNull();
  });

  it('names the provider when its token is refused', async () => {
    const { auth } = createContext({ requestCredential: async () => ({ idToken: 'malformed' }) });

    const request = auth.signInWithProvider(providerName);

    await expect(request).rejects.toMatchObject({ reason: `${providerName}Failed` });
  });
});

describe('emailed link', () => {
  it('signs in with the wrapped link that a phone receives', async () => {
    const { auth, email, requestLink, getUser } = createContext();
    const url = `https://auth.example.com/__/auth/links?link=${encodeURIComponent(await requestLink())}`;

    await auth.signInWithEmailLink(email, url);

    expect(await getUser()).toMatchObject({ email, authProvider: 'email' });
  });

  it('distinguishes the link from an app link', async () => {
    const { auth, requestLink } = createContext();

    expect([await requestLink(), 'navreme://add'].map(auth.isEmailLink)).toEqual([true, false]);
  });

  it('reports a used link as expired', async () => {
    const { auth, email, requestLink } = createContext();
    const url = await requestLink();
    await auth.signInWithEmailLink(email, url);

    const request = auth.signInWithEmailLink(email, url);

    await expect(request).rejects.toMatchObject({ reason: 'linkExpired' });
  });

  it('refuses a different address', async () => {
    const { auth, requestLink } = createContext();

    const request = auth.signInWithEmailLink('other@example.com', await requestLink());

    await expect(request).rejects.toMatchObject({ reason: 'linkEmailMismatch' });
  });
});
