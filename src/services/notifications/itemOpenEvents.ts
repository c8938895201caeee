import notifee from '@notifee/react-native';
import { Platform } from 'react-native';
import type { Unsubscribe } from '../../types/device';
import { parseNotificationData } from './parseNotificationData';

const listeners = new Set<(itemId: string) => void>();

/** The tap that launches the app can arrive before the navigator subscribes. */
let pendingItemId: string | null = null;

function takePendingItemId(): string | null {
  const itemId = pendingItemId;
  pendingItemId = null;
  return itemId;
}

export function emitItemOpen(itemId: string): void {
  pendingItemId = listeners.size === 0 ? itemId : null;
  listeners.forEach(listener => listener(itemId));
}

export async function getInitialItemId(): Promise<string | null> {
  // iOS reports the launching tap only as an event.
  const launch = Platform.OS === 'android' ? await notifee.getInitialNotification() : null;
  const launchItemId = parseNotificationData(launch?.notification.data)?.cycle?.itemId;
  return takePendingItemId() ?? launchItemId ?? null;
}

export function onItemOpen(listener: (itemId: string) => void): Unsubscribe {
  listeners.add(listener);
  const itemId = takePendingItemId();
  if (itemId !== null) {
    listener(itemId);
  }
  return () => listeners.delete(listener);
}
