import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectPendingOpCount } from '../../store/records/recordsSlice';
import { selectSession } from '../../store/session/sessionSlice';
import { RowContent, RowGroup } from '../common';

export function AccountCard(): ReactNode {
  const { t } = useTranslation();
  const { user } = useAppSelector(selectSession);
  const unsentCount = useAppSelector(selectPendingOpCount);
  const syncStatus =
    unsentCount > 0 ? t('account.unsentChanges', { count: unsentCount }) : t('account.allSaved');

  return (
    <RowGroup>
      <RowContent
        icon="account"
        title={user?.email ?? t('account.unnamed')}
        subtitle={syncStatus}
      />
    </RowGroup>
  );
}
