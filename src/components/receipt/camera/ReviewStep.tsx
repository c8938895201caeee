import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { FiscalPurchase } from '../../../domain/receipts/decodeFiscalQrCode';
import { useServices } from '../../../hooks/useServices';
import { Banner, Button } from '../../common';
import { FiscalPurchaseBanner } from '../FiscalPurchaseBanner';
import { ReceiptImage } from '../ReceiptImage';
import { CameraLayout } from './CameraLayout';

interface ReviewStepProps {
  /** A temporary file, which is removed on unmount unless the user accepted it. */
  uri: string;
  purchase: FiscalPurchase | null;
  onRetake: () => void;
  onUse: () => void;
}

/** The captured photo with Retake and Use. */
export function ReviewStep({ uri, purchase, onRetake, onUse }: ReviewStepProps): ReactNode {
  const { t } = useTranslation();
  const { photos } = useServices();
  const isAccepted = useRef(false);

  useEffect(
    () => () => {
      if (!isAccepted.current) {
        photos.removeTemporaryFile(uri);
      }
    },
    [photos, uri],
  );

  function acceptPhoto(): void {
    isAccepted.current = true;
    onUse();
  }

  return (
    <CameraLayout
      picture={<ReceiptImage uri={uri} contentFit="contain" style={StyleSheet.absoluteFill} />}
      message={
        purchase ? (
          <FiscalPurchaseBanner purchase={purchase} />
        ) : (
          <Banner tone="neutral" icon="eye-outline" message={t('receipt.camera.review')} />
        )
      }
    >
      <Button
        variant="secondary"
        label={t('receipt.camera.retake')}
        onPress={onRetake}
        style={styles.button}
      />
      <Button label={t('receipt.camera.use')} onPress={acceptPhoto} style={styles.button} />
    </CameraLayout>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
