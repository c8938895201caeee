import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectIsOnline } from '../../store/device/networkSlice';
import { selectPendingOpCount } from '../../store/records/recordsSlice';
import { Banner } from '../common';

/** Renders nothing while online. */
export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const count = useAppSelector(selectPendingOpCount);

  if (isOnline) {
    return null;
  }
  return (
    <Banner
      tone="neutral"
      icon="cloud-off-outline"
      title={t('home.offline.title')}
      message={count > 0 ? t('home.offline.changes', { count }) : t('home.offline.noChanges')}
    />
  );
}
