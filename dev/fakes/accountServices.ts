import { createAccountDeletionApi } from '../../src/api/createAccountDeletionApi';
import { createAuthApi } from '../../src/api/createAuthApi';
import type { FirebaseClient } from '../../src/api/firebaseClient';
import { onUrlOpened } from '../../src/services/account/onUrlOpened';
import type { AccountServices } from '../../src/types/account';
import { DEMO_ACCOUNT } from '../demoAccount';
import { createFakeIdentityProvider } from './identityProvider';

/** Apple and Google sign in to the demo account. The Auth emulator prints each emailed link. */
export function createDevAccountServices(client: FirebaseClient): AccountServices {
  const provider = createFakeIdentityProvider(DEMO_ACCOUNT.email);
  return {
    auth: createAuthApi(client, {
      providers: { apple: provider, google: provider },
      continueUrl: window.location.origin,
    }),
    accountDeletion: createAccountDeletionApi(client, provider),
    onUrlOpened,
  };
}
