import { addDays, type CalendarDate, getLaterDate } from '../dates/calendarDate';
import type { TimeZone } from '../dates/timeZone';
import { getFirstOccurrenceFrom } from './calendarRule';
import type { Item } from './item';
import type { OneTimeReminder, Reminder, Snooze } from './reminder';
import { getExpiryDate } from './warranty';

/** Returns the due date of the reminder's current cycle, ignoring any snooze. */
export function getScheduledDate(reminder: Reminder, timeZone: TimeZone): CalendarDate {
  if (reminder.kind === 'oneTime') {
    return timeZone.getDate(reminder.dueAt);
  }
  const { calendarRule, completedThrough, createdAt, intervalDays, lastDoneAt } = reminder;
  if (calendarRule === null) {
    return addDays(lastDoneAt ?? timeZone.getDate(createdAt), intervalDays);
  }
  const minDate = [completedThrough, lastDoneAt]
    .filter(date => date !== null)
    .map(date => addDays(date, 1))
    .reduce(getLaterDate, timeZone.getDate(createdAt));
  return getFirstOccurrenceFrom(calendarRule, minDate);
}

/** Returns a snooze that moves only the current cycle of `reminder` to `untilDate`. */
export function createSnooze(
  reminder: Reminder,
  untilDate: CalendarDate,
  timeZone: TimeZone,
): Snooze {
  return {
    untilDate,
    scheduledDate: getScheduledDate(reminder, timeZone),
    lastDoneAt: reminder.lastDoneAt,
  };
}

/** Returns the date to which the current cycle is snoozed, or null when it is not snoozed. */
export function getSnoozedDate(item: Item, timeZone: TimeZone): CalendarDate | null {
  if (item.type === 'warranty' || item.snooze === null) {
    return null;
  }
  const { untilDate, scheduledDate, lastDoneAt } = item.snooze;
  const isCurrentCycle =
    lastDoneAt === item.lastDoneAt && scheduledDate === getScheduledDate(item, timeZone);
  return isCurrentCycle ? untilDate : null;
}

/** Returns the due or expiry date. The list, calendar, widgets and notifications all use it. */
export function getDueDate(item: Item, timeZone: TimeZone): CalendarDate {
  if (item.type === 'warranty') {
    return getExpiryDate(item);
  }
  return getSnoozedDate(item, timeZone) ?? getScheduledDate(item, timeZone);
}

/** Returns the timestamp at which `reminder` is due. A snooze keeps its local time of day. */
export function getDueTimestamp(reminder: OneTimeReminder, timeZone: TimeZone): number {
  const snoozedDate = getSnoozedDate(reminder, timeZone);
  if (snoozedDate === null) {
    return reminder.dueAt;
  }
  return timeZone.getTimestamp(snoozedDate, timeZone.getTime(reminder.dueAt));
}
