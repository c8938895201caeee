import type { AppNotification } from '../domain/notifications/appNotification';
import type { Language } from '../domain/settings/settings';
import type { Unsubscribe } from './device';

export interface NotificationPermissions {
  /** `undetermined` until the system's prompt has been shown. */
  status: 'granted' | 'denied' | 'undetermined';
  /** Always true on iOS. */
  canScheduleExactAlarms: boolean;
}

export interface NotificationTrigger {
  notification: AppNotification;
  /** Epoch milliseconds. */
  fireAt: number;
  /** When false, Android may delay the notification. */
  isExact: boolean;
}

/** The phone's notification centre. */
export interface LocalNotifications {
  getPermissions(): Promise<NotificationPermissions>;
  requestPermission(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
  /** Creates or renames the Android channels and the iOS buttons. */
  setLanguage(language: Language): Promise<void>;
  /** Returns the triggers that have not fired. */
  getTriggers(): Promise<NotificationTrigger[]>;
  /** Replaces the trigger whose notification has the same id. */
  scheduleTrigger(trigger: NotificationTrigger): Promise<void>;
  cancelTrigger(notificationId: string): Promise<void>;
  getDisplayedNotifications(): Promise<AppNotification[]>;
  displayNotification(notification: AppNotification): Promise<void>;
  dismissNotification(notificationId: string): Promise<void>;
  /** Removes every trigger and every displayed notification. */
  cancelAllNotifications(): Promise<void>;
  /** Returns the item of the tapped notification that launched the app. */
  getInitialItemId(): Promise<string | null>;
  /** Reports each later tap. A tap that found no listener is reported on subscription. */
  onItemOpen(listener: (itemId: string) => void): Unsubscribe;
}

export type PushListener = (notification: AppNotification) => Promise<void>;

export interface PushService {
  /**
   * Registers the phone's current token for the signed-in account. Resolves to false when the
   * server refuses; rejects when there is no token or no answer.
   */
  register(): Promise<boolean>;
  /** Removes the registration and invalidates the token. */
  unregister(): Promise<void>;
  /** Reports each push that the system does not display itself, and awaits `listener`. */
  onMessage(listener: PushListener): Unsubscribe;
}

export interface NotificationServices {
  localNotifications: LocalNotifications;
  push: PushService;
}
