import differenceBy from 'lodash/differenceBy';
import { type Completion, sortCompletions } from '../../domain/items/completion';
import { indexRecords, isCompletion } from '../../domain/records/syncedRecord';
import { applyOps } from '../../sync/applyOps';
import type { CompletionPageQuery } from '../../types/sync';
import { selectIsOnline } from '../device/networkSlice';
import { selectItemById } from '../items/itemSelectors';
import { applyServerUpdate } from '../records/applyServerUpdate';
import { selectPendingOps, selectServerRecords } from '../records/recordsSlice';
import { selectUserId } from '../session/sessionSlice';
import type { AppThunk, RootState } from '../types';
import { selectCachedCompletions } from './historySelectors';
import { historyRequestChanged, selectHistoryRequests } from './historySlice';

const HISTORY_PAGE_SIZE = 20;

function requireOnlineUserId(state: RootState): string {
  const userId = selectUserId(state);
  const isOnline = selectIsOnline(state);
  if (userId === null || !isOnline) {
    throw new Error(`cannot read completions with userId ${userId} and isOnline ${isOnline}`);
  }
  return userId;
}

/** Fetches a page that replaces `replacedCompletions` in the cache. */
function loadPage(
  pageQuery: CompletionPageQuery,
  replacedCompletions: Completion[],
): AppThunk<Promise<void>> {
  const { reminderId, pageSize, after } = pageQuery;
  return async (dispatch, getState, { remoteStore }) => {
    const isRefresh = !after && selectHistoryRequests(getState())[reminderId]?.status === 'ready';
    if (!isRefresh) {
      dispatch(historyRequestChanged({ reminderId, status: 'loading' }));
    }
    try {
      const userId = requireOnlineUserId(getState());
      // One extra completion shows whether a next page exists.
      const fetched = await remoteStore.fetchCompletionPage(userId, {
        ...pageQuery,
        pageSize: pageSize + 1,
      });
      const records = fetched.slice(0, pageSize);
      const evictedRecordIds = differenceBy(replacedCompletions, records, 'id').map(({ id }) => id);
      await dispatch(applyServerUpdate(userId, { records, evictedRecordIds }));
      const nextPageAfter = fetched.length > pageSize ? (records.at(-1) ?? null) : null;
      dispatch(historyRequestChanged({ reminderId, status: 'ready', nextPageAfter }));
    } catch {
      dispatch(historyRequestChanged({ reminderId, status: 'error' }));
    }
  };
}

/**
 * Loads the first page of a reminder's history, or as much as is already cached, and reloads it
 * whenever another phone changes it. Never rejects: a failure shows in `selectHistory`.
 */
export function loadCompletions(reminderId: string): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const cachedCompletions = selectCachedCompletions(getState(), reminderId);
    const pageSize = Math.max(HISTORY_PAGE_SIZE, cachedCompletions.length);
    return dispatch(loadPage({ reminderId, pageSize, after: null }, cachedCompletions));
  };
}

/** Loads the next page, if there is one and no load is running. Never rejects. */
export function loadMoreCompletions(reminderId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const request = selectHistoryRequests(getState())[reminderId];
    if (request?.nextPageAfter && request.status !== 'loading') {
      const pageQuery = { reminderId, pageSize: HISTORY_PAGE_SIZE, after: request.nextPageAfter };
      await dispatch(loadPage(pageQuery, []));
    }
  };
}

/** Reloads each viewed history that failed to load, or whose reminder is in `changedIds`. */
export function reloadHistories(changedIds: string[] = []): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const loads = Object.entries(selectHistoryRequests(getState()))
      .filter(([id, { status }]) => status === 'error' || changedIds.includes(id))
      .filter(([id]) => selectItemById(getState(), id))
      .map(([id]) => dispatch(loadCompletions(id)));
    await Promise.all(loads);
  };
}

/** Returns the history of every reminder, newest first, with pending changes. Rejects offline. */
export function fetchAllCompletions(): AppThunk<Promise<Completion[]>> {
  return async (_dispatch, getState, { remoteStore }) => {
    // Taken before the fetch: an op that is acknowledged meanwhile may be missing from its result.
    const state = getState();
    const fetched = indexRecords(await remoteStore.fetchAllCompletions(requireOnlineUserId(state)));
    const serverRecords = selectServerRecords(state);
    const pendingRecords = applyOps(
      selectPendingOps(state),
      id => fetched.get(id) ?? serverRecords.get(id),
    );
    return sortCompletions(
      [...new Map([...fetched, ...pendingRecords]).values()]
        .filter(isCompletion)
        .filter(completion => selectItemById(state, completion.reminderId)),
    );
  };
}
