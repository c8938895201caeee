import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Warranty } from '../../domain/items/warranty';
import { matchReceiptError } from '../../domain/receipts/ReceiptError';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { shareProof } from '../../store/receipts/shareProof';
import { Button, showErrorToast, showToast } from '../common';

interface ShareProofButtonProps {
  warranty: Warranty;
}

export function ShareProofButton({ warranty }: ShareProofButtonProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isBusy, setIsBusy] = useState(false);

  async function shareWarranty(sharedWarranty: Warranty): Promise<void> {
    setIsBusy(true);
    try {
      await dispatch(shareProof(sharedWarranty));
    } catch (error) {
      if (matchReceiptError(error, 'offline', 'downloadFailed')) {
        const onPress = (): Promise<void> => shareWarranty({ ...warranty, receiptKey: null });
        showToast(t('proof.photoUnavailable'), [{ label: t('proof.shareWithoutPhoto'), onPress }]);
      } else {
        showErrorToast(t('proof.failed'));
      }
    } finally {
      setIsBusy(false);
    }
  }

  return (
    <Button
      icon="share-variant-outline"
      label={t('proof.share')}
      isBusy={isBusy}
      onPress={() => shareWarranty(warranty)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
