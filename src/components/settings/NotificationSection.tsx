import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isNotificationEnabled } from '../../domain/notifications/notificationSwitches';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useSaveChange } from '../../hooks/useSaveChange';
import { selectNotificationPermissions } from '../../store/notifications/notificationSlice';
import { selectSettings } from '../../store/settings/settingsSelectors';
import { updateSettings } from '../../store/settings/settingsThunks';
import { RowGroup, Section, SwitchRow } from '../common';
import { MorningHourRow } from '../notifications/MorningHourRow';
import { PermissionBanner } from '../notifications/PermissionBanner';
import { PermissionRequestBanner } from '../notifications/PermissionRequestBanner';

export function NotificationSection(): ReactNode {
  const { t } = useTranslation();
  const saveChange = useSaveChange();
  const settings = useAppSelector(selectSettings);
  const permissions = useAppSelector(selectNotificationPermissions);
  const banner =
    permissions.status === 'undetermined' ? <PermissionRequestBanner /> : <PermissionBanner />;

  return (
    <Section title={t('notifications.title')}>
      {settings.notifyAll && banner}
      <RowGroup>
        <SwitchRow
          icon="bell-outline"
          title={t('notifications.all')}
          isOn={settings.notifyAll}
          onChange={notifyAll => saveChange(updateSettings({ notifyAll }))}
        />
        <SwitchRow
          icon="autorenew"
          title={t('notifications.reminders')}
          isOn={settings.notifyReminders}
          isDisabled={!settings.notifyAll}
          onChange={notifyReminders => saveChange(updateSettings({ notifyReminders }))}
        />
        <SwitchRow
          icon="shield-check-outline"
          title={t('notifications.warranties')}
          isOn={settings.notifyWarranties}
          isDisabled={!settings.notifyAll}
          onChange={notifyWarranties => saveChange(updateSettings({ notifyWarranties }))}
        />
        <MorningHourRow
          hour={settings.notifyHour}
          onChange={notifyHour => saveChange(updateSettings({ notifyHour }))}
        />
        <SwitchRow
          icon="bell-alert-outline"
          title={t('notifications.keepReminding')}
          subtitle={t('notifications.keepRemindingExplanation')}
          isOn={settings.notifyOverdueSummary}
          isDisabled={!isNotificationEnabled('reminder', settings)}
          onChange={notifyOverdueSummary => saveChange(updateSettings({ notifyOverdueSummary }))}
        />
      </RowGroup>
    </Section>
  );
}
