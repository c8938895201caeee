import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectPendingOpCount } from '../../store/records/recordsSlice';
import { useSignOut } from '../auth/useSignOut';
import { ActionRow, ConfirmSheet, RowGroup, Section } from '../common';

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unsentCount = useAppSelector(selectPendingOpCount);
  const { isSigningOut, startSignOut } = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  const message =
    unsentCount > 0
      ? t('account.signOut.unsentMessage', { count: unsentCount })
      : t('account.signOut.savedMessage');

  return (
    <Section title={t('account.title')}>
      <RowGroup>
        <ActionRow
          icon="logout"
          tone="neutral"
          title={t('account.signOut.action')}
          onPress={() => setIsConfirming(true)}
        />
        <ActionRow
          icon="trash-can-outline"
          tone="red"
          title={t('account.deletion.action')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('account.signOut.title')}
        message={message}
        confirmLabel={t('account.signOut.confirm')}
        cancelLabel={t('account.signOut.cancel')}
        isBusy={isSigningOut}
        onConfirm={startSignOut}
        onCancel={() => setIsConfirming(false)}
      />
    </Section>
  );
}
