import omit from 'lodash/omit';
import type { Completion } from '../domain/items/completion';
import { applyCompletion, resetStaleDoneState, revertCompletion } from '../domain/items/doneState';
import type { Reminder } from '../domain/items/reminder';
import {
  isCompletion,
  isReminder,
  type RecordsById,
  type SyncedRecord,
} from '../domain/records/syncedRecord';
import type { Settings } from '../domain/settings/settings';
import { createTombstone, getNextTimestamp, mergeRecord } from './mergeRecord';
import type { Op } from './pendingOp';

type RecordReader = (id: string) => SyncedRecord | undefined;

function mergeReminder(
  reminder: Reminder,
  changes: Record<string, unknown>,
  timestamp: number,
): Reminder {
  const merged = mergeRecord(reminder, changes, timestamp);
  const isSnoozeOfPastCycle = changes.snooze && merged.snooze?.lastDoneAt !== reminder.lastDoneAt;
  return isSnoozeOfPastCycle ? reminder : resetStaleDoneState(reminder, merged);
}

/** A language that the user chose wins over a device's language, whichever was written last. */
function mergeSettings(
  settings: SyncedRecord & Settings,
  changes: Record<string, unknown>,
  timestamp: number,
): SyncedRecord {
  if (settings.isLanguageChosen && changes.isLanguageChosen === false) {
    return mergeRecord(settings, omit(changes, 'language', 'isLanguageChosen'), timestamp);
  }
  if (!settings.isLanguageChosen && changes.isLanguageChosen === true) {
    return mergeRecord(settings, changes, getNextTimestamp(settings, timestamp));
  }
  return mergeRecord(settings, changes, timestamp);
}

function mergeUpdate(
  record: SyncedRecord & { deleted: false },
  changes: Record<string, unknown>,
  timestamp: number,
): SyncedRecord {
  switch (record.type) {
    case 'reminder':
      return mergeReminder(record, changes, timestamp);
    case 'settings':
      return mergeSettings(record, changes, timestamp);
    default:
      return mergeRecord(record, changes, timestamp);
  }
}

function mergeDone(reminder: Reminder, completion: Completion, timestamp: number): Reminder {
  const doneReminder = applyCompletion(reminder, completion);
  const { lastDoneAt, completedAt } = doneReminder;
  // A new lastDoneAt ends a snooze by itself; a second Done on the same date has to clear it.
  const isRepeatedDate = completion.doneDate === reminder.lastDoneAt;
  // The merge records the timestamp of these fields, so that an older edit cannot undo the Done.
  const changes = { lastDoneAt, completedAt, ...(isRepeatedDate && { snooze: null }) };
  return mergeRecord(doneReminder, changes, timestamp);
}

function getRecordWrite(op: Op, record: SyncedRecord | undefined): SyncedRecord | null {
  if (op.op === 'create' || op.op === 'done') {
    return record ? null : op.payload;
  }
  if (!record || record.deleted) {
    return null;
  }
  if (op.op === 'delete') {
    return createTombstone(record, op.timestamp);
  }
  const merged = mergeUpdate(record, op.payload, op.timestamp);
  return merged === record ? null : merged;
}

function applyHistoryChange(op: Op, reminder: Reminder, readRecord: RecordReader): Reminder {
  if (op.op === 'done') {
    return mergeDone(reminder, op.payload, op.timestamp);
  }
  const completion = readRecord(op.recordId);
  if (op.op === 'delete' && isCompletion(completion)) {
    const { latestRemainingId } = op.payload;
    const remaining = latestRemainingId ? readRecord(latestRemainingId) : undefined;
    return revertCompletion(reminder, completion, isCompletion(remaining) ? remaining : null);
  }
  return reminder;
}

function getWrites(op: Op, readRecord: RecordReader): SyncedRecord[] {
  const write = getRecordWrite(op, readRecord(op.recordId));
  if (write === null) {
    return [];
  }
  if (op.reminderId === null) {
    return [write];
  }
  const reminder = readRecord(op.reminderId);
  if (!isReminder(reminder)) {
    return [];
  }
  // A snapshot can deliver the done reminder before the op's acknowledgement delivers its completion.
  const hasDoneEntry = reminder.doneEntries.some(entry => entry.completionId === op.recordId);
  if (op.op === 'create' || (op.op === 'done' && hasDoneEntry)) {
    return [write];
  }
  // Phones do not listen to completions: the reminder's new updatedAt makes them reload its history.
  const updatedAt = getNextTimestamp(reminder, op.timestamp);
  return [write, { ...applyHistoryChange(op, reminder, readRecord), updatedAt }];
}

/**
 * Applies `ops` in order and returns the records that they change. The store calls it on the
 * cached records, and the transaction on the server's, so both reach the same result.
 */
export function applyOps(ops: Op[], readRecord: RecordReader): RecordsById {
  const changedRecords = new Map<string, SyncedRecord>();
  for (const op of ops) {
    for (const record of getWrites(op, id => changedRecords.get(id) ?? readRecord(id))) {
      changedRecords.set(record.id, record);
    }
  }
  return changedRecords;
}
