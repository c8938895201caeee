import { z } from 'zod';
import { CALENDAR_RULE_UNITS } from '../../../../src/domain/items/calendarRule';
import { LENGTH_UNITS } from '../../../../src/domain/items/warranty';

const dateSchema = z.string().describe('YYYY-MM-DD');

/**
 * The draft's fields in the form that strict structured output accepts: one object whose
 * properties are all required and nullable. Ranges are left to `validateDraft`, so that one bad
 * value does not discard the others.
 */
export const aiReplySchema = z.object({
  type: z.enum(['reminder', 'warranty']),
  name: z.string().nullable(),
  kind: z.enum(['repeating', 'oneTime']).nullable(),
  intervalDays: z.number().nullable(),
  calendarRule: z
    .object({ interval: z.number(), unit: z.enum(CALENDAR_RULE_UNITS), startDate: dateSchema })
    .nullable(),
  lastDoneAt: dateSchema.nullable(),
  dueDate: dateSchema.nullable(),
  dueTime: z.string().describe('HH:mm, 24-hour local time').nullable(),
  product: z.string().nullable(),
  store: z.string().nullable(),
  purchaseDate: dateSchema.nullable(),
  lengthValue: z.number().nullable(),
  lengthUnit: z.enum(LENGTH_UNITS).nullable(),
});
