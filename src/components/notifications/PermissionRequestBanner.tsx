import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { requestNotificationPermission } from '../../store/notifications/permissionThunks';
import { Banner } from '../common';

/** Offers the system's prompt on a phone where no item has been saved yet. */
export function PermissionRequestBanner(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Banner
      tone="primary"
      icon="bell-ring-outline"
      message={t('notifications.notice.undetermined')}
      action={{
        label: t('notifications.notice.allow'),
        onPress: () => dispatch(requestNotificationPermission()),
      }}
    />
  );
}
