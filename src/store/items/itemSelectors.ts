import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import type { Item } from '../../domain/items/item';
import { isItem } from '../../domain/records/syncedRecord';
import { selectIsOnline } from '../device/networkSlice';
import {
  selectPendingRecords,
  selectRecordById,
  selectServerRecords,
} from '../records/recordsSlice';
import { selectHasReceivedItems, selectHasSubscriptionError } from '../sync/syncSlice';
import type { RootState } from '../types';

type ListStatus = 'loading' | 'ready' | 'error';

function hasSameItems(firstItems: Item[], secondItems: Item[]): boolean {
  return (
    firstItems.length === secondItems.length &&
    firstItems.every((item, index) => item === secondItems[index])
  );
}

const selectServerItems = createSelector([selectServerRecords], records => {
  const items = [...records.values()].filter(isItem);
  const indexesById = new Map<string, number>();
  items.forEach((item, index) => indexesById.set(item.id, index));
  return { items, indexesById };
});

/**
 * Every reminder and warranty, in no particular order. An unchanged item keeps its identity, and so
 * does the array while no item changes.
 */
export const selectItems: (state: RootState) => Item[] = createSelector(
  [selectServerItems, selectPendingRecords],
  ({ items, indexesById }, pendingRecords) => {
    // Replacing by index reads only the pending records, however long the list is.
    const shownItems: (Item | null)[] = items.slice();
    for (const record of pendingRecords.values()) {
      shownItems[indexesById.get(record.id) ?? shownItems.length] = isItem(record) ? record : null;
    }
    return shownItems.filter(item => item !== null);
  },
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: hasSameItems } },
);

/** Returns undefined for an unknown or deleted item. */
export function selectItemById(state: RootState, id: string): Item | undefined {
  const record = selectRecordById(state, id);
  return isItem(record) ? record : undefined;
}

/**
 * `ready` once there is a list to show, cached or received. Before that it is `loading`, or `error`
 * while the server cannot answer; `retrySync` asks again.
 */
export function selectListStatus(state: RootState): ListStatus {
  if (selectHasReceivedItems(state) || selectItems(state).length > 0) {
    return 'ready';
  }
  return selectHasSubscriptionError(state) || !selectIsOnline(state) ? 'error' : 'loading';
}
