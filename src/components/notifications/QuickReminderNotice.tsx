import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isNotificationEnabled } from '../../domain/notifications/notificationSwitches';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useSaveChange } from '../../hooks/useSaveChange';
import { selectSettings } from '../../store/settings/settingsSelectors';
import { updateSettings } from '../../store/settings/settingsThunks';
import { Banner } from '../common';
import { PermissionBanner } from './PermissionBanner';

/** Says why a quick reminder would not fire on time, with the fix. Renders nothing otherwise. */
export function QuickReminderNotice(): ReactNode {
  const { t } = useTranslation();
  const saveChange = useSaveChange();
  const settings = useAppSelector(selectSettings);

  if (isNotificationEnabled('reminder', settings)) {
    return <PermissionBanner />;
  }
  return (
    <Banner
      tone="orange"
      icon="bell-off-outline"
      message={t('notifications.notice.switchedOff')}
      action={{
        label: t('notifications.notice.switchOn'),
        onPress: () => saveChange(updateSettings({ notifyAll: true, notifyReminders: true })),
      }}
    />
  );
}
