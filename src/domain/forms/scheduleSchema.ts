import { z } from 'zod';
import { calendarDateSchema } from '../dates/calendarDate';
import { getNominalIntervalDays } from '../items/calendarRule';
import { MAX_CALENDAR_INTERVAL, MAX_INTERVAL_DAYS } from '../items/limits';
import type { OneTimeReminder, Reminder, RepeatingReminder } from '../items/reminder';
import { createDurationSchema } from './durationSchema';
import { createCountSchema, createPastDateSchema, type ValidationContext } from './fieldSchemas';
import type { ScheduleValues } from './scheduleValues';

type ScheduleFieldName = 'kind' | 'intervalDays' | 'calendarRule' | 'dueAt' | 'lastDoneAt';

export type ScheduleFields =
  Pick<RepeatingReminder, ScheduleFieldName> | Pick<OneTimeReminder, ScheduleFieldName>;

/**
 * Returns a schema that reads only the inputs of the selected schedule. `saved` is the reminder
 * that is being edited.
 */
export function createScheduleSchema(
  saved: Reminder | undefined,
  context: ValidationContext,
): z.ZodType<ScheduleFields, ScheduleValues> {
  const { t, timeZone, getNow } = context;
  const unusedFields = { calendarRule: null, dueAt: null };
  const lastDoneAt = createPastDateSchema(saved?.lastDoneAt, context).nullable();

  const intervalSchema = z
    .object({
      kind: z.literal('repeating'),
      hasFixedDates: z.literal(false),
      intervalDays: createCountSchema(MAX_INTERVAL_DAYS, t),
      lastDoneAt,
    })
    .transform(values => ({
      ...unusedFields,
      kind: values.kind,
      intervalDays: values.intervalDays,
      lastDoneAt: values.lastDoneAt,
    }));

  const fixedDatesSchema = z
    .object({
      kind: z.literal('repeating'),
      hasFixedDates: z.literal(true),
      calendarInterval: createDurationSchema(MAX_CALENDAR_INTERVAL, t),
      startDate: calendarDateSchema,
      lastDoneAt,
    })
    .transform(({ calendarInterval: { count, unit }, ...values }) => ({
      ...unusedFields,
      kind: values.kind,
      intervalDays: getNominalIntervalDays({ interval: count, unit }),
      calendarRule: { interval: count, unit, startDate: values.startDate },
      lastDoneAt: values.lastDoneAt,
    }));

  const oneTimeSchema = z
    .object({
      kind: z.literal('oneTime'),
      dueDate: z.string(t('form.errors.required')),
      dueTime: z.string(t('form.errors.required')),
    })
    .transform(({ kind, dueDate, dueTime }, refinement) => {
      const savedDueAt = saved?.dueAt;
      // An unchanged time keeps its seconds, and may be in the past.
      const isUnchanged =
        typeof savedDueAt === 'number' &&
        timeZone.getDate(savedDueAt) === dueDate &&
        timeZone.getTime(savedDueAt) === dueTime;
      const dueAt = isUnchanged ? savedDueAt : timeZone.getTimestamp(dueDate, dueTime);
      if (!isUnchanged && dueAt <= getNow()) {
        const fieldName = dueDate < timeZone.getDate(getNow()) ? 'dueDate' : 'dueTime';
        const message = t(`form.errors.past.${fieldName}`);
        refinement.addIssue({ code: 'custom', path: [fieldName], message });
      }
      return {
        ...unusedFields,
        kind,
        intervalDays: null,
        dueAt,
        lastDoneAt: saved?.lastDoneAt ?? null,
      };
    });

  return z.preprocess(
    (values: ScheduleValues) => values,
    z.discriminatedUnion('kind', [
      z.discriminatedUnion('hasFixedDates', [intervalSchema, fixedDatesSchema]),
      oneTimeSchema,
    ]),
  );
}
