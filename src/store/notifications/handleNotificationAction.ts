import pTimeout from 'p-timeout';
import { addDays } from '../../domain/dates/calendarDate';
import { deviceTimeZone } from '../../domain/dates/timeZone';
import { getScheduledDate } from '../../domain/items/dueDate';
import { isCompleted } from '../../domain/items/item';
import type {
  AppNotification,
  NotificationAction,
} from '../../domain/notifications/appNotification';
import type { Cycle } from '../../domain/notifications/cycle';
import { getI18n } from '../../i18n/getI18n';
import { markDone } from '../history/completionThunks';
import { selectItemById } from '../items/itemSelectors';
import { snoozeReminder } from '../items/itemThunks';
import { selectUserId } from '../session/sessionSlice';
import { restoreSession } from '../session/sessionThunks';
import { flushPendingOps } from '../sync/flushPendingOps';
import type { AppThunk } from '../types';
import { updateWidget } from '../widget/updateWidget';
import { fetchReminder } from './fetchReminder';
import { selectCycleStatus } from './notificationSelectors';
import { reconcileNotifications } from './reconcileNotifications';

/** iOS suspends the app 15 seconds after the press. An unsent op stays queued. */
const FLUSH_TIMEOUT_MS = 8000;

/** Applies `action` to `cycle` only, so that a stale notification cannot change a later cycle. */
function applyAction(action: NotificationAction, cycle: Cycle): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device }) => {
    const status = selectCycleStatus(getState(), cycle);
    if (status === 'unknown') {
      throw new Error(`the cached reminder ${cycle.itemId} is older than its notification`);
    }
    const item = selectItemById(getState(), cycle.itemId);
    // A snooze only postpones the announced occurrence, so Done still applies to it.
    const isOccurrenceOpen =
      item?.type === 'reminder' &&
      !isCompleted(item) &&
      getScheduledDate(item, deviceTimeZone) === cycle.dueDate;
    if (status === 'ended' && !(action === 'done' && isOccurrenceOpen)) {
      return;
    }
    const tomorrow = addDays(deviceTimeZone.getDate(device.getNow()), 1);
    if (action === 'done') {
      await dispatch(markDone(cycle.itemId));
    } else if (cycle.dueDate < tomorrow) {
      await dispatch(snoozeReminder(cycle.itemId, tomorrow));
    }
  };
}

/**
 * Handles a button of `notification`, also offline and with the app closed. When the change cannot
 * be saved, the notification returns and says so.
 */
export function handleNotificationAction(
  action: NotificationAction,
  notification: AppNotification,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { localNotifications }) => {
    const { id, userId, language, cycle } = notification;
    await localNotifications.dismissNotification(id);
    await dispatch(restoreSession());
    if (!cycle || selectUserId(getState()) !== userId) {
      return;
    }
    await dispatch(fetchReminder(userId, cycle.itemId));
    await dispatch(applyAction(action, cycle)).catch(() => {
      const body = getI18n(language).t('notifications.actionFailed');
      return localNotifications.displayNotification({ ...notification, body });
    });
    // The process can stop before the listeners' debounce has elapsed.
    await Promise.all([dispatch(reconcileNotifications()), dispatch(updateWidget())]);
    await pTimeout(dispatch(flushPendingOps()), { milliseconds: FLUSH_TIMEOUT_MS, message: false });
    // Once the op is sent, the server pushes the new cycle and its triggers are cancelled.
    await dispatch(reconcileNotifications());
  };
}
