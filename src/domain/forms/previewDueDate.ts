import type { CalendarDate } from '../dates/calendarDate';
import { resetStaleDoneState } from '../items/doneState';
import { getDueDate } from '../items/dueDate';
import { isCompleted } from '../items/item';
import type { Reminder } from '../items/reminder';
import { createRecordMetadata } from '../records/syncedRecord';
import type { ValidationContext } from './fieldSchemas';
import { createScheduleSchema, type ScheduleFields } from './scheduleSchema';
import type { ScheduleValues } from './scheduleValues';

function buildUnsavedReminder(schedule: ScheduleFields, now: number): Reminder {
  return {
    ...createRecordMetadata('', '', now),
    ...schedule,
    type: 'reminder',
    name: '',
    notes: null,
    urgentDays: null,
    completedAt: null,
    completedThrough: null,
    snooze: null,
    doneEntries: [],
  };
}

/**
 * Returns the due date that saving `values` would give, or null when they are invalid or the
 * reminder stays completed. `saved` is the reminder that is being edited.
 */
export function previewDueDate(
  values: ScheduleValues,
  saved: Reminder | undefined,
  context: ValidationContext,
): CalendarDate | null {
  const schedule = createScheduleSchema(saved, context).safeParse(values).data;
  if (!schedule) {
    return null;
  }
  const reminder = saved
    ? resetStaleDoneState(saved, { ...saved, ...schedule })
    : buildUnsavedReminder(schedule, context.getNow());
  return isCompleted(reminder) ? null : getDueDate(reminder, context.timeZone);
}
