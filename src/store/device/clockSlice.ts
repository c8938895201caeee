import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { deviceTimeZone } from '../../domain/dates/timeZone';

export const clockSlice = createSlice({
  name: 'clock',
  initialState: { now: 0 },
  reducers: {
    clockTicked(state, action: PayloadAction<number>) {
      state.now = action.payload;
    },
  },
  selectors: {
    /** Epoch milliseconds. It advances each minute on the minute, and on foreground. */
    selectNow: state => state.now,
  },
});

export const { clockTicked } = clockSlice.actions;
export const { selectNow } = clockSlice.selectors;

/** Today's date in the device's time zone. */
export const selectToday = createSelector([selectNow], now => deviceTimeZone.getDate(now));
