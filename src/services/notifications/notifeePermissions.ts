import notifee, { AndroidNotificationSetting, AuthorizationStatus } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { NotificationPermissions } from '../../types/notifications';

const PERMISSION_REQUESTED_KEY = 'notifications/v1/permissionRequested';
const ANDROID_13_API_LEVEL = 33;

async function getPermissionStatus(
  authorizationStatus: AuthorizationStatus,
): Promise<NotificationPermissions['status']> {
  if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
    return 'granted';
  }
  // Where Android has a prompt, it also reports DENIED before the first one.
  const hasAndroidPrompt = Platform.OS === 'android' && Platform.Version >= ANDROID_13_API_LEVEL;
  const isDenied = hasAndroidPrompt
    ? (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) !== null
    : authorizationStatus === AuthorizationStatus.DENIED;
  return isDenied ? 'denied' : 'undetermined';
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
