import { z } from 'zod';

/** Epoch milliseconds. */
export const timestampSchema = z.int().nonnegative();

/** Excludes the ids that Firestore refuses, such as one with a slash. */
export const recordIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

/** The fields that every synced record has besides its content. */
export const recordMetadataSchema = z.object({
  id: recordIdSchema,
  userId: z.string().min(1),
  createdAt: timestampSchema,
  /** Increases with every write, so it also orders the versions of one record. */
  updatedAt: timestampSchema,
  /** The time of the last write to each edited field, by field name. */
  fieldUpdatedAt: z.record(z.string(), timestampSchema),
  deleted: z.literal(false),
});

export type RecordMetadata = z.infer<typeof recordMetadataSchema>;
