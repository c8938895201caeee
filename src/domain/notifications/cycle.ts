import { z } from 'zod';
import { calendarDateSchema } from '../dates/calendarDate';
import type { TimeZone } from '../dates/timeZone';
import { getDueDate } from '../items/dueDate';
import { isCompleted } from '../items/item';
import { recordIdSchema, timestampSchema } from '../items/recordMetadata';
import type { ItemSummary } from '../items/status';
import { isItem, type SyncedRecord } from '../records/syncedRecord';

/** The item and due date that a notification announces. */
export const cycleSchema = z.object({
  itemId: recordIdSchema,
  dueDate: calendarDateSchema,
  itemUpdatedAt: timestampSchema,
});

export type Cycle = z.infer<typeof cycleSchema>;

/** `unknown` means that the notification is newer than the phone's copy of the item. */
export type CycleStatus = 'current' | 'ended' | 'unknown';

export function createCycle({ item, dueDate }: ItemSummary): Cycle {
  return { itemId: item.id, dueDate, itemUpdatedAt: item.updatedAt };
}

export function getCycleKey({ item, dueDate }: ItemSummary): string {
  return `${item.id}_${dueDate}`;
}

/** Returns whether `record` is still in `cycle`. Done, a snooze, a new date or a delete ends it. */
export function getCycleStatus(
  cycle: Cycle,
  record: SyncedRecord | undefined,
  timeZone: TimeZone,
): CycleStatus {
  if (!record) {
    return 'unknown';
  }
  if (isItem(record) && !isCompleted(record)) {
    // The server's time zone can give the same version of an item another due date.
    const isSameVersion = record.updatedAt === cycle.itemUpdatedAt;
    if (isSameVersion || getDueDate(record, timeZone) === cycle.dueDate) {
      return 'current';
    }
  }
  return record.updatedAt < cycle.itemUpdatedAt ? 'unknown' : 'ended';
}
