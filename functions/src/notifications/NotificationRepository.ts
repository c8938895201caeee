import type { CalendarDate } from '../../../src/domain/dates/calendarDate';
import type { Item } from '../../../src/domain/items/item';
import type { NotificationEvent } from '../../../src/domain/notifications/notificationEvent';
import type { PushDevice } from '../../../src/domain/notifications/pushDevice';
import type { Settings } from '../../../src/domain/settings/settings';

/** A user whose `nextNotificationAt` has come. */
export interface DueUser {
  userId: string;
  /** The Settings document, not yet validated. */
  settingsData: unknown;
  nextNotificationAt: number;
  /** Sets `nextNotificationAt`, unless the document has changed since it was read. */
  scheduleNextRun(timestamp: number): Promise<void>;
  /** Keeps the user due, even when a concurrent run calls `scheduleNextRun`. */
  scheduleRetry(): Promise<void>;
}

/** The data that the hourly job reads and writes. */
export interface NotificationRepository {
  findDueUsers(now: number): AsyncIterable<DueUser>;
  findDevices(userId: string): Promise<PushDevice[]>;
  deleteDevice(userId: string, token: string): Promise<void>;
  /** Returns at least the items that are in a stage on `date`. */
  findNearItems(userId: string, date: CalendarDate, settings: Settings): Promise<Item[]>;
  /** Atomically creates the log entry of `event`. Resolves to false when it already exists. */
  claimEvent(userId: string, event: NotificationEvent, now: number): Promise<boolean>;
  releaseEvent(userId: string, eventId: string): Promise<void>;
}
