import { isAnyOf } from '@reduxjs/toolkit';
import { MINUTE_MS } from '../../domain/dates/durations';
import { networkChanged, selectIsOnline } from '../device/networkSlice';
import { appForegrounded } from '../device/watchDevice';
import { opsQueued } from '../records/recordsSlice';
import { selectSession, selectUserId, sessionEnded } from '../session/sessionSlice';
import { updateSettings } from '../settings/settingsThunks';
import type { AppStartListening } from '../types';
import { flushPendingOps } from './flushPendingOps';
import { retrySync } from './retrySync';
import { subscribeToRecords } from './subscribeToRecords';
import {
  flushFailed,
  selectHasReceivedItems,
  selectSyncState,
  subscriptionFailed,
  subscriptionRequested,
  subscriptionTimedOut,
} from './syncSlice';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = MINUTE_MS;
/** The SDK never fails a listener whose server does not answer. */
const SUBSCRIPTION_TIMEOUT_MS = 15_000;

const isSubscriptionEnd = isAnyOf(sessionEnded, subscriptionFailed, subscriptionRequested);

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
        const subscriptionEnd = condition(isSubscriptionEnd);
        const unsubscribe = dispatch(subscribeToRecords(user));
        await subscriptionEnd;
        unsubscribe();
      }
    },
  });

  startListening({
    predicate: (action, state) =>
      subscriptionRequested.match(action) && !selectHasReceivedItems(state),
    effect: async (_action, { condition, dispatch }) => {
      const timer = setTimeout(() => dispatch(subscriptionTimedOut()), SUBSCRIPTION_TIMEOUT_MS);
      await condition(
        (action, state) => isSubscriptionEnd(action) || selectHasReceivedItems(state),
      );
      clearTimeout(timer);
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      state.deviceLocale.timezone !== previousState.deviceLocale.timezone &&
      selectUserId(state) !== null,
    effect: (_action, { dispatch, getState }) =>
      dispatch(updateSettings({ timezone: getState().deviceLocale.timezone })),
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
