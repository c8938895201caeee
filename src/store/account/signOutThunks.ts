import { unregisterPush } from '../notifications/unregisterPush';
import { endSession } from '../session/sessionThunks';
import type { AppThunk } from '../types';

/** Clears the account's data from this phone and signs out of Firebase Auth, without the network. */
export function signOutLocally(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { auth }) => {
    // `endSession` is queued first, so that `watchAuth` does not treat the sign-out as an expiry.
    await Promise.all([dispatch(endSession({ clearLocalData: true })), auth.signOut()]);
  };
}

/** Signs out at the user's request. Unsent changes are discarded. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { auth }) => {
    // Until then Firebase Auth keeps its stored user, who would start a new session.
    await auth.waitUntilReady();
    // The server needs the user's token to remove the registration.
    await dispatch(unregisterPush());
    await dispatch(signOutLocally());
  };
}
