import type { User } from '../../domain/records/user';
import { loadPendingOps } from '../../sync/pendingOpStorage';
import { loadCache } from '../../sync/recordCache';
import {
  loadSessionUser,
  removeSessionUser,
  removeUserData,
  saveSessionUser,
} from '../../sync/sessionStorage';
import { localDataLoaded } from '../records/recordsSlice';
import { pendingOpDropped, selectSyncState, subscriptionRequested } from '../sync/syncSlice';
import type { AppThunk } from '../types';
import {
  selectSession,
  selectUserId,
  sessionEnded,
  sessionNotFound,
  sessionStarted,
} from './sessionSlice';

function openSession(user: User): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    const [cache, { pendingOps, unreadableOpCount }] = await Promise.all([
      loadCache(storage, user.id),
      loadPendingOps(storage, user.id),
    ]);
    dispatch(localDataLoaded({ ...cache, pendingOps }));
    dispatch(sessionStarted(user));
    if (unreadableOpCount > 0) {
      dispatch(pendingOpDropped({ itemName: null }));
    }
  };
}

/**
 * Loads the stored user, cache and PendingOps, without the network. It is idempotent, so the app
 * and each background handler await it before they use the store.
 */
export function restoreSession(): AppThunk<Promise<void>> {
  return (dispatch, getState, { storage, storageQueue }) =>
    storageQueue.run(async () => {
      if (selectSession(getState()).status !== 'restoring') {
        return;
      }
      try {
        const user = await loadSessionUser(storage);
        if (user) {
          await dispatch(openSession(user));
        }
      } finally {
        // Also after a storage error, so that the app does not stay on its splash screen.
        if (selectUserId(getState()) === null) {
          dispatch(sessionNotFound());
        }
      }
    });
}

/**
 * Starts syncing for the `user` that Firebase Auth reports. It is idempotent and does not wait for
 * the network. The User and Settings documents are created once the server has answered.
 */
export function startSession(user: User): AppThunk<Promise<void>> {
  return (dispatch, getState, { storage, storageQueue }) =>
    storageQueue.run(async () => {
      const previousUserId = selectUserId(getState());
      if (previousUserId !== user.id) {
        if (previousUserId !== null) {
          dispatch(sessionEnded({ userId: previousUserId, clearLocalData: false }));
        }
        await saveSessionUser(storage, user);
        await dispatch(openSession(user));
      }
      if (selectSyncState(getState()).subscriptionStatus !== 'active') {
        dispatch(subscriptionRequested());
      }
    });
}

/**
 * Ends the session, if there is one. Pass `clearLocalData: false` for an expired session: the
 * cache and PendingOps then stay in storage until the same user signs in again.
 */
export function endSession({
  clearLocalData,
}: {
  clearLocalData: boolean;
}): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage, storageQueue }) => {
    const closeSession = async (): Promise<void> => {
      const userId = selectUserId(getState());
      if (userId === null) {
        return;
      }
      dispatch(sessionEnded({ userId, clearLocalData }));
      await removeSessionUser(storage);
      if (clearLocalData) {
        await removeUserData(storage, userId);
      }
    };
    // Both are queued at once, so that a later startSession cannot run between them.
    await Promise.all([dispatch(restoreSession()), storageQueue.run(closeSession)]);
  };
}
