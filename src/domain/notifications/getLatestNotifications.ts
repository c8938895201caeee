import intersection from 'lodash/intersection';
import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';
import type { AppNotification } from './appNotification';
import type { ItemEvent } from './notificationEvent';

const KINDS_IN_FIRING_ORDER: ItemEvent['kind'][] = ['urgent', 'dueDay', 'exactTime', 'overdue'];

function getKindIndex({ id }: AppNotification): number {
  return KINDS_IN_FIRING_ORDER.findIndex(kind => id.endsWith(`_${kind}`));
}

/** Returns the latest notification of each item, and the latest overdue summary, in order. */
export function getLatestNotifications(notifications: AppNotification[]): AppNotification[] {
  // A summary has no cycle, and its id starts with its date.
  const latestFirst = orderBy(
    notifications,
    ['cycle.dueDate', getKindIndex, 'id'],
    ['desc', 'desc', 'desc'],
  );
  return intersection(notifications, uniqBy(latestFirst, 'cycle.itemId'));
}
