import { appleAuth } from '@invertase/react-native-apple-authentication';
import { APPLICATION_ID } from '../../constants/application';
import type { AppleCredential, IdentityProvider } from '../../types/account';
import { catchCancellation } from './catchCancellation';

export const iosAppleProvider: IdentityProvider<AppleCredential> = {
  async requestCredential() {
    // The library generates the nonce, sends Apple its SHA-256 hash and returns the raw value.
    const request = appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.EMAIL],
    });
    const response = await catchCancellation(request, appleAuth.Error.CANCELED);
    if (!response) {
      return null;
    }
    const { identityToken, nonce, authorizationCode } = response;
    if (!identityToken || !authorizationCode) {
      throw new Error('the Apple response has no identityToken or authorizationCode');
    }
    return {
      idToken: identityToken,
      rawNonce: nonce,
      authorization: { code: authorizationCode, clientId: APPLICATION_ID, redirectUri: null },
    };
  },
};
