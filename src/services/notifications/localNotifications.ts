import notifee, { AlarmType, type TriggerNotification, TriggerType } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { LocalNotifications, NotificationTrigger } from '../../types/notifications';
import { createBufferedEvent } from '../createBufferedEvent';
import {
  buildAndroidChannels,
  buildIosCategories,
  buildNotifeeNotification,
} from './notifeeContent';
import { getPermissions, requestPermission } from './notifeePermissions';
import { parseNotificationData } from './parseNotificationData';

/** Notifee throws for a timestamp in the past, and iOS truncates one to whole seconds. */
const MIN_TRIGGER_DELAY_MS = 2000;

/** Buffered, because the tap that launches the app can arrive before the navigator subscribes. */
export const itemOpenEvent = createBufferedEvent<string>();

let areAlarmsRestored = false;

function parseTrigger({ notification: { data } }: TriggerNotification): NotificationTrigger | null {
  const notification = parseNotificationData(data);
  return (
    notification && {
      notification,
      fireAt: Number(data?.fireAt),
      isExact: data?.isExact === 'true',
    }
  );
}

async function scheduleTrigger({
  notification,
  fireAt,
  isExact,
}: NotificationTrigger): Promise<void> {
  const content = buildNotifeeNotification(notification);
  await notifee.createTriggerNotification(
    { ...content, data: { ...content.data, fireAt: String(fireAt), isExact: String(isExact) } },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: Math.max(fireAt, Date.now() + MIN_TRIGGER_DELAY_MS),
      // Without the permission, Notifee drops an exact alarm and reports no error.
      alarmManager: {
        type: isExact
          ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
          : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
      },
    },
  );
}

async function getTriggers(): Promise<NotificationTrigger[]> {
  const entries = await notifee.getTriggerNotifications();
  const triggers = entries.flatMap(entry => parseTrigger(entry) ?? []);
  // A listed trigger can be wrong after a launch: a force stop removes Android's alarms, and an iOS
  // trigger keeps its wall-clock time when the time zone changes.
  if (!areAlarmsRestored) {
    await Promise.all(triggers.filter(({ fireAt }) => fireAt > Date.now()).map(scheduleTrigger));
    areAlarmsRestored = true;
  }
  return triggers;
}

async function dismissNotification(notificationId: string): Promise<void> {
  // iOS gives a pushed notification an identifier of its own.
  for (const { id, notification } of await notifee.getDisplayedNotifications()) {
    if (id && parseNotificationData(notification.data)?.id === notificationId) {
      await notifee.cancelDisplayedNotification(id);
    }
  }
}

async function getInitialItemId(): Promise<string | null> {
  // iOS reports the launching tap only as an event.
  const launch = Platform.OS === 'android' ? await notifee.getInitialNotification() : null;
  return parseNotificationData(launch?.notification.data)?.cycle?.itemId ?? null;
}

export const localNotifications: LocalNotifications = {
  getPermissions,
  requestPermission,
  openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
  async setLanguage(language) {
    await notifee.createChannels(buildAndroidChannels(language));
    await notifee.setNotificationCategories(buildIosCategories(language));
  },
  getTriggers,
  scheduleTrigger,
  cancelTrigger: notificationId => notifee.cancelTriggerNotification(notificationId),
  async getDisplayedNotifications() {
    const entries = await notifee.getDisplayedNotifications();
    return entries.flatMap(entry => parseNotificationData(entry.notification.data) ?? []);
  },
  async displayNotification(notification) {
    await notifee.displayNotification(buildNotifeeNotification(notification));
  },
  dismissNotification,
  cancelAllNotifications: () => notifee.cancelAllNotifications(),
  getInitialItemId,
  onItemOpen: itemOpenEvent.subscribe,
};
