import notifee, { AndroidNotificationSetting, AuthorizationStatus } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { NotificationPermissions } from '../../types/notifications';

const PERMISSION_REQUESTED_KEY = 'notifications/v1/permissionRequested';

async function getPermissionStatus(
  authorizationStatus: AuthorizationStatus,
): Promise<NotificationPermissions['status']> {
  if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
    return 'granted';
  }
  // Android also reports DENIED before the first prompt.
  const wasRequested =
    Platform.OS === 'android'
      ? (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) !== null
      : authorizationStatus === AuthorizationStatus.DENIED;
  return wasRequested ? 'denied' : 'undetermined';
}

export async function getPermissions(): Promise<NotificationPermissions> {
  const { authorizationStatus, android } = await notifee.getNotificationSettings();
  return {
    status: await getPermissionStatus(authorizationStatus),
    canScheduleExactAlarms: android.alarm !== AndroidNotificationSetting.DISABLED,
  };
}

export async function requestPermission(): Promise<void> {
  await notifee.requestPermission();
  await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
}
