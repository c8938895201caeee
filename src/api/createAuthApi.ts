import { FirebaseError } from 'firebase/app';
import {
  type ActionCodeSettings,
  createUserWithEmailAndPassword,
  type User as FirebaseUser,
  isSignInWithEmailLink,
  sendPasswordResetEmail,
  sendSignInLinkToEmail,
  signInWithCredential,
  signInWithEmailAndPassword,
  signInWithEmailLink,
} from 'firebase/auth';
import { APPLICATION_ID } from '../constants/application';
import type { User } from '../domain/records/user';
import {
  type AuthApi,
  type IdentityProvider,
  PROVIDER_NAMES,
  type ProviderName,
} from '../types/account';
import { createOAuthCredential, PROVIDER_IDS } from './createOAuthCredential';
import type { FirebaseClient } from './firebaseClient';
import { runAuthRequest } from './runAuthRequest';

interface AuthApiConfig {
  providers: Record<ProviderName, IdentityProvider>;
  /** Where an emailed link leads when the app does not open it. Its domain must be authorized. */
  continueUrl: string;
}

function convertUser({ uid, email, providerData }: FirebaseUser): User {
  const providerId = providerData[0]?.providerId;
  const providerName = PROVIDER_NAMES.find(name => PROVIDER_IDS[name] === providerId);
  return { id: uid, email, authProvider: providerName ?? 'email' };
}

/** A password reset must not reveal whether an address has an account. */
function ignoreUnknownUser(error: unknown): void {
  if (!(error instanceof FirebaseError && error.code === 'auth/user-not-found')) {
    throw error;
  }
}

export function createAuthApi(
  { auth }: FirebaseClient,
  { providers, continueUrl }: AuthApiConfig,
): AuthApi {
  const linkSettings: ActionCodeSettings = {
    url: continueUrl,
    handleCodeInApp: true,
    iOS: { bundleId: APPLICATION_ID },
    android: { packageName: APPLICATION_ID },
  };

  return {
    onUserChange: listener => auth.onAuthStateChanged(user => listener(user && convertUser(user))),

    waitUntilReady: () => auth.authStateReady(),

    signUp: ({ email, password }) =>
      runAuthRequest(async () => {
        await createUserWithEmailAndPassword(auth, email, password);
      }),

    signInWithPassword: ({ email, password }) =>
      runAuthRequest(async () => {
        await signInWithEmailAndPassword(auth, email, password);
      }),

    signInWithProvider: providerName =>
      runAuthRequest(
        async () => {
          const credential = await providers[providerName].requestCredential();
          if (credential) {
            await signInWithCredential(auth, createOAuthCredential(providerName, credential));
          }
        },
        { invalidCredentials: `${providerName}Failed`, unknown: `${providerName}Failed` },
      ),

    sendEmail: (purpose, email, language) =>
      runAuthRequest(() => {
        auth.languageCode = language;
        return purpose === 'signInLink'
          ? sendSignInLinkToEmail(auth, email, linkSettings)
          : sendPasswordResetEmail(auth, email).catch(ignoreUnknownUser);
      }),

    isEmailLink: url => isSignInWithEmailLink(auth, url),

    signInWithEmailLink: (email, url) =>
      runAuthRequest(
        async () => {
          await signInWithEmailLink(auth, email, url);
        },
        { invalidEmail: 'linkEmailMismatch' },
      ),

    signOut: () => auth.signOut(),
  };
}
