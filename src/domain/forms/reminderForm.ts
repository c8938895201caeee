import { z } from 'zod';
import type { ReminderDraft } from '../drafts/draft';
import { MAX_NAME_LENGTH } from '../items/limits';
import type { Reminder, ReminderFields } from '../items/reminder';
import { takeCodePoints } from '../text/codePoints';
import {
  createCommonFieldSchemas,
  createNameSchema,
  isBlank,
  type ValidationContext,
} from './fieldSchemas';
import { createScheduleSchema } from './scheduleSchema';
import {
  type DefaultsContext,
  getDraftScheduleValues,
  getSavedScheduleValues,
  isScheduleIncomplete,
  type ScheduleValues,
} from './scheduleValues';

export interface ReminderFormValues {
  name: string;
  schedule: ScheduleValues;
  notes: string;
  urgentDays: string;
}

/** `saved` is the reminder that is being edited. */
export function createReminderFormSchema(
  saved: Reminder | undefined,
  context: ValidationContext,
): z.ZodType<ReminderFields, ReminderFormValues> {
  return z
    .object({
      name: createNameSchema(context.t),
      schedule: createScheduleSchema(saved, context),
      ...createCommonFieldSchemas(context.t),
    })
    .transform(({ schedule, ...fields }) => ({ ...fields, ...schedule }));
}

export function getDraftReminderValues(
  fields: ReminderDraft['fields'],
  context: DefaultsContext,
): ReminderFormValues {
  return {
    name: fields.name ?? '',
    schedule: getDraftScheduleValues(fields, context),
    notes: '',
    urgentDays: '',
  };
}

/** Returns an empty form named after `text`. A text that exceeds the name is kept in the notes. */
export function getTextReminderValues(text: string, context: DefaultsContext): ReminderFormValues {
  const line = text.replace(/\s+/g, ' ').trim();
  const name = takeCodePoints(line, MAX_NAME_LENGTH);
  return { ...getDraftReminderValues({ name }, context), notes: name === line ? '' : text };
}

export function getSavedReminderValues(
  reminder: Reminder,
  context: DefaultsContext,
): ReminderFormValues {
  return {
    name: reminder.name,
    schedule: getSavedScheduleValues(reminder, context),
    notes: reminder.notes ?? '',
    urgentDays: String(reminder.urgentDays ?? ''),
  };
}

export function isReminderIncomplete({ name, schedule }: ReminderFormValues): boolean {
  return isBlank(name) || isScheduleIncomplete(schedule);
}
