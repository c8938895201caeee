import { isAnyOf } from '@reduxjs/toolkit';
import { MINUTE_MS } from '../../domain/dates/durations';
import { appForegrounded } from '../device/watchDevice';
import { networkChanged, selectIsOnline } from '../network/networkSlice';
import { opsQueued } from '../records/recordsSlice';
import { selectSession, sessionEnded } from '../session/sessionSlice';
import type { AppStartListening } from '../types';
import { flushPendingOps } from './flushPendingOps';
import { retrySync } from './retrySync';
import { subscribeToRecords } from './subscribeToRecords';
import {
  flushFailed,
  selectSyncState,
  subscriptionFailed,
  subscriptionRequested,
} from './syncSlice';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = MINUTE_MS;

function getRetryDelayMs(failureCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

/** Subscribes to the server for each session, flushes new ops, and retries after failures. */
export function startSyncListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: subscriptionRequested,
    effect: async (_action, { condition, dispatch, getState }) => {
      const { user } = selectSession(getState());
      if (user) {
        const subscriptionEnd = condition(isAnyOf(sessionEnded, subscriptionFailed));
        const unsubscribe = dispatch(subscribeToRecords(user));
        await subscriptionEnd;
        unsubscribe();
      }
    },
  });

  startListening({
    matcher: isAnyOf(opsQueued, subscriptionRequested),
    effect: (_action, { dispatch }) => dispatch(flushPendingOps()),
  });

  startListening({
    matcher: isAnyOf(networkChanged, appForegrounded),
    effect: async (_action, { dispatch, getState }) => {
      if (selectIsOnline(getState())) {
        await dispatch(retrySync());
      }
    },
  });

  startListening({
    matcher: isAnyOf(flushFailed, subscriptionFailed, sessionEnded),
    effect: async (action, { cancelActiveListeners, delay, dispatch, getState }) => {
      cancelActiveListeners();
      if (!sessionEnded.match(action)) {
        await delay(getRetryDelayMs(selectSyncState(getState()).failureCount));
        await dispatch(retrySync());
      }
    },
  });
}
