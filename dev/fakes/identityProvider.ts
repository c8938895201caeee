import { APPLICATION_ID } from '../../src/constants/application';
import type { AppleCredential, IdentityProvider } from '../../src/types/account';

/** Stands in for Apple or Google. The Auth emulator accepts JSON claims as an `idToken`. */
export function createFakeIdentityProvider(email: string): IdentityProvider<AppleCredential> {
  return {
    requestCredential: async () => ({
      idToken: JSON.stringify({ sub: email, email, email_verified: true }),
      authorization: { code: 'fake-code', clientId: APPLICATION_ID, redirectUri: null },
    }),
  };
}
