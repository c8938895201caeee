import type { AppNotification } from '../../src/domain/notifications/appNotification';
import type {
  LocalNotifications,
  NotificationPermissions,
  NotificationTrigger,
} from '../../src/types/notifications';

interface FakeLocalNotifications extends LocalNotifications {
  permissions: NotificationPermissions;
  /** Displays and returns the notifications whose triggers are due at `now`. */
  fireTriggers(now: number): AppNotification[];
  emitItemOpen(itemId: string): void;
}

/** An in-memory notification centre whose permission prompt is always accepted. */
export function createFakeLocalNotifications(
  permissions: Partial<NotificationPermissions> = {},
): FakeLocalNotifications {
  const triggers = new Map<string, NotificationTrigger>();
  const displayedNotifications = new Map<string, AppNotification>();
  const openListeners = new Set<(itemId: string) => void>();

  const fake: FakeLocalNotifications = {
    permissions: { status: 'granted', canScheduleExactAlarms: true, ...permissions },
    getPermissions: async () => ({ ...fake.permissions }),
    async requestPermission() {
      fake.permissions.status = 'granted';
    },
    openExactAlarmSettings: async () => {},
    setLanguage: async () => {},
    getTriggers: async () => [...triggers.values()],
    async scheduleTrigger(trigger) {
      triggers.set(trigger.notification.id, trigger);
    },
    async cancelTrigger(notificationId) {
      triggers.delete(notificationId);
    },
    getDisplayedNotifications: async () => [...displayedNotifications.values()],
    async displayNotification(notification) {
      displayedNotifications.set(notification.id, notification);
    },
    async dismissNotification(notificationId) {
      displayedNotifications.delete(notificationId);
    },
    async cancelAllNotifications() {
      triggers.clear();
      displayedNotifications.clear();
    },
    getInitialItemId: async () => null,
    onItemOpen(listener) {
      openListeners.add(listener);
      return () => openListeners.delete(listener);
    },
    fireTriggers(now) {
      const dueTriggers = [...triggers.values()].filter(trigger => trigger.fireAt <= now);
      for (const { notification } of dueTriggers) {
        triggers.delete(notification.id);
        displayedNotifications.set(notification.id, notification);
      }
      return dueTriggers.map(trigger => trigger.notification);
    },
    emitItemOpen: itemId => openListeners.forEach(listener => listener(itemId)),
  };
  return fake;
}
