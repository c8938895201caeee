import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ListFilter } from '../../domain/list/filterSummaries';
import type { SortOrder } from '../../domain/list/sortSummaries';
import { isItem } from '../../domain/records/syncedRecord';
import { opsQueued } from '../records/recordsSlice';
import { sessionEnded } from '../session/sessionSlice';

interface ListState {
  searchQuery: string;
  filter: ListFilter;
  sortOrder: SortOrder;
}

const initialState: ListState = { searchQuery: '', filter: 'all', sortOrder: 'urgency' };

export const listSlice = createSlice({
  name: 'list',
  initialState,
  reducers: {
    searchQueryChanged(state, action: PayloadAction<string>) {
      state.searchQuery = action.payload;
    },
    filterChanged(state, action: PayloadAction<ListFilter>) {
      state.filter = action.payload;
    },
    sortOrderChanged(state, action: PayloadAction<SortOrder>) {
      state.sortOrder = action.payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(opsQueued, (state, { payload: ops }) => {
        // A search or a filter must not hide the item that the user has just added.
        if (ops.some(op => op.op === 'create' && isItem(op.payload))) {
          state.searchQuery = initialState.searchQuery;
          state.filter = initialState.filter;
        }
      })
      .addCase(sessionEnded, () => initialState),
  selectors: {
    selectSearchQuery: state => state.searchQuery,
    selectFilter: state => state.filter,
    selectSortOrder: state => state.sortOrder,
  },
});

export const { searchQueryChanged, filterChanged, sortOrderChanged } = listSlice.actions;
export const { selectSearchQuery, selectFilter, selectSortOrder } = listSlice.selectors;
