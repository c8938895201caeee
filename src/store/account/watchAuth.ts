import type { User } from '../../domain/records/user';
import type { Unsubscribe } from '../../types/device';
import { startSession } from '../session/sessionThunks';
import type { AppThunk } from '../types';
import { sessionStartFailed } from './accountSlice';
import { applyDeletionStatus } from './deletionThunks';
import { handleOpenedUrl, removeLinkEmail } from './emailThunks';
import { handleMissingUser, removeExpiredUserId } from './expiryThunks';

function handleSignedInUser(user: User): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { auth }) => {
    try {
      await dispatch(startSession(user));
    } catch {
      // Firebase Auth would not report a second sign-in of the same user.
      dispatch(sessionStartFailed());
      await auth.signOut();
      return;
    }
    await Promise.all([dispatch(removeLinkEmail()), dispatch(removeExpiredUserId(user.id))]);
  };
}

/** Follows the Firebase Auth user, that user's deletion marker, and opened sign-in links. */
export function watchAuth(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { auth, accountDeletion, onUrlOpened }) => {
    let unsubscribeMarker: Unsubscribe | null = null;

    const unsubscribeUser = auth.onUserChange(user => {
      unsubscribeMarker?.();
      unsubscribeMarker =
        user &&
        accountDeletion.onDeletionStatus(user.id, status => dispatch(applyDeletionStatus(status)));
      return dispatch(user ? handleSignedInUser(user) : handleMissingUser());
    });
    const unsubscribeUrls = onUrlOpened(url => dispatch(handleOpenedUrl(url)));

    return () => {
      unsubscribeUser();
      unsubscribeUrls();
      unsubscribeMarker?.();
    };
  };
}
