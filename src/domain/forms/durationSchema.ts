import type { TFunction } from 'i18next';
import { z } from 'zod';
import type { CalendarUnit } from '../dates/calendarDate';
import { createCountSchema } from './fieldSchemas';

/** A typed count with its unit, such as a warranty's length. */
export interface DurationValues<Unit extends CalendarUnit = CalendarUnit> {
  count: string;
  unit: Unit;
}

/** Returns a schema that checks `count` against the limit of the selected unit. */
export function createDurationSchema<Unit extends CalendarUnit>(
  limitsByUnit: Record<Unit, number>,
  t: TFunction,
): z.ZodType<{ count: number; unit: Unit }, DurationValues<Unit>> {
  return z.custom<DurationValues<Unit>>().transform(({ count, unit }, context) => {
    const result = createCountSchema(limitsByUnit[unit], t).safeParse(count);
    if (result.success) {
      return { count: result.data, unit };
    }
    result.error.issues.forEach(({ message }) => context.addIssue(message));
    return z.NEVER;
  });
}
