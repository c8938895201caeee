import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Completion } from '../../domain/items/completion';
import { sessionEnded } from '../session/sessionSlice';

export interface HistoryRequest {
  status: 'loading' | 'ready' | 'error';
  /** The completion after which the next page starts; null when there is no next page. */
  nextPageAfter: Completion | null;
}

/** The histories that were viewed in this session, by reminder id. */
const initialState: Record<string, HistoryRequest> = {};

export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    historyRequestChanged(
      state,
      action: PayloadAction<Partial<HistoryRequest> & { reminderId: string }>,
    ) {
      const { reminderId, ...changes } = action.payload;
      state[reminderId] = {
        status: 'loading',
        nextPageAfter: null,
        ...state[reminderId],
        ...changes,
      };
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
  selectors: {
    selectHistoryRequests: state => state,
  },
});

export const { historyRequestChanged } = historySlice.actions;
export const { selectHistoryRequests } = historySlice.selectors;
