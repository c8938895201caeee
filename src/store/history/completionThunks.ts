import type { CalendarDate } from '../../domain/dates/calendarDate';
import { deviceTimeZone } from '../../domain/dates/timeZone';
import { type Completion, completionSchema } from '../../domain/items/completion';
import { getCompletedOccurrence } from '../../domain/items/doneState';
import type { RecordMetadata } from '../../domain/items/recordMetadata';
import type { Reminder } from '../../domain/items/reminder';
import { createRecordMetadata, isCompletion, isReminder } from '../../domain/records/syncedRecord';
import { getNextTimestamp } from '../../sync/mergeRecord';
import { buildUpdateOp, getOpTarget } from '../../sync/pendingOp';
import { enqueueOps } from '../records/enqueueOps';
import { selectRecordById } from '../records/recordsSlice';
import type { AppThunk, RootState } from '../types';
import { selectCompletions } from './historySelectors';

const DOUBLE_TAP_WINDOW_MS = 2000;

interface DoneOptions {
  note?: string | null;
  /** Today by default; an earlier date records a correction. */
  doneDate?: CalendarDate;
}

function createCompletion(
  reminder: Reminder,
  metadata: RecordMetadata,
  options: DoneOptions,
): Completion {
  const now = metadata.createdAt;
  const today = deviceTimeZone.getDate(now);
  const { note = null, doneDate = today } = options;
  if (doneDate > today) {
    throw new RangeError(`doneDate must be at most ${today}, received ${doneDate}`);
  }
  return completionSchema.parse({
    ...metadata,
    reminderId: reminder.id,
    doneAt:
      doneDate === today ? now : deviceTimeZone.getTimestamp(doneDate, deviceTimeZone.getTime(now)),
    doneDate,
    occurrenceDate: getCompletedOccurrence(reminder, doneDate, deviceTimeZone),
    note,
  });
}

function findDuplicate(
  state: RootState,
  reminder: Reminder,
  completion: Completion,
): Completion | undefined {
  return reminder.doneEntries
    .map(({ completionId }) => (completionId ? selectRecordById(state, completionId) : undefined))
    .filter(isCompletion)
    .find(
      ({ createdAt, doneDate, note }) =>
        Math.abs(completion.createdAt - createdAt) < DOUBLE_TAP_WINDOW_MS &&
        doneDate === completion.doneDate &&
        note === completion.note,
    );
}

/**
 * Records a Completion and returns its id. A double tap makes one Completion and returns the same
 * id. Rejects when the reminder does not exist.
 */
export function markDone(reminderId: string, options: DoneOptions = {}): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { device }) => {
    let completionId = device.createId();
    await dispatch(
      enqueueOps(({ state, userId, now }) => {
        const reminder = selectRecordById(state, reminderId);
        if (!isReminder(reminder)) {
          throw new Error(`reminderId must name an existing reminder, received ${reminderId}`);
        }
        const metadata = createRecordMetadata(completionId, userId, now);
        const completion = createCompletion(reminder, metadata, options);
        const duplicate = findDuplicate(state, reminder, completion);
        if (duplicate) {
          completionId = duplicate.id;
          return [];
        }
        const target = getOpTarget(completion, getNextTimestamp(reminder, now));
        return [{ ...target, op: 'done', payload: completion }];
      }),
    );
    return completionId;
  };
}

/** Undoes a Done, or deletes an entry of the history. The reminder's due date follows. */
export function removeCompletion(
  reminderId: string,
  completionId: string,
): AppThunk<Promise<void>> {
  return enqueueOps(({ state, now }) => {
    const completions = selectCompletions(state, reminderId);
    const completion = completions.find(({ id }) => id === completionId);
    const payload = { latestRemainingId: completions.find(({ id }) => id !== completionId)?.id };
    return completion ? [{ ...getOpTarget(completion, now), op: 'delete', payload }] : [];
  });
}

/** Replaces the note of a Completion; null removes it. */
export function updateCompletionNote(
  reminderId: string,
  completionId: string,
  note: string | null,
): AppThunk<Promise<void>> {
  return enqueueOps(({ state, now }) => {
    const completion = selectCompletions(state, reminderId).find(({ id }) => id === completionId);
    const changes = { note: completionSchema.shape.note.parse(note) };
    return completion ? [buildUpdateOp(completion, changes, now)] : [];
  });
}
