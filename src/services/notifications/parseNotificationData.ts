import {
  type AppNotification,
  appNotificationSchema,
} from '../../domain/notifications/appNotification';
import { parseStoredValue } from '../../sync/storedValues';

/** Returns the notification in `data.payload`, or null when it is absent or invalid. */
export function parseNotificationData(data?: Record<string, unknown>): AppNotification | null {
  const payload = data?.payload;
  return typeof payload === 'string' ? parseStoredValue(payload, appNotificationSchema) : null;
}
