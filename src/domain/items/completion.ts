import { z } from 'zod';
import { calendarDateSchema } from '../dates/calendarDate';
import { MAX_COMPLETION_NOTE_LENGTH } from './limits';
import { recordMetadataSchema, timestampSchema } from './recordMetadata';

export const completionSchema = recordMetadataSchema.extend({
  reminderId: z.string().min(1),
  /** Orders the history. */
  doneAt: timestampSchema,
  /** The user's local date of `doneAt`, stored so that it never shifts with the time zone. */
  doneDate: calendarDateSchema,
  note: z.string().max(MAX_COMPLETION_NOTE_LENGTH).nullable(),
});

export type Completion = z.infer<typeof completionSchema>;
