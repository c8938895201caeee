import { isAnyOf } from '@reduxjs/toolkit';
import { networkChanged } from '../device/networkSlice';
import { appForegrounded } from '../device/watchDevice';
import { opsQueued, serverUpdateReceived } from '../records/recordsSlice';
import { sessionEnded, sessionStarted } from '../session/sessionSlice';
import { subscriptionRequested } from '../sync/syncSlice';
import type { AppStartListening } from '../types';
import { permissionPromptAnswered, requestNotificationPermission } from './permissionThunks';
import { clearNotifications, reconcileNotifications } from './reconcileNotifications';
import { registerPush } from './registerPush';
import { unregisterPush } from './unregisterPush';

/** Lets a save render first, and merges a burst of changes into one reconcile. */
const RECONCILE_DEBOUNCE_MS = 300;

export function startNotificationListeners(startListening: AppStartListening): void {
  startListening({
    matcher: isAnyOf(
      sessionStarted,
      opsQueued,
      serverUpdateReceived,
      appForegrounded,
      permissionPromptAnswered,
    ),
    effect: async (_action, { cancelActiveListeners, delay, dispatch }) => {
      cancelActiveListeners();
      await delay(RECONCILE_DEBOUNCE_MS);
      await dispatch(reconcileNotifications());
    },
  });

  startListening({
    actionCreator: opsQueued,
    effect: async ({ payload: ops }, { dispatch }) => {
      if (ops.some(({ entity }) => entity !== 'settings' && entity !== 'user')) {
        await dispatch(requestNotificationPermission());
      }
    },
  });

  startListening({
    matcher: isAnyOf(
      subscriptionRequested,
      appForegrounded,
      networkChanged,
      permissionPromptAnswered,
    ),
    effect: (_action, { dispatch }) => dispatch(registerPush()),
  });

  startListening({
    actionCreator: sessionEnded,
    effect: async ({ payload: { clearLocalData } }, { dispatch }) => {
      await Promise.all([dispatch(clearNotifications(clearLocalData)), dispatch(unregisterPush())]);
    },
  });
}
