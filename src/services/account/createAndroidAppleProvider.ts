import { appleAuthAndroid } from '@invertase/react-native-apple-authentication';
import { AuthError } from '../../domain/account/AuthError';
import type { AppleCredential, IdentityProvider } from '../../types/account';
import { catchCancellation } from './catchCancellation';

interface AndroidAppleSettings {
  serviceId?: string;
  redirectUri?: string;
}

/** Apple's web flow in a WebView, which intercepts the redirect to `redirectUri`. */
export function createAndroidAppleProvider({
  serviceId,
  redirectUri,
}: AndroidAppleSettings): IdentityProvider<AppleCredential> {
  return {
    async requestCredential() {
      if (!serviceId || !redirectUri) {
        throw new AuthError('methodUnavailable');
      }
      // `configure` generates the nonce and the state, so each request calls it.
      appleAuthAndroid.configure({
        clientId: serviceId,
        redirectUri,
        responseType: appleAuthAndroid.ResponseType.ALL,
        scope: appleAuthAndroid.Scope.EMAIL,
      });
      const response = await catchCancellation(
        appleAuthAndroid.signIn(),
        appleAuthAndroid.Error.SIGNIN_CANCELLED,
      );
      if (!response) {
        return null;
      }
      if (!response.id_token) {
        throw new Error('the Apple response has no id_token');
      }
      return {
        idToken: response.id_token,
        rawNonce: response.nonce,
        authorization: { code: response.code, clientId: serviceId, redirectUri },
      };
    },
  };
}
