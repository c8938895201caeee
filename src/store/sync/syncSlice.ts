import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Cursors } from '../../sync/recordCache';
import { networkChanged } from '../device/networkSlice';
import { localDataLoaded, serverUpdateReceived } from '../records/recordsSlice';
import { sessionEnded } from '../session/sessionSlice';

interface SyncState {
  /** `idle` until Firebase Auth has confirmed the user. A `timedOut` subscription stays open. */
  subscriptionStatus: 'idle' | 'active' | 'timedOut' | 'failed';
  cursors: Cursors;
  /** False after a failed cache write. The stored cursors then must not advance. */
  isCacheComplete: boolean;
  /** The number of failures since the last acknowledgement or network change; sets the backoff. */
  failureCount: number;
}

const initialState: SyncState = {
  subscriptionStatus: 'idle',
  cursors: {},
  isCacheComplete: true,
  failureCount: 0,
};

/** A change was discarded. `itemName` is null when it belongs to no item, as for the settings. */
export const pendingOpDropped = createAction<{ itemName: string | null }>('sync/pendingOpDropped');

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    subscriptionRequested(state) {
      state.subscriptionStatus = 'active';
    },
    subscriptionTimedOut(state) {
      state.subscriptionStatus = 'timedOut';
    },
    subscriptionFailed(state) {
      state.subscriptionStatus = 'failed';
      state.failureCount += 1;
    },
    flushFailed(state) {
      state.failureCount += 1;
    },
    cursorsAdvanced(state, action: PayloadAction<Cursors>) {
      Object.assign(state.cursors, action.payload);
    },
    cacheWriteFailed(state) {
      state.isCacheComplete = false;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(localDataLoaded, (state, action) => {
        state.cursors = action.payload.cursors;
      })
      .addCase(serverUpdateReceived, (state, action) => {
        if (action.payload.settledOpIds.length > 0) {
          state.failureCount = 0;
        }
      })
      .addCase(networkChanged, state => {
        state.failureCount = 0;
      })
      .addCase(sessionEnded, () => initialState),
  selectors: {
    selectSyncState: state => state,
    /** True once the server has answered for both item types, in this launch or an earlier one. */
    selectHasReceivedItems: ({ cursors }) => 'reminder' in cursors && 'warranty' in cursors,
    selectHasSubscriptionError: ({ subscriptionStatus }) =>
      subscriptionStatus === 'timedOut' || subscriptionStatus === 'failed',
  },
});

export const {
  subscriptionRequested,
  subscriptionTimedOut,
  subscriptionFailed,
  flushFailed,
  cursorsAdvanced,
  cacheWriteFailed,
} = syncSlice.actions;
export const { selectSyncState, selectHasReceivedItems, selectHasSubscriptionError } =
  syncSlice.selectors;
