import type { CalendarDate } from '../dates/calendarDate';
import { addSnoozeReset, getChangedFields } from '../items/changedFields';
import { resetStaleDoneState } from '../items/doneState';
import { getDueDate } from '../items/dueDate';
import { isCompleted } from '../items/item';
import type { Reminder } from '../items/reminder';
import { createRecordMetadata } from '../records/syncedRecord';
import type { ValidationContext } from './fieldSchemas';
import type { ScheduleFields } from './scheduleSchema';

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

function buildEditedReminder(saved: Reminder, schedule: ScheduleFields): Reminder {
  const changes = addSnoozeReset(getChangedFields(saved, schedule));
  return resetStaleDoneState(saved, { ...saved, ...changes, ...schedule });
}

/**
 * Returns the due date that saving `schedule` would give, or null when the reminder stays
 * completed. `saved` is the reminder that is being edited.
 */
export function previewDueDate(
  schedule: ScheduleFields,
  saved: Reminder | undefined,
  { timeZone, getNow }: ValidationContext,
): CalendarDate | null {
  const reminder = saved
    ? buildEditedReminder(saved, schedule)
    : buildUnsavedReminder(schedule, getNow());
  return isCompleted(reminder) ? null : getDueDate(reminder, timeZone);
}
