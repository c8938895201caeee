import { z } from 'zod';
import { completionSchema } from '../domain/items/completion';
import { recordIdSchema, timestampSchema } from '../domain/items/recordMetadata';
import {
  recordTypeSchema,
  type RecordKey,
  type SyncedRecord,
  syncedRecordSchema,
} from '../domain/records/syncedRecord';
import { getNextTimestamp } from './mergeRecord';

const opTargetSchema = z.object({
  entity: recordTypeSchema,
  recordId: recordIdSchema,
  /** The reminder of a completion; null for every other entity. */
  reminderId: recordIdSchema.nullable(),
  /** Decides which write to a field wins. */
  timestamp: timestampSchema,
});

const opSchema = z.discriminatedUnion('op', [
  opTargetSchema.extend({ op: z.literal('create'), payload: syncedRecordSchema }),
  opTargetSchema.extend({ op: z.literal('update'), payload: z.record(z.string(), z.unknown()) }),
  opTargetSchema.extend({ op: z.literal('done'), payload: completionSchema }),
  opTargetSchema.extend({
    op: z.literal('delete'),
    payload: z.object({ latestRemainingId: recordIdSchema.optional() }),
  }),
]);

export const pendingOpSchema = opSchema.and(
  z.object({
    id: z.string(),
    /** The position in the queue. */
    sequence: z.int(),
    /** The number of refusals by the rules. */
    tries: z.int(),
  }),
);

/** One change to one record. Applying it twice has the effect of applying it once. */
export type Op = z.infer<typeof opSchema>;
export type PendingOp = z.infer<typeof pendingOpSchema>;

/** Returns the fields that address an op to `record`. */
export function getOpTarget(record: SyncedRecord, now: number): z.infer<typeof opTargetSchema> {
  return {
    entity: record.type,
    recordId: record.id,
    reminderId: record.type === 'completion' ? (record.reminderId ?? null) : null,
    timestamp: getNextTimestamp(record, now),
  };
}

export function buildCreateOp(record: SyncedRecord): Op {
  return { ...getOpTarget(record, record.updatedAt), op: 'create', payload: record };
}

export function buildUpdateOp(
  record: SyncedRecord,
  changes: Record<string, unknown>,
  now: number,
): Op {
  return { ...getOpTarget(record, now), op: 'update', payload: changes };
}

/** Returns false for the ops that create the User and Settings, or save the device's locale. */
export function isUserChange({ entity, op, payload }: Op): boolean {
  if (entity !== 'settings') {
    return entity !== 'user';
  }
  return op === 'update' && !('timezone' in payload) && payload.isLanguageChosen !== false;
}

/** Returns the keys of the records that applying `op` reads. */
export function getOpKeys(op: Op): RecordKey[] {
  const keys: RecordKey[] = [{ type: op.entity, id: op.recordId }];
  if (op.reminderId !== null) {
    keys.push({ type: 'reminder', id: op.reminderId });
  }
  if (op.op === 'delete' && op.payload.latestRemainingId) {
    keys.push({ type: 'completion', id: op.payload.latestRemainingId });
  }
  return keys;
}
