import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectSession } from '../../store/session/sessionSlice';
import { AppText, RowContent, RowGroup } from '../common';

/** Names the account and the data that a deletion removes. */
export function DeletionSummary(): ReactNode {
  const { t } = useTranslation();
  const { user } = useAppSelector(selectSession);
  return (
    <>
      <AppText role="heading" variant="cardTitle">
        {t('account.deletion.warning')}
      </AppText>
      <AppText color="textSecondary">{t('account.deletion.message')}</AppText>
      <RowGroup>
        <RowContent tone="red" icon="account-outline" title={user?.email ?? t('account.unnamed')} />
        <RowContent tone="red" icon="autorenew" title={t('account.deletion.reminders')} />
        <RowContent
          tone="red"
          icon="shield-check-outline"
          title={t('account.deletion.warranties')}
        />
      </RowGroup>
    </>
  );
}
