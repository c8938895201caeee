import notifee, { type Event, EventType } from '@notifee/react-native';
import { NOTIFICATION_ACTIONS } from '../../domain/notifications/appNotification';
import { handleNotificationAction } from '../../store/notifications/handleNotificationAction';
import { reconcileNotifications } from '../../store/notifications/reconcileNotifications';
import { watchPushes } from '../../store/notifications/watchPushes';
import { restoreSession } from '../../store/session/sessionThunks';
import type { AppStore } from '../../store/types';
import { itemOpenEvent } from './localNotifications';
import { parseNotificationData } from './parseNotificationData';

async function handleNotifeeEvent({ dispatch }: AppStore, { type, detail }: Event): Promise<void> {
  const notification = parseNotificationData(detail.notification?.data);
  const action = NOTIFICATION_ACTIONS.find(id => id === detail.pressAction?.id);

  if (type === EventType.PRESS && notification?.cycle) {
    itemOpenEvent.emit(notification.cycle.itemId);
  } else if (type === EventType.ACTION_PRESS && notification && action) {
    await dispatch(handleNotificationAction(action, notification));
  } else if (type === EventType.DELIVERED) {
    // Schedules the triggers that exceeded the limit, even when the app stays closed.
    await dispatch(restoreSession());
    await dispatch(reconcileNotifications());
  }
}

/** Connects taps, buttons and pushes to `store` for the lifetime of the process. */
export function registerNotificationHandlers(store: AppStore): void {
  notifee.onForegroundEvent(event => handleNotifeeEvent(store, event));
  notifee.onBackgroundEvent(event => handleNotifeeEvent(store, event));
  store.dispatch(watchPushes());
}
