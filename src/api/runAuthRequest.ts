import { FirebaseError } from 'firebase/app';
import { AuthError, type AuthFailure } from '../domain/account/AuthError';

const FAILURES_BY_CODE: Partial<Record<string, AuthFailure>> = {
  'auth/invalid-credential': 'invalidCredentials',
  // These two replace the code above when email enumeration protection is off.
  'auth/user-not-found': 'invalidCredentials',
  'auth/wrong-password': 'invalidCredentials',
  'auth/invalid-email': 'invalidEmail',
  'auth/email-already-in-use': 'emailInUse',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/account-exists-with-different-credential': 'differentProvider',
  'auth/user-disabled': 'userDisabled',
  'auth/too-many-requests': 'tooManyRequests',
  'auth/quota-exceeded': 'tooManyRequests',
  'auth/network-request-failed': 'network',
  'auth/operation-not-allowed': 'methodUnavailable',
  'auth/user-mismatch': 'appleUserMismatch',
  'auth/expired-action-code': 'linkExpired',
  'auth/invalid-action-code': 'linkExpired',
};

/**
 * Runs `request` and rethrows its error as an `AuthError`. `replacements` substitutes the reasons
 * that have a more specific meaning for this request.
 */
export async function runAuthRequest<Result>(
  request: () => Promise<Result>,
  replacements: Partial<Record<AuthFailure, AuthFailure>> = {},
): Promise<Result> {
  try {
    return await request();
  } catch (error) {
    if (error instanceof AuthError) {
      throw error;
    }
    const reason = (error instanceof FirebaseError && FAILURES_BY_CODE[error.code]) || 'unknown';
    throw new AuthError(replacements[reason] ?? reason, error);
  }
}
