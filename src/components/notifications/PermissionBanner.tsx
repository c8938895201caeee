import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import { selectNotificationPermissions } from '../../store/notifications/notificationSlice';
import { Banner } from '../common';

/** Says when the system refuses notifications or exact alarms, and opens that system setting. */
export function PermissionBanner(): ReactNode {
  const { t } = useTranslation();
  const { device, localNotifications } = useServices();
  const { status, canScheduleExactAlarms } = useAppSelector(selectNotificationPermissions);

  if (status === 'denied') {
    return (
      <Banner
        tone="orange"
        icon="bell-off-outline"
        message={t('notifications.notice.denied')}
        action={{
          label: t('common.openSystemSettings'),
          onPress: () => device.openSystemSettings(),
        }}
      />
    );
  }
  if (canScheduleExactAlarms) {
    return null;
  }
  return (
    <Banner
      tone="yellow"
      icon="alarm-off"
      message={t('notifications.notice.inexact')}
      action={{
        label: t('notifications.notice.allowExact'),
        onPress: () => localNotifications.openExactAlarmSettings(),
      }}
    />
  );
}
