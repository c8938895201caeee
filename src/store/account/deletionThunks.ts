import { getAuthFailure } from '../../domain/account/AuthError';
import type { DeletionStatus } from '../../domain/account/deletion';
import { endSession } from '../session/sessionThunks';
import type { AppThunk } from '../types';
import {
  accountDeleted,
  deletionCancelled,
  deletionFailed,
  deletionRequested,
  pendingDeletionFound,
  selectAccountState,
} from './accountSlice';
import { signOutLocally } from './signOutThunks';

/**
 * Clears the account's data from this phone. While `status` is `pending`, Firebase Auth stays signed
 * in, because a retry of the deletion needs its token.
 */
export function applyDeletionStatus(status: DeletionStatus): AppThunk<Promise<void>> {
  return async dispatch => {
    if (status === 'pending') {
      dispatch(pendingDeletionFound());
      await dispatch(endSession({ clearLocalData: true }));
    } else {
      dispatch(accountDeleted());
      await dispatch(signOutLocally());
    }
  };
}

/** Starts or retries the deletion. It never rejects: a failure is stored as `deletionFailure`. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { accountDeletion }) => {
    dispatch(deletionRequested());
    try {
      if ((await accountDeletion.deleteAccount()) === 'cancelled') {
        dispatch(deletionCancelled());
      }
      // When the marker arrived before the reply, another account may be signed in by now.
      if (selectAccountState(getState()).isDeleting) {
        await dispatch(applyDeletionStatus('complete'));
      }
    } catch (error) {
      dispatch(deletionFailed(getAuthFailure(error)));
    }
  };
}
