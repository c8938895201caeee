import { createAction } from '@reduxjs/toolkit';
import { MINUTE_MS } from '../../domain/dates/durations';
import type { Unsubscribe } from '../../types/device';
import type { AppThunk } from '../types';
import { clockTicked } from './clockSlice';
import { deviceLocaleRead } from './deviceLocaleSlice';
import { networkChanged, selectIsOnline } from './networkSlice';

/** Dispatched when the app returns to the foreground, after the clock has advanced. */
export const appForegrounded = createAction('device/appForegrounded');

function watchClock(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { device }) => {
    let timer: ReturnType<typeof setTimeout>;
    function advanceClock(): void {
      const now = device.getNow();
      dispatch(clockTicked(now));
      timer = setTimeout(advanceClock, MINUTE_MS - (now % MINUTE_MS));
    }
    advanceClock();
    return () => clearTimeout(timer);
  };
}

/** Forwards network and foreground events to the store. It starts no timer. */
export function watchDeviceEvents(): AppThunk<Unsubscribe> {
  return (dispatch, getState, { device, network }) => {
    const unsubscribeNetwork = network.subscribe(isOnline => {
      if (isOnline !== selectIsOnline(getState())) {
        dispatch(networkChanged(isOnline));
      }
    });
    const unsubscribeForeground = device.onForeground(() => {
      dispatch(clockTicked(device.getNow()));
      dispatch(deviceLocaleRead(device.getLocale()));
      dispatch(appForegrounded());
    });
    return () => {
      unsubscribeNetwork();
      unsubscribeForeground();
    };
  };
}

/** Keeps the store's clock, network state and locale current until it is unsubscribed. */
export function watchDevice(): AppThunk<Unsubscribe> {
  return dispatch => {
    const subscriptions = [dispatch(watchClock()), dispatch(watchDeviceEvents())];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  };
}
