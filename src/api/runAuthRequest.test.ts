import { FirebaseError } from 'firebase/app';
import { AuthErrorCodes } from 'firebase/auth';
import { AuthError } from '../domain/account/AuthError';
import { runAuthRequest } from './runAuthRequest';

describe('runAuthRequest', () => {
  it.each([
    [AuthErrorCodes.INVALID_LOGIN_CREDENTIALS, 'invalidCredentials'],
    [AuthErrorCodes.NEED_CONFIRMATION, 'differentProvider'],
    [AuthErrorCodes.TOO_MANY_ATTEMPTS_TRY_LATER, 'tooManyRequests'],
    [AuthErrorCodes.NETWORK_REQUEST_FAILED, 'network'],
    [AuthErrorCodes.OPERATION_NOT_ALLOWED, 'methodUnavailable'],
    [AuthErrorCodes.EXPIRED_OOB_CODE, 'linkExpired'],
    [AuthErrorCodes.WEAK_PASSWORD, 'weakPassword'],
    [AuthErrorCodes.INTERNAL_ERROR, 'unknown'],
  ])('maps %s to %s', async (code, reason) => {
    const request = runAuthRequest(() => Promise.reject(new FirebaseError(code, code)));

    await expect(request).rejects.toMatchObject({ reason });
  });

  it('rethrows an AuthError unchanged', async () => {
    const error = new AuthError('playServicesUnavailable');

    const request = runAuthRequest(() => Promise.reject(error), { unknown: 'googleFailed' });

    await expect(request).rejects.toBe(error);
  });
});
