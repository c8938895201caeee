import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { NotificationPermissions } from '../../types/notifications';

// Granted until the system has answered, so that no warning flashes at launch.
const initialState: NotificationPermissions = { status: 'granted', canScheduleExactAlarms: true };

export const notificationSlice = createSlice({
  name: 'notification',
  initialState,
  reducers: {
    permissionsRead(state, action: PayloadAction<NotificationPermissions>) {
      Object.assign(state, action.payload);
    },
  },
  selectors: {
    selectNotificationPermissions: state => state,
  },
});

export const { permissionsRead } = notificationSlice.actions;
export const { selectNotificationPermissions } = notificationSlice.selectors;
