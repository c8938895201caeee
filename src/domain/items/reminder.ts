import { z } from 'zod';
import { calendarDateSchema } from '../dates/calendarDate';
import { calendarRuleSchema } from './calendarRule';
import { commonItemFields, nameSchema } from './itemFields';
import { MAX_DONE_ENTRY_COUNT, MAX_INTERVAL_DAYS } from './limits';
import { recordIdSchema, recordMetadataSchema, timestampSchema } from './recordMetadata';

export const intervalDaysSchema = z.int().min(1).max(MAX_INTERVAL_DAYS);

const repeatingFieldsSchema = z.object({
  ...commonItemFields,
  name: nameSchema,
  kind: z.literal('repeating'),
  intervalDays: intervalDaysSchema,
  /** When set, the reminder repeats on fixed dates and `intervalDays` is only nominal. */
  calendarRule: calendarRuleSchema.nullable().default(null),
  dueAt: z.null(),
  lastDoneAt: calendarDateSchema.nullable(),
});

const oneTimeFieldsSchema = repeatingFieldsSchema.extend({
  kind: z.literal('oneTime'),
  intervalDays: z.null(),
  calendarRule: z.null().default(null),
  dueAt: timestampSchema,
});

/** The fields that the reminder form edits. */
export const reminderFieldsSchema = z.discriminatedUnion('kind', [
  repeatingFieldsSchema,
  oneTimeFieldsSchema,
]);

const snoozeSchema = z.object({
  untilDate: calendarDateSchema,
  /** `scheduledDate` and `lastDoneAt` identify the snoozed cycle; other cycles ignore the snooze. */
  scheduledDate: calendarDateSchema,
  lastDoneAt: calendarDateSchema.nullable(),
});

const doneEntrySchema = z.object({
  /** Null for a date that was entered in the form or imported. */
  completionId: recordIdSchema.nullable(),
  doneDate: calendarDateSchema,
  occurrenceDate: calendarDateSchema.nullable(),
});

const reminderStateFields = {
  ...recordMetadataSchema.shape,
  type: z.literal('reminder'),
  /** Set when a one-time reminder is done. */
  completedAt: timestampSchema.nullable(),
  /** Occurrences of `calendarRule` up to and including this date are done or skipped. */
  completedThrough: calendarDateSchema.nullable().default(null),
  snooze: snoozeSchema.nullable().default(null),
  /** The latest done dates, oldest first. `lastDoneAt` falls back through them on Undo. */
  doneEntries: z.array(doneEntrySchema).max(MAX_DONE_ENTRY_COUNT).default([]),
};

export const reminderSchema = z.discriminatedUnion('kind', [
  repeatingFieldsSchema.extend(reminderStateFields),
  oneTimeFieldsSchema.extend(reminderStateFields),
]);

export type ReminderFields = z.infer<typeof reminderFieldsSchema>;
export type Reminder = z.infer<typeof reminderSchema>;
export type ReminderKind = Reminder['kind'];
export type RepeatingReminder = Extract<Reminder, { kind: 'repeating' }>;
export type OneTimeReminder = Extract<Reminder, { kind: 'oneTime' }>;
export type Snooze = z.infer<typeof snoozeSchema>;
export type DoneEntry = z.infer<typeof doneEntrySchema>;
