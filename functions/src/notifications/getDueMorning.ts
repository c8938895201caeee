import { HOUR_MS } from '../../../src/domain/dates/durations';
import type { TimeZone } from '../../../src/domain/dates/timeZone';
import { getLatestMorning, type Morning } from '../../../src/domain/notifications/morning';

/** How long a morning whose pushes failed is retried. */
export const RETRY_WINDOW_MS = 4 * HOUR_MS;

interface UserSchedule {
  notifyHour: number;
  timeZone: TimeZone;
  /** The last time that `notifyHour` or the time zone changed. */
  changedAt: number;
  /** The next morning, or the time of a phone's write to Settings. */
  nextNotificationAt: number;
}

/** Returns the morning that a run at `now` must send, or null. */
export function getDueMorning(schedule: UserSchedule, now: number): Morning | null {
  const { notifyHour, timeZone, changedAt, nextNotificationAt } = schedule;
  const morning = getLatestMorning(now, notifyHour, timeZone);
  if (nextNotificationAt <= morning.timestamp) {
    return morning;
  }
  // Settings were written after this morning. It can still be unsent, because the write moved it
  // into the past or interrupted its retries. Any other write must not cause pushes at night.
  const canBeUnsent = changedAt > morning.timestamp || now - morning.timestamp <= RETRY_WINDOW_MS;
  return canBeUnsent && timeZone.getDate(nextNotificationAt) === morning.date ? morning : null;
}
