import { showToast } from '../../src/components/common';
import type { NotificationServices } from '../../src/types/notifications';
import { createFakeLocalNotifications } from './localNotifications';
import { createFakePush } from './push';

const POLL_INTERVAL_MS = 1000;

/**
 * Shows each local notification as a toast. To preview a refused permission, set
 * `localStorage.notificationPermissions` to JSON such as `{"status":"denied"}`.
 */
export function createDevNotificationServices(_firebaseClient?: object): NotificationServices {
  const localNotifications = createFakeLocalNotifications(
    JSON.parse(localStorage.getItem('notificationPermissions') ?? '{}'),
  );
  setInterval(() => {
    for (const { title, body } of localNotifications.fireTriggers(Date.now())) {
      showToast(`${title}: ${body}`);
    }
  }, POLL_INTERVAL_MS);
  return { localNotifications, push: createFakePush() };
}
