import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeletionBanner } from '../components/auth/DeletionBanner';
import { useSignOut } from '../components/auth/useSignOut';
import { Button, EmptyState, ProgressState, Screen, ScrollScreen } from '../components/common';
import { useAppDispatch } from '../hooks/useAppDispatch';
import { useAppSelector } from '../hooks/useAppSelector';
import { selectAccountState } from '../store/account/accountSlice';
import { deleteAccount } from '../store/account/deletionThunks';
import { selectIsOnline } from '../store/device/networkSlice';

/** The only screen of an account whose deletion has started and is not complete. */
export function PendingDeletionScreen(): ReactNode {
  const { t } = useTranslation();
  const { isSigningOut, startSignOut } = useSignOut();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const { isDeleting } = useAppSelector(selectAccountState);

  if (isDeleting) {
    return (
      <Screen>
        <ProgressState title={t('account.deletion.progress')} />
      </Screen>
    );
  }
  return (
    <ScrollScreen>
      <EmptyState
        icon="delete-clock-outline"
        tone="red"
        title={t('account.deletion.pendingTitle')}
        message={t('account.deletion.pendingMessage')}
      />
      <DeletionBanner />
      <Button
        variant="danger"
        label={t('account.deletion.finish')}
        isDisabled={!isOnline}
        onPress={() => dispatch(deleteAccount())}
      />
      <Button
        variant="secondary"
        label={t('account.signOut.action')}
        isBusy={isSigningOut}
        onPress={startSignOut}
      />
    </ScrollScreen>
  );
}
