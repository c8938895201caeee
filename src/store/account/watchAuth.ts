import type { User } from '../../domain/records/user';
import type { Unsubscribe } from '../../types/device';
import { startSession } from '../session/sessionThunks';
import type { AppThunk } from '../types';
import { applyDeletionStatus } from './deletionThunks';
import { handleOpenedUrl, removeLinkEmail } from './emailThunks';
import { handleMissingUser, removeExpiredUserId } from './expiryThunks';

function handleSignedInUser(user: User): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(startSession(user));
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
