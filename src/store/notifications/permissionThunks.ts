import { createAction } from '@reduxjs/toolkit';
import type { NotificationPermissions } from '../../types/notifications';
import type { AppThunk } from '../types';
import { permissionsRead } from './notificationSlice';

export const permissionPromptAnswered = createAction('notification/permissionPromptAnswered');

/** Reads the system's permissions into the store, and returns them. */
export function refreshPermissions(): AppThunk<Promise<NotificationPermissions>> {
  return async (dispatch, _getState, { localNotifications }) =>
    dispatch(permissionsRead(await localNotifications.getPermissions())).payload;
}

/** Shows the system's prompt, unless the user has answered it before. */
export function requestNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { localNotifications }) => {
    const { status } = await dispatch(refreshPermissions());
    if (status === 'undetermined') {
      await localNotifications.requestPermission();
      await dispatch(refreshPermissions());
      dispatch(permissionPromptAnswered());
    }
  };
}
