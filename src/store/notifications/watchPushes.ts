import {
  ACTIONS_BY_CATEGORY,
  type AppNotification,
} from '../../domain/notifications/appNotification';
import type { Unsubscribe } from '../../types/device';
import { selectUserId } from '../session/sessionSlice';
import { restoreSession } from '../session/sessionThunks';
import type { AppThunk } from '../types';
import { fetchReminder } from './fetchReminder';
import { selectCycleStatus, selectHasCycleEnded } from './notificationSelectors';
import { hasPushRegistration } from './notificationStorage';
import { claimPushedEvent } from './reconcileNotifications';

/** Displays a data-only push, unless it is for another account or for a cycle that has ended. */
function displayPush(notification: AppNotification): AppThunk<Promise<void>> {
  return async (dispatch, getState, { localNotifications, storage }) => {
    const { userId, category, cycle } = notification;
    await dispatch(restoreSession());
    const isExpected =
      selectUserId(getState()) === userId && (await hasPushRegistration(storage, userId));
    if (!isExpected || selectHasCycleEnded(getState(), cycle)) {
      return;
    }
    if (await dispatch(claimPushedEvent(notification.id))) {
      await localNotifications.displayNotification(notification);
    }
    // The buttons need the announced cycle in the cache, and the phone may be offline by then.
    const hasActions = ACTIONS_BY_CATEGORY[category].length > 0;
    if (hasActions && cycle && selectCycleStatus(getState(), cycle) === 'unknown') {
      await dispatch(fetchReminder(userId, cycle.itemId));
    }
  };
}

export function watchPushes(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { push }) =>
    push.onMessage(notification => dispatch(displayPush(notification)));
}
