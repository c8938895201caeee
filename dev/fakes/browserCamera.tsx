import { Image } from 'expo-image';
import { type ReactNode, useEffect, useImperativeHandle, useState } from 'react';
import { StyleSheet } from 'react-native';
import { DAY_MS } from '../../src/domain/dates/durations';
import type { Camera, CameraStatus, ViewfinderProps } from '../../src/types/camera';
import { drawSampleReceipt } from './drawSampleReceipt';
import { encodeFiscalQrCode } from './encodeFiscalQrCode';
import { isReceiptScenario } from './receiptScenario';

function Viewfinder({ ref, isTorchOn, onQrCode }: ViewfinderProps): ReactNode {
  const [uri] = useState(drawSampleReceipt);
  useImperativeHandle(ref, () => ({ takePhoto: async () => uri }));
  useEffect(() => {
    if (isReceiptScenario('fiscalQrCode')) {
      onQrCode(encodeFiscalQrCode({ total: 54_990, timestamp: Date.now() - 3 * DAY_MS }));
    }
  }, [onQrCode]);

  return (
    <Image
      accessibilityLabel="Sample receipt"
      source={{ uri }}
      contentFit="contain"
      style={[StyleSheet.absoluteFill, !isTorchOn && styles.unlit]}
    />
  );
}

async function getStatus(): Promise<CameraStatus> {
  if (isReceiptScenario('noCamera')) {
    return { access: 'noCamera' };
  }
  return isReceiptScenario('permissionDenied')
    ? { access: 'denied' }
    : { access: 'granted', hasTorch: true };
}

/** A camera that always sees the sample receipt. */
export const browserCamera: Camera = { getStatus, requestAccess: getStatus, Viewfinder };

const styles = StyleSheet.create({
  unlit: { opacity: 0.85 },
});
