import { reauthenticateWithCredential } from 'firebase/auth';
import { doc, onSnapshot } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import { type DeletionRequest, getDeletionMarkerPath } from '../domain/account/deletion';
import type { AccountDeletionApi, AppleCredential, IdentityProvider } from '../types/account';
import { createOAuthCredential, PROVIDER_IDS } from './createOAuthCredential';
import type { FirebaseClient } from './firebaseClient';
import { runAuthRequest } from './runAuthRequest';

export function createAccountDeletionApi(
  { auth, firestore, functions }: FirebaseClient,
  appleProvider: IdentityProvider<AppleCredential>,
): AccountDeletionApi {
  const callDeleteAccount = httpsCallable<DeletionRequest>(functions, 'deleteAccount');
  const callIsAccountDeleted = httpsCallable(functions, 'isAccountDeleted');

  /** Revocation needs a new authorization code, because a code is valid for five minutes. */
  async function prepareRequest(): Promise<DeletionRequest | 'cancelled'> {
    await auth.authStateReady();
    const user = auth.currentUser;
    if (!user?.providerData.some(({ providerId }) => providerId === PROVIDER_IDS.apple)) {
      return {};
    }
    const credential = await appleProvider.requestCredential();
    if (!credential) {
      return 'cancelled';
    }
    await reauthenticateWithCredential(user, createOAuthCredential('apple', credential));
    return { appleAuthorization: credential.authorization };
  }

  return {
    async deleteAccount() {
      const request = await runAuthRequest(prepareRequest, {
        invalidCredentials: 'appleFailed',
        unknown: 'appleFailed',
      });
      if (request === 'cancelled') {
        return 'cancelled';
      }
      await callDeleteAccount(request);
      return 'deleted';
    },

    onDeletionStatus: (userId, listener) =>
      onSnapshot(doc(firestore, getDeletionMarkerPath(userId)), marker => {
        if (marker.exists()) {
          listener(marker.get('status') === 'pending' ? 'pending' : 'complete');
        }
      }),

    async isAccountDeleted(userId) {
      const reply = await callIsAccountDeleted({ userId });
      return reply.data === true;
    },
  };
}
