import { Platform } from 'react-native';
import { createAccountDeletionApi } from '../../api/createAccountDeletionApi';
import { createAuthApi } from '../../api/createAuthApi';
import type { FirebaseClient } from '../../api/firebaseClient';
import type { AccountServices } from '../../types/account';
import { createAndroidAppleProvider } from './createAndroidAppleProvider';
import { createGoogleProvider } from './createGoogleProvider';
import { iosAppleProvider } from './iosAppleProvider';
import { onUrlOpened } from './onUrlOpened';

export function createAccountServices(client: FirebaseClient): AccountServices {
  const apple =
    Platform.OS === 'ios'
      ? iosAppleProvider
      : createAndroidAppleProvider({
          serviceId: process.env.EXPO_PUBLIC_APPLE_SERVICE_ID,
          redirectUri: process.env.EXPO_PUBLIC_APPLE_REDIRECT_URI,
        });
  const google = createGoogleProvider({
    webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  });

  return {
    auth: createAuthApi(client, {
      providers: { apple, google },
      continueUrl: `https://${client.app.options.authDomain}`,
    }),
    accountDeletion: createAccountDeletionApi(client, apple),
    onUrlOpened,
  };
}
