import difference from 'lodash/difference';
import { getLatestNotifications } from '../../domain/notifications/getLatestNotifications';
import type { AppThunk } from '../types';
import { selectHasCycleEnded } from './notificationSelectors';

interface DismissOptions {
  /** A displayed notification that is planned again belongs to a time that the user has changed. */
  plannedIds: string[];
  isOverdueSummaryStale: boolean;
}

/** Dismisses the notifications of ended cycles, and those that a later one has superseded. */
export function dismissStaleNotifications({
  plannedIds,
  isOverdueSummaryStale,
}: DismissOptions): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { localNotifications }) => {
    const notifications = await localNotifications.getDisplayedNotifications();
    const currentNotifications = notifications.filter(({ id, cycle }) =>
      cycle
        ? !plannedIds.includes(id) && !selectHasCycleEnded(getState(), cycle)
        : !isOverdueSummaryStale,
    );
    const staleNotifications = difference(
      notifications,
      getLatestNotifications(currentNotifications),
    );
    await Promise.all(
      staleNotifications.map(({ id }) => localNotifications.dismissNotification(id)),
    );
  };
}
