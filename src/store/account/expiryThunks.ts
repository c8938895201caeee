import { removeUserData } from '../../sync/sessionStorage';
import { selectUserId, sessionEnded } from '../session/sessionSlice';
import { endSession, restoreSession } from '../session/sessionThunks';
import type { AppThunk } from '../types';
import { accountDeleted, authSignedOut, sessionExpired } from './accountSlice';

const EXPIRED_USER_ID_KEY = 'account/v1/expiredUserId';

/**
 * To a phone that was closed or offline during a deletion, the deletion looks like an expiry, and
 * without a token the phone cannot read the marker. So it asks the server about the expired uid.
 */
function clearExpiredUserIfDeleted(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { accountDeletion, storage }) => {
    const userId = await storage.getItem(EXPIRED_USER_ID_KEY);
    if (userId === null) {
      return;
    }
    // Without an answer the data and the key stay, and the next signed-out launch asks again.
    const isDeleted = await accountDeletion.isAccountDeleted(userId).catch(() => false);
    if (isDeleted && selectUserId(getState()) === null) {
      dispatch(accountDeleted());
      dispatch(sessionEnded({ userId, clearLocalData: true }));
      await removeUserData(storage, userId);
      await storage.removeItem(EXPIRED_USER_ID_KEY);
    }
  };
}

/** Stops the deletion check for `userId`, who has signed in again. */
export function removeExpiredUserId(userId: string): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { storage }) => {
    if ((await storage.getItem(EXPIRED_USER_ID_KEY)) === userId) {
      await storage.removeItem(EXPIRED_USER_ID_KEY);
    }
  };
}

/** Firebase Auth has no user. A session that is still open has expired, and keeps its PendingOps. */
export function handleMissingUser(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    dispatch(authSignedOut());
    await dispatch(restoreSession());
    const userId = selectUserId(getState());
    if (userId !== null) {
      dispatch(sessionExpired());
      await dispatch(endSession({ clearLocalData: false }));
      await storage.setItem(EXPIRED_USER_ID_KEY, userId);
    }
    await dispatch(clearExpiredUserIfDeleted());
  };
}
