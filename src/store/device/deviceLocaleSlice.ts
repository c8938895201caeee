import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DeviceLocale } from '../../domain/settings/settings';

const initialState: DeviceLocale = { language: 'en', timezone: 'UTC' };

export const deviceLocaleSlice = createSlice({
  name: 'deviceLocale',
  initialState,
  reducers: {
    deviceLocaleRead(state, action: PayloadAction<DeviceLocale>) {
      state.language = action.payload.language;
      state.timezone = action.payload.timezone;
    },
  },
});

export const { deviceLocaleRead } = deviceLocaleSlice.actions;
