import orderBy from 'lodash/orderBy';
import { z } from 'zod';
import { calendarDateSchema } from '../dates/calendarDate';
import { textSchema } from './itemFields';
import { MAX_COMPLETION_NOTE_LENGTH } from './limits';
import { recordIdSchema, recordMetadataSchema, timestampSchema } from './recordMetadata';

export const completionSchema = recordMetadataSchema.extend({
  type: z.literal('completion').default('completion'),
  reminderId: recordIdSchema,
  /** Orders the history. */
  doneAt: timestampSchema,
  /** The user's local date of `doneAt`, stored so that it never shifts with the time zone. */
  doneDate: calendarDateSchema,
  /** The occurrence of the reminder's `calendarRule` that was done. */
  occurrenceDate: calendarDateSchema.nullable().default(null),
  note: textSchema.max(MAX_COMPLETION_NOTE_LENGTH).nullable(),
});

export type Completion = z.infer<typeof completionSchema>;

/** Returns `completions` newest first, in the order of the server's pages. */
export function sortCompletions(completions: Completion[]): Completion[] {
  return orderBy(completions, ['doneAt', 'id'], ['desc', 'desc']);
}
