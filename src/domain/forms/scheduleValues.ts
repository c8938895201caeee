import type { CalendarDate } from '../dates/calendarDate';
import { type ClockTime, formatHour, type TimeZone } from '../dates/timeZone';
import type { ReminderDraft } from '../drafts/draft';
import type { CalendarRule } from '../items/calendarRule';
import type { Reminder, ReminderKind } from '../items/reminder';
import type { DurationValues } from './durationSchema';
import { isBlank } from './fieldSchemas';

const LAST_HOUR = 23;
const LAST_MINUTE = '23:59';

/** The inputs of all three schedules, so that switching between them loses nothing. */
export interface ScheduleValues {
  kind: ReminderKind;
  hasFixedDates: boolean;
  intervalDays: string;
  lastDoneAt: CalendarDate | null;
  calendarInterval: DurationValues<CalendarRule['unit']>;
  startDate: CalendarDate;
  dueDate: CalendarDate | null;
  dueTime: ClockTime | null;
}

/** What the initial values of a form depend on. */
export interface DefaultsContext {
  now: number;
  timeZone: TimeZone;
  notifyHour: number;
}

/**
 * Returns the morning hour, or the next full hour when that has passed on `dueDate`. In the last
 * hour of the day it returns the last minute, so that the date stays as given.
 */
export function getDefaultDueTime(
  dueDate: CalendarDate,
  { now, timeZone, notifyHour }: DefaultsContext,
): ClockTime {
  const currentHour = Number.parseInt(timeZone.getTime(now), 10);
  if (dueDate !== timeZone.getDate(now) || currentHour < notifyHour) {
    return formatHour(notifyHour);
  }
  return currentHour === LAST_HOUR ? LAST_MINUTE : formatHour(currentHour + 1);
}

export function getDraftScheduleValues(
  fields: ReminderDraft['fields'],
  context: DefaultsContext,
): ScheduleValues {
  const { kind = 'repeating', calendarRule, dueDate = null, lastDoneAt = null } = fields;
  return {
    kind,
    hasFixedDates: calendarRule !== undefined,
    intervalDays: String(fields.intervalDays ?? ''),
    lastDoneAt,
    calendarInterval: {
      count: String(calendarRule?.interval ?? 1),
      unit: calendarRule?.unit ?? 'months',
    },
    startDate: calendarRule?.startDate ?? dueDate ?? context.timeZone.getDate(context.now),
    dueDate,
    dueTime: fields.dueTime ?? (dueDate && getDefaultDueTime(dueDate, context)),
  };
}

export function getSavedScheduleValues(
  { kind, intervalDays, calendarRule, lastDoneAt, dueAt }: Reminder,
  context: DefaultsContext,
): ScheduleValues {
  const { timeZone } = context;
  const fields =
    kind === 'oneTime'
      ? { dueDate: timeZone.getDate(dueAt), dueTime: timeZone.getTime(dueAt) }
      : { intervalDays, calendarRule: calendarRule ?? undefined };
  return { ...getDraftScheduleValues(fields, context), kind, lastDoneAt };
}

/** Returns true when a required input of the selected schedule is empty. */
export function isScheduleIncomplete(values: ScheduleValues): boolean {
  if (values.kind === 'oneTime') {
    return values.dueDate === null;
  }
  return isBlank(values.hasFixedDates ? values.calendarInterval.count : values.intervalDays);
}
