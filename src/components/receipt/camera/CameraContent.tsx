import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FiscalPurchase } from '../../../domain/receipts/decodeFiscalQrCode';
import { useServices } from '../../../hooks/useServices';
import { ScrollableEmptyState } from '../../common';
import { CaptureStep } from './CaptureStep';
import { ReviewStep } from './ReviewStep';
import { useCameraStatus } from './useCameraStatus';
import { useFiscalScanner } from './useFiscalScanner';

export interface CameraContentProps {
  /** The receiver must remove the temporary file `uri`. */
  onUsePhoto: (uri: string, purchase: FiscalPurchase | null) => void;
}

export function CameraContent({ onUsePhoto }: CameraContentProps): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const status = useCameraStatus();
  const { purchase, readQrCode } = useFiscalScanner();
  const [photoUri, setPhotoUri] = useState<string | null>(null);

  if (photoUri) {
    return (
      <ReviewStep
        uri={photoUri}
        purchase={purchase}
        onRetake={() => setPhotoUri(null)}
        onUse={() => onUsePhoto(photoUri, purchase)}
      />
    );
  }
  switch (status?.access) {
    case undefined:
      return null;
    case 'granted':
      return (
        <CaptureStep
          hasTorch={status.hasTorch}
          purchase={purchase}
          onQrCode={readQrCode}
          onCapture={setPhotoUri}
        />
      );
    case 'denied':
      return (
        <ScrollableEmptyState
          icon="camera-lock-outline"
          title={t('receipt.camera.deniedTitle')}
          message={t('receipt.camera.denied')}
          action={{ label: t('common.openSystemSettings'), onPress: device.openSystemSettings }}
        />
      );
    case 'noCamera':
      return (
        <ScrollableEmptyState
          icon="camera-off-outline"
          tone="neutral"
          title={t('receipt.camera.noCameraTitle')}
          message={t('receipt.camera.noCamera')}
        />
      );
  }
}
