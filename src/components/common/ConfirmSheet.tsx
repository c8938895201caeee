import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. */
export function ConfirmSheet(props: ConfirmSheetProps): ReactNode {
  const { isVisible, title, message, confirmLabel, cancelLabel, isBusy, onConfirm, onCancel } =
    props;
  const { t } = useTranslation();
  return (
    <Sheet isVisible={isVisible} title={title} onClose={onCancel}>
      <AppText color="textSecondary">{message}</AppText>
      <Button variant="danger" label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
      <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
    </Sheet>
  );
}
