import {
  type AndroidChannel,
  AndroidImportance,
  AndroidStyle,
  type IOSNotificationCategory,
  type Notification,
} from '@notifee/react-native';
import escapeHtml from 'lodash/escape';
import { Platform } from 'react-native';
import { lightTheme } from '../../constants/theme';
import {
  ACTIONS_BY_CATEGORY,
  type AppNotification,
  NOTIFICATION_CATEGORIES,
  type NotificationCategory,
} from '../../domain/notifications/appNotification';
import type { Language } from '../../domain/settings/settings';
import { getI18n } from '../../i18n/getI18n';

const CHANNEL_IDS = ['reminders', 'warranties'] as const;

function buildActions(
  category: NotificationCategory,
  language: Language,
): { id: string; title: string }[] {
  const { t } = getI18n(language);
  return ACTIONS_BY_CATEGORY[category].map(id => ({ id, title: t(`notifications.actions.${id}`) }));
}

export function buildAndroidChannels(language: Language): AndroidChannel[] {
  return CHANNEL_IDS.map(id => ({
    id,
    name: getI18n(language).t(`notifications.${id}`),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  }));
}

export function buildIosCategories(language: Language): IOSNotificationCategory[] {
  return NOTIFICATION_CATEGORIES.map(id => ({ id, actions: buildActions(id, language) }));
}

export function buildNotifeeNotification(notification: AppNotification): Notification {
  const { id, category, language, title, body } = notification;
  const data = { payload: JSON.stringify(notification) };
  if (Platform.OS === 'ios') {
    return { id, data, title, body, ios: { categoryId: category, sound: 'default' } };
  }
  // On Android, Notifee renders each text as HTML.
  return {
    id,
    data,
    title: escapeHtml(title),
    body: escapeHtml(body),
    android: {
      channelId: category === 'warranty' ? 'warranties' : 'reminders',
      smallIcon: 'ic_notification',
      color: lightTheme.colors.primary,
      style: { type: AndroidStyle.BIGTEXT, text: escapeHtml(body) },
      showTimestamp: true,
      onlyAlertOnce: true,
      pressAction: { id: 'default' },
      actions: buildActions(category, language).map(action => ({
        title: action.title,
        pressAction: { id: action.id },
      })),
    },
  };
}
