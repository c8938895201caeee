import { GoogleSignin, isCancelledResponse } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import { AuthError } from '../../domain/account/AuthError';
import type { IdentityProvider } from '../../types/account';

interface GoogleSettings {
  webClientId?: string;
  iosClientId?: string;
}

export function createGoogleProvider({
  webClientId,
  iosClientId,
}: GoogleSettings): IdentityProvider {
  return {
    async requestCredential() {
      // An empty iosClientId raises a native exception that only a debug build catches.
      if (!webClientId || (Platform.OS === 'ios' && !iosClientId)) {
        throw new AuthError('methodUnavailable');
      }
      GoogleSignin.configure({ webClientId, iosClientId });
      await GoogleSignin.hasPlayServices().catch(error => {
        throw new AuthError('playServicesUnavailable', error);
      });
      const response = await GoogleSignin.signIn();
      if (isCancelledResponse(response)) {
        return null;
      }
      // Firebase keeps the session. Google's own would skip the account chooser at the next sign-in.
      await GoogleSignin.signOut();
      const { idToken } = response.data;
      if (!idToken) {
        throw new Error('the Google response has no idToken');
      }
      return { idToken };
    },
  };
}
