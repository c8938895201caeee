import type { TimeZone } from '../dates/timeZone';
import { getDueTimestamp, getSnoozedDate } from '../items/dueDate';
import { getUrgentDays, type ItemSummary } from '../items/status';
import type { Settings } from '../settings/settings';
import { isNotificationEnabled } from './notificationSwitches';
import type { Morning } from './morning';

export type Stage = 'urgent' | 'dueDay' | 'overdue';

/** An older expiry is not announced, so the server need not read every expired warranty. */
export const MAX_DAYS_SINCE_EXPIRY = 7;

export interface NotificationContext {
  settings: Settings;
  timeZone: TimeZone;
}

function getWarrantyStage(
  { item, dueDate, daysLeft }: ItemSummary,
  timeZone: TimeZone,
): Stage | null {
  if (daysLeft >= 0) {
    return daysLeft === 0 ? 'dueDay' : 'urgent';
  }
  const wasAddedExpired = dueDate < timeZone.getDate(item.createdAt);
  return wasAddedExpired || daysLeft < -MAX_DAYS_SINCE_EXPIRY ? null : 'overdue';
}

/**
 * Returns the stage that `morning` announces for an item, or null. `summary` is the item's on
 * `morning.date`. The caller checks whether the stage was already sent.
 */
export function getStage(
  summary: ItemSummary,
  morning: Morning,
  { settings, timeZone }: NotificationContext,
): Stage | null {
  const { item, daysLeft, status } = summary;
  if (status === 'ok' || status === 'done') {
    return null;
  }
  if (!isNotificationEnabled(item.type, settings) || item.createdAt > morning.timestamp) {
    return null;
  }
  if (item.type === 'warranty') {
    return getWarrantyStage(summary, timeZone);
  }
  if (daysLeft < 0) {
    return 'overdue';
  }
  if (daysLeft === 0) {
    const hasFired =
      item.kind === 'oneTime' && getDueTimestamp(item, timeZone) <= morning.timestamp;
    return hasFired ? null : 'dueDay';
  }
  const isAlwaysUrgent =
    item.kind === 'repeating' && item.intervalDays <= getUrgentDays(item, settings.urgentDays);
  return isAlwaysUrgent || getSnoozedDate(item, timeZone) !== null ? null : 'urgent';
}
