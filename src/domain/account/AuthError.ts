/** Each reason has its own message under `auth.failures` in the translations. */
export type AuthFailure =
  | 'invalidCredentials'
  | 'invalidEmail'
  | 'emailInUse'
  | 'weakPassword'
  | 'differentProvider'
  | 'userDisabled'
  | 'tooManyRequests'
  | 'network'
  | 'methodUnavailable'
  | 'playServicesUnavailable'
  | 'appleFailed'
  | 'googleFailed'
  | 'appleUserMismatch'
  | 'linkExpired'
  | 'linkEmailMismatch'
  | 'unknown';

export class AuthError extends Error {
  readonly reason: AuthFailure;

  constructor(reason: AuthFailure, cause?: unknown) {
    super(`authentication failed with reason ${reason}`, { cause });
    this.name = 'AuthError';
    this.reason = reason;
  }
}

export function getAuthFailure(error: unknown): AuthFailure {
  return error instanceof AuthError ? error.reason : 'unknown';
}
