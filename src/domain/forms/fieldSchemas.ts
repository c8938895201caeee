import type { TFunction } from 'i18next';
import { z } from 'zod';
import { type CalendarDate, calendarDateSchema } from '../dates/calendarDate';
import type { TimeZone } from '../dates/timeZone';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../items/limits';
import { MAX_URGENT_DAYS } from '../settings/settings';
import { countCodePoints } from '../text/codePoints';

/** What a form's schema needs to check dates and to word its errors. */
export interface ValidationContext {
  t: TFunction;
  timeZone: TimeZone;
  /** Called at each validation, because a form may stay open for hours. */
  getNow: () => number;
}

interface CommonFieldSchemas {
  notes: z.ZodType<string | null, string>;
  urgentDays: z.ZodType<number | null, string>;
}

export function isBlank(text: string | null): boolean {
  return text === null || text.trim() === '';
}

/** Returns a schema that reads blank text as null, and any other text with `schema`. */
export function allowBlank<Value>(
  schema: z.ZodType<Value, string>,
): z.ZodType<Value | null, string> {
  return z
    .string()
    .transform(text => (isBlank(text) ? null : text))
    .pipe(schema.nullable());
}

export function createTextSchema(limit: number, t: TFunction): z.ZodString {
  return z.string().max(limit, {
    error: ({ input }) =>
      t('form.errors.tooLong', { limit, length: countCodePoints(String(input)) }),
  });
}

function createRequiredTextSchema(t: TFunction): z.ZodString {
  return z.string().trim().min(1, t('form.errors.required'));
}

export function createNameSchema(t: TFunction): z.ZodType<string, string> {
  return createRequiredTextSchema(t).pipe(createTextSchema(MAX_NAME_LENGTH, t));
}

/** Returns a schema that reads text as an integer from 1 to `limit`. */
export function createCountSchema(limit: number, t: TFunction): z.ZodType<number, string> {
  const message = t('form.errors.outOfRange', { limit });
  return createRequiredTextSchema(t)
    .regex(/^\d*$/, message)
    .transform(Number)
    .pipe(z.number(message).min(1, message).max(limit, message));
}

/**
 * Returns a schema for a date that is not in the future. `savedDate` stays valid, because today in
 * the zone where it was entered may be tomorrow in this one.
 */
export function createPastDateSchema(
  savedDate: CalendarDate | null | undefined,
  { t, timeZone, getNow }: ValidationContext,
): z.ZodType<CalendarDate, CalendarDate> {
  return calendarDateSchema.refine(
    date => date === savedDate || date <= timeZone.getDate(getNow()),
    t('form.errors.futureDate'),
  );
}

/** Returns the schemas of the fields that both item forms have. */
export function createCommonFieldSchemas(t: TFunction): CommonFieldSchemas {
  return {
    notes: allowBlank(createTextSchema(MAX_NOTES_LENGTH, t)),
    urgentDays: allowBlank(createCountSchema(MAX_URGENT_DAYS, t)),
  };
}
