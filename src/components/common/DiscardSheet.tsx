import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DiscardGuard } from '../../hooks/useDiscardGuard';
import { ConfirmSheet } from './ConfirmSheet';

interface DiscardSheetProps {
  guard: DiscardGuard;
}

export function DiscardSheet({ guard }: DiscardSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      isVisible={guard.isConfirming}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={guard.confirmDiscard}
      onCancel={guard.cancelDiscard}
    />
  );
}
