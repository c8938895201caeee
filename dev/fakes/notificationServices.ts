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
  setInterval(() => {
    const notifications = localNotifications.fireTriggers(Date.now());
    if (notifications.length > 0) {
      showToast(notifications.map(({ title, body }) => `${title}: ${body}`).join('\n'));
    }
  }, POLL_INTERVAL_MS);
  return { localNotifications, push: createFakePush() };
}
