import { selectIsOnline } from '../device/networkSlice';
import { selectUserId } from '../session/sessionSlice';
import { selectSyncState } from '../sync/syncSlice';
import type { AppThunk } from '../types';
import { hasPushRegistration, savePushUserId } from './notificationStorage';
import { refreshPermissions } from './permissionThunks';
import { reconcileNotifications } from './reconcileNotifications';

/** Registers the current push token, and moves the morning notifications to the source that works. */
export function registerPush(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { push, storage }) => {
    const { status } = await dispatch(refreshPermissions());
    const userId = selectUserId(getState());
    const isAuthConfirmed = selectSyncState(getState()).subscriptionStatus !== 'idle';
    if (
      userId === null ||
      !isAuthConfirmed ||
      status !== 'granted' ||
      !selectIsOnline(getState())
    ) {
      return;
    }
    // Without an answer the server keeps its registration, so the phone keeps its source too.
    const isRegistered = await push.register().catch(() => hasPushRegistration(storage, userId));
    const hasChanged = isRegistered !== (await hasPushRegistration(storage, userId));
    if (hasChanged && selectUserId(getState()) === userId) {
      await savePushUserId(storage, isRegistered ? userId : null);
      await dispatch(reconcileNotifications());
    }
  };
}
