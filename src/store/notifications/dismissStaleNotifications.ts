import max from 'lodash/max';
import type { AppThunk } from '../types';
import { selectHasCycleEnded } from './notificationSelectors';

interface DismissOptions {
  /** A displayed notification that is planned again belongs to a time that the user has changed. */
  plannedIds: string[];
  isOverdueSummaryStale: boolean;
}

/** Dismisses the notifications of ended cycles, and each overdue summary but the latest. */
export function dismissStaleNotifications({
  plannedIds,
  isOverdueSummaryStale,
}: DismissOptions): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { localNotifications }) => {
    const notifications = await localNotifications.getDisplayedNotifications();
    const latestSummaryId = max(notifications.filter(({ cycle }) => !cycle).map(({ id }) => id));
    const staleNotifications = notifications.filter(({ id, cycle }) =>
      cycle
        ? plannedIds.includes(id) || selectHasCycleEnded(getState(), cycle)
        : isOverdueSummaryStale || id !== latestSummaryId,
    );
    await Promise.all(
      staleNotifications.map(({ id }) => localNotifications.dismissNotification(id)),
    );
  };
}
