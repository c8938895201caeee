import sortBy from 'lodash/sortBy';
import { showToast } from '../../src/components/common';
import type { NotificationServices } from '../../src/types/notifications';
import { createFakeLocalNotifications } from './localNotifications';
import { createFakePush } from './push';

const POLL_INTERVAL_MS = 1000;

/**
 * Shows local notifications in a toast. To preview a refused permission, set
 * `localStorage.notificationPermissions` to JSON such as `{"status":"denied"}`.
 */
export function createDevNotificationServices(): NotificationServices {
  const localNotifications = createFakeLocalNotifications(
    JSON.parse(localStorage.getItem('notificationPermissions') ?? '{}'),
  );
  const shownIds = new Set<string>();
  setInterval(async () => {
    localNotifications.fireTriggers(Date.now());
    const displayed = await localNotifications.getDisplayedNotifications();
    const notifications = sortBy(displayed, 'category').filter(({ id }) => !shownIds.has(id));
    notifications.forEach(({ id }) => shownIds.add(id));
    if (notifications.length > 0) {
      showToast(notifications.map(({ title, body }) => `${title}: ${body}`).join('\n'));
    }
  }, POLL_INTERVAL_MS);
  return { localNotifications, push: createFakePush() };
}
