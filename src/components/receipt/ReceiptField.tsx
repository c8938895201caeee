import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Spacing } from '../../constants/theme';
import type { FiscalPurchase } from '../../domain/receipts/decodeFiscalQrCode';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useServices } from '../../hooks/useServices';
import { selectIsOnline } from '../../store/device/networkSlice';
import { Banner, Button, Field } from '../common';
import { AttachedReceipt } from './AttachedReceipt';
import { CameraModal } from './camera/CameraModal';
import { FiscalPurchaseBanner } from './FiscalPurchaseBanner';
import { ReceiptFailureBanner } from './ReceiptFailureBanner';
import type { ReceiptDraft } from './useReceiptDraft';

interface ReceiptFieldProps {
  draft: ReceiptDraft;
  /** Submits the form again after a failed upload. */
  onRetry: () => void;
  /** Offers the values of a fiscal QR code. The form must keep what the user entered. */
  onScan: (purchase: FiscalPurchase) => void;
}

/** The receipt section of the warranty form. */
export function ReceiptField({ draft, onRetry, onScan }: ReceiptFieldProps): ReactNode {
  const { t } = useTranslation();
  const { photos } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const isLargeText = useIsLargeText();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const { activity, photo } = draft;
  const hasReceipt = photo !== null || draft.storedKey !== null;
  const sourceButtonProps = {
    variant: 'outline',
    isDisabled: !isOnline || draft.isBusy,
    style: !isLargeText && styles.halfWidth,
  } as const;

  function openCamera(): void {
    Keyboard.dismiss();
    setIsCameraOpen(true);
  }

  function attachCapture(uri: string, purchase: FiscalPurchase | null): void {
    setIsCameraOpen(false);
    draft.attachPhoto(async () => uri, purchase);
    if (purchase) {
      onScan(purchase);
    }
  }

  const sourceButtons = (
    <View style={[styles.sources, !isLargeText && styles.row]}>
      <Button
        {...sourceButtonProps}
        icon="camera-outline"
        label={t('receipt.fromCamera')}
        onPress={openCamera}
      />
      <Button
        {...sourceButtonProps}
        icon="image-outline"
        label={t('receipt.fromGallery')}
        onPress={() => draft.attachPhoto(photos.pickFromGallery, null)}
      />
    </View>
  );

  return (
    <Field label={t('receipt.title')}>
      <View style={styles.content}>
        <AttachedReceipt draft={draft} />
        {activity.status === 'failed' && (
          <ReceiptFailureBanner failure={activity.failure} onRetry={onRetry} />
        )}
        {photo?.purchase && <FiscalPurchaseBanner purchase={photo.purchase} />}
        {hasReceipt ? <Field label={t('receipt.replace')}>{sourceButtons}</Field> : sourceButtons}
        {!isOnline && !photo && (
          <Banner tone="neutral" icon="cloud-off-outline" message={t('receipt.offline')} />
        )}
      </View>
      <CameraModal
        isVisible={isCameraOpen}
        onUsePhoto={attachCapture}
        onClose={() => setIsCameraOpen(false)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  content: { gap: Spacing.sm },
  sources: { gap: Spacing.md },
  row: { flexDirection: 'row' },
  halfWidth: { flex: 1 },
});
