import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { darkTheme, Radius, Sizes, Spacing } from '../../../constants/theme';
import type { FiscalPurchase } from '../../../domain/receipts/decodeFiscalQrCode';
import { useServices } from '../../../hooks/useServices';
import type { ViewfinderHandle } from '../../../types/camera';
import { Banner, Icon, Touchable } from '../../common';
import { FiscalPurchaseBanner } from '../FiscalPurchaseBanner';
import { CameraLayout } from './CameraLayout';

const { colors } = darkTheme;

interface CaptureStepProps {
  hasTorch: boolean;
  purchase: FiscalPurchase | null;
  onQrCode: (text: string) => void;
  onCapture: (uri: string) => void;
}

/** The viewfinder with its shutter and torch. */
export function CaptureStep({
  hasTorch,
  purchase,
  onQrCode,
  onCapture,
}: CaptureStepProps): ReactNode {
  const { t } = useTranslation();
  const { camera, photos } = useServices();
  const viewfinder = useRef<ViewfinderHandle>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [status, setStatus] = useState<'ready' | 'capturing' | 'failed'>('ready');
  const isCapturing = status === 'capturing';

  async function deliverPhoto(uri: string): Promise<void> {
    const isCameraOpen = viewfinder.current !== null;
    return isCameraOpen ? onCapture(uri) : photos.removeTemporaryFile(uri);
  }

  function capturePhoto(): void {
    setStatus('capturing');
    viewfinder.current
      ?.takePhoto()
      .then(deliverPhoto)
      .catch(() => setStatus('failed'));
  }

  function renderMessage(): ReactNode {
    if (status === 'failed') {
      return <Banner tone="red" message={t('receipt.camera.failed')} />;
    }
    if (purchase) {
      return <FiscalPurchaseBanner purchase={purchase} />;
    }
    return <Banner tone="neutral" icon="qrcode-scan" message={t('receipt.scan.hint')} />;
  }

  return (
    <CameraLayout
      picture={
        <camera.Viewfinder
          ref={viewfinder}
          isTorchOn={isTorchOn}
          onQrCode={onQrCode}
          onError={() => setStatus('failed')}
        />
      }
      message={renderMessage()}
    >
      <View style={styles.side} />
      <Touchable
        aria-label={t('receipt.camera.takePhoto')}
        aria-busy={isCapturing}
        disabled={isCapturing}
        onPress={capturePhoto}
        style={styles.shutterRing}
      >
        <View style={[styles.circle, styles.shutter]}>
          {isCapturing && <ActivityIndicator aria-hidden color={colors.background} />}
        </View>
      </Touchable>
      <View style={styles.side}>
        {hasTorch && (
          <Touchable
            role="switch"
            aria-label={t('receipt.camera.torch')}
            aria-checked={isTorchOn}
            onPress={() => setIsTorchOn(!isTorchOn)}
            style={[styles.circle, styles.torch, isTorchOn && styles.torchOn]}
          >
            <Icon
              name={isTorchOn ? 'flashlight' : 'flashlight-off'}
              color={isTorchOn ? 'background' : 'text'}
            />
          </Touchable>
        )}
      </View>
    </CameraLayout>
  );
}

const styles = StyleSheet.create({
  side: { flex: 1, alignItems: 'center' },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: Radius.round },
  shutterRing: {
    padding: Spacing.xs,
    borderWidth: 4,
    borderColor: colors.text,
    borderRadius: Radius.round,
  },
  shutter: { width: 60, height: 60, backgroundColor: colors.text },
  torch: { width: Sizes.control, height: Sizes.control, backgroundColor: colors.muted },
  torchOn: { backgroundColor: colors.yellow },
});
