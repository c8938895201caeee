import type { Credentials } from '../domain/account/credentials';
import type { AppleAuthorization, DeletionStatus } from '../domain/account/deletion';
import type { User } from '../domain/records/user';
import type { Language } from '../domain/settings/settings';
import type { Unsubscribe } from './device';

export const PROVIDER_NAMES = ['apple', 'google'] as const;

export type ProviderName = (typeof PROVIDER_NAMES)[number];
export type EmailPurpose = 'signInLink' | 'passwordReset';

export interface ProviderCredential {
  idToken: string;
  /** The value whose SHA-256 hash is the `nonce` claim of `idToken`. */
  rawNonce?: string;
}

export interface AppleCredential extends ProviderCredential {
  authorization: AppleAuthorization;
}

export interface IdentityProvider<Credential = ProviderCredential> {
  /** Shows the provider's dialog. Resolves with null when the user cancels. */
  requestCredential(): Promise<Credential | null>;
}

/** A failed request rejects with an `AuthError`. A sign-in is reported through `onUserChange`. */
export interface AuthApi {
  /** Calls `listener` once Firebase Auth has resolved the stored user, and with each change. */
  onUserChange(listener: (user: User | null) => void): Unsubscribe;
  /** Resolves once Firebase Auth has resolved the stored user: up to 60 s on a stalled connection. */
  waitUntilReady(): Promise<void>;
  signUp(credentials: Credentials): Promise<void>;
  signInWithPassword(credentials: Credentials): Promise<void>;
  /** Resolves without a sign-in when the user cancels. */
  signInWithProvider(providerName: ProviderName): Promise<void>;
  sendEmail(purpose: EmailPurpose, email: string, language: Language): Promise<void>;
  isEmailLink(url: string): boolean;
  signInWithEmailLink(email: string, url: string): Promise<void>;
  signOut(): Promise<void>;
}

export interface AccountDeletionApi {
  /** An account linked to Apple is confirmed in Apple's dialog first, which can be cancelled. */
  deleteAccount(): Promise<'deleted' | 'cancelled'>;
  /** Calls `listener` when the signed-in user's deletion marker is found or changes. */
  onDeletionStatus(userId: string, listener: (status: DeletionStatus) => void): Unsubscribe;
  /** Works while signed out. Rejects when the server is unreachable. */
  isAccountDeleted(userId: string): Promise<boolean>;
}

export interface AccountServices {
  auth: AuthApi;
  accountDeletion: AccountDeletionApi;
  /** Calls `listener` with the URL that launched the app, and with each URL opened later. */
  onUrlOpened(listener: (url: string) => void): Unsubscribe;
}

export interface OpenedEmailLink {
  url: string;
  /** Null when the link was requested on another device. */
  email: string | null;
}
