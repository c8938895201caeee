import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectAccountState } from '../../store/account/accountSlice';
import { selectIsOnline } from '../../store/device/networkSlice';
import { Banner } from '../common';
import { FailureBanner } from './FailureBanner';

/** The offline and failure states of an account deletion. */
export function DeletionBanner(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const { deletionFailure } = useAppSelector(selectAccountState);

  if (!isOnline) {
    return (
      <Banner tone="neutral" icon="cloud-off-outline" message={t('account.deletion.offline')} />
    );
  }
  if (deletionFailure === 'unknown') {
    return <Banner tone="red" message={t('account.deletion.failed')} />;
  }
  return <FailureBanner failure={deletionFailure} />;
}
