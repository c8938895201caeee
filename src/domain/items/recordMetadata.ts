import { z } from 'zod';

/** Epoch milliseconds. */
export const timestampSchema = z.int().nonnegative();

/** The fields that every synced record has besides its content. */
export const recordMetadataSchema = z.object({
  id: z.string().min(1),
  userId: z.string().min(1),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  /** The time of the last write to each edited field, by field name. */
  fieldUpdatedAt: z.record(z.string(), timestampSchema),
  deleted: z.literal(false),
});

export type RecordMetadata = z.infer<typeof recordMetadataSchema>;
