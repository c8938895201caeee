import {
  getDevicePushTokenAsync,
  type NotificationTaskPayload,
  registerTaskAsync,
  unregisterForNotificationsAsync,
} from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import pTimeout from 'p-timeout';
import { Platform } from 'react-native';
import type { PushApi } from '../../api/createPushApi';
import { type PushDevice, pushDeviceSchema } from '../../domain/notifications/pushDevice';
import type { PushListener, PushService } from '../../types/notifications';
import { parseNotificationData } from './parseNotificationData';

const PUSH_TASK_NAME = 'receivePush';
/** Without a connection, iOS never answers a token request. */
const TOKEN_TIMEOUT_MS = 10_000;

async function getPushDevice(): Promise<PushDevice> {
  const token = await pTimeout(getDevicePushTokenAsync(), { milliseconds: TOKEN_TIMEOUT_MS });
  return pushDeviceSchema.parse({ token: token.data, platform: token.type });
}

/** Call it while the bundle loads: Android runs the push task without mounting the app. */
export function createPushService(pushApi: PushApi): PushService {
  const listeners = new Set<PushListener>();
  let device: PushDevice | null = null;

  defineTask<NotificationTaskPayload>(PUSH_TASK_NAME, async ({ data: message }) => {
    const notification = 'data' in message ? parseNotificationData(message.data) : null;
    if (notification) {
      await Promise.all([...listeners].map(listener => listener(notification)));
    }
  });

  async function registerDevice(): Promise<boolean> {
    device = await getPushDevice();
    if (Platform.OS === 'android') {
      await registerTaskAsync(PUSH_TASK_NAME);
    }
    return pushApi.registerDevice(device);
  }

  async function unregisterDevice(): Promise<void> {
    const serverRequest = device && pushApi.unregisterDevice(device);
    device = null;
    // On iOS the native call needs no connection. The server removes a token once it is invalid.
    await Promise.all([serverRequest, unregisterForNotificationsAsync()]);
  }

  return {
    register: registerDevice,
    unregister: unregisterDevice,
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
