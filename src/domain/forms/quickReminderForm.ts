import { z } from 'zod';
import { MINUTE_MS } from '../dates/durations';
import type { ReminderFields } from '../items/reminder';
import { createNameSchema, type ValidationContext } from './fieldSchemas';

export const QUICK_REMINDER_MINUTES = [5, 10, 15, 30];

type QuickReminderFields = Extract<ReminderFields, { kind: 'oneTime' }>;

export function getQuickReminderDueAt(minutes: number, now: number): number {
  return now + minutes * MINUTE_MS;
}

/** Returns a schema whose `dueAt` is `minutes` after the validation, which is the moment of saving. */
export function createQuickReminderSchema(
  minutes: number,
  { t, getNow }: ValidationContext,
): z.ZodType<QuickReminderFields, { name: string }> {
  return z.object({ name: createNameSchema(t) }).transform(({ name }): QuickReminderFields => ({
    name,
    kind: 'oneTime',
    dueAt: getQuickReminderDueAt(minutes, getNow()),
    intervalDays: null,
    calendarRule: null,
    lastDoneAt: null,
    notes: null,
    urgentDays: null,
  }));
}
