import { createSelector } from '@reduxjs/toolkit';
import { type Completion, sortCompletions } from '../../domain/items/completion';
import { isCompletion, isReminder, type RecordsById } from '../../domain/records/syncedRecord';
import { selectIsOnline } from '../device/networkSlice';
import {
  selectPendingRecords,
  selectRecordById,
  selectServerRecords,
} from '../records/recordsSlice';
import type { RootState } from '../types';
import { type HistoryRequest, selectHistoryRequests } from './historySlice';

interface History {
  /** Newest first. Cached and pending completions are present in every status. */
  completions: Completion[];
  status: HistoryRequest['status'];
  hasMore: boolean;
}

function getCompletions(records: RecordsById, reminderId: string): Completion[] {
  return [...records.values()]
    .filter(isCompletion)
    .filter(completion => completion.reminderId === reminderId);
}

function selectReminderId(_state: RootState, reminderId: string): string {
  return reminderId;
}

/** The completions of a reminder that were received from the server. */
export const selectCachedCompletions = createSelector(
  [selectServerRecords, selectReminderId],
  getCompletions,
);

/** The cached and pending completions of a reminder, newest first. */
export const selectCompletions = createSelector(
  [selectCachedCompletions, selectPendingRecords, selectReminderId],
  (cachedCompletions, pendingRecords, reminderId) =>
    sortCompletions([
      ...cachedCompletions.filter(completion => !pendingRecords.has(completion.id)),
      ...getCompletions(pendingRecords, reminderId),
    ]),
);

function selectHistoryStatus(state: RootState, reminderId: string): History['status'] {
  const status = selectHistoryRequests(state)[reminderId]?.status ?? 'loading';
  if (selectIsOnline(state) || status === 'ready') {
    return status;
  }
  // Offline, the cache is the answer, unless it has none of the completions that are known to exist.
  const reminder = selectRecordById(state, reminderId);
  const hasHistory =
    isReminder(reminder) && reminder.doneEntries.some(entry => entry.completionId !== null);
  return hasHistory && selectCompletions(state, reminderId).length === 0 ? 'error' : 'ready';
}

function selectHasMore(state: RootState, reminderId: string): boolean {
  return Boolean(selectHistoryRequests(state)[reminderId]?.nextPageAfter) && selectIsOnline(state);
}

/** The history of a reminder. Dispatch `loadCompletions` to fill it. */
export const selectHistory = createSelector(
  [selectCompletions, selectHistoryStatus, selectHasMore],
  (completions, status, hasMore): History => ({ completions, status, hasMore }),
);
