import { startNotificationListeners } from './notifications/startNotificationListeners';
import { startReceiptListeners } from './receipts/startReceiptListeners';
import { startShareListeners } from './share/sharedText';
import { startSyncListeners } from './sync/startSyncListeners';
import { startWidgetListeners } from './widget/startWidgetListeners';
import type { AppStartListening } from './types';

/** Registers the listeners of every subject. */
export function startListeners(startListening: AppStartListening): void {
  startSyncListeners(startListening);
  startNotificationListeners(startListening);
  startReceiptListeners(startListening);
  startShareListeners(startListening);
  startWidgetListeners(startListening);
}
