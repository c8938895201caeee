import type { NotificationDependencies } from '../../functions/src/notifications/notificationFunctions';

/** The emulator runs no schedule, so it refuses registration and phones use local triggers. */
export function createDevNotificationDependencies(): NotificationDependencies {
  return { secrets: [], getGateway: () => null };
}
