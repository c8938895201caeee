import { z } from 'zod';
import { type Completion, completionSchema } from '../items/completion';
import type { Item } from '../items/item';
import { type RecordMetadata, recordMetadataSchema } from '../items/recordMetadata';
import { type Reminder, reminderSchema } from '../items/reminder';
import { warrantySchema } from '../items/warranty';
import { type Settings, settingsSchema } from '../settings/settings';
import { userSchema } from './user';

export const SETTINGS_ID = 'app';

export const recordTypeSchema = z.enum(['reminder', 'warranty', 'completion', 'settings', 'user']);

const settingsRecordSchema = recordMetadataSchema.extend({
  ...settingsSchema.shape,
  type: z.literal('settings'),
});

const userRecordSchema = recordMetadataSchema.extend({
  ...userSchema.shape,
  type: z.literal('user'),
});

/** A deleted record. It has no content, and tells other phones about the deletion. */
const tombstoneSchema = recordMetadataSchema.extend({
  type: recordTypeSchema,
  deleted: z.literal(true),
  /** Kept for a completion, so that the tombstone is removed with its reminder. */
  reminderId: z.string().optional(),
});

export const syncedRecordSchema = z.discriminatedUnion('deleted', [
  z.discriminatedUnion('type', [
    reminderSchema,
    warrantySchema,
    completionSchema,
    settingsRecordSchema,
    userRecordSchema,
  ]),
  tombstoneSchema,
]);

export type RecordType = z.infer<typeof recordTypeSchema>;
export type SyncedRecord = z.infer<typeof syncedRecordSchema>;
/** A Map, because copying or listing an object with 10,000 keys takes longer than a frame. */
export type RecordsById = ReadonlyMap<string, SyncedRecord>;

export interface RecordKey {
  type: RecordType;
  id: string;
}

export function indexRecords(records: SyncedRecord[]): RecordsById {
  return new Map(records.map(record => [record.id, record]));
}

export function createRecordMetadata(id: string, userId: string, now: number): RecordMetadata {
  return { id, userId, createdAt: now, updatedAt: now, fieldUpdatedAt: {}, deleted: false };
}

export function createSettingsRecord(
  settings: Settings,
  userId: string,
  now: number,
): SyncedRecord {
  return { ...settings, ...createRecordMetadata(SETTINGS_ID, userId, now), type: 'settings' };
}

export function isItem(record: SyncedRecord | undefined): record is Item {
  return (record?.type === 'reminder' || record?.type === 'warranty') && !record.deleted;
}

export function isReminder(record: SyncedRecord | undefined): record is Reminder {
  return record?.type === 'reminder' && !record.deleted;
}

export function isCompletion(record: SyncedRecord | undefined): record is Completion {
  return record?.type === 'completion' && !record.deleted;
}
