import { type ReactNode, useImperativeHandle, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, useCameraDevice, usePhotoOutput } from 'react-native-vision-camera';
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';
import type { ViewfinderProps } from '../../types/camera';
import { getFileUri } from './fileSystem';

/** A new array would make the library recreate the scanner on each render. */
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

export function Viewfinder({ ref, isTorchOn, onQrCode, onError }: ViewfinderProps): ReactNode {
  const device = useCameraDevice('back');
  const [isRunning, setIsRunning] = useState(false);
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  const scannerOutput = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    // A fiscal QR code holds about 900 characters, which is too dense for preview-sized frames.
    outputResolution: 'full',
    onBarcodeScanned: barcodes => barcodes.forEach(({ rawValue }) => onQrCode(rawValue ?? '')),
    onError,
  });

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const { filePath } = await photoOutput.capturePhotoToFile({}, {});
      return getFileUri(filePath);
    },
  }));

  if (!device) {
    return null;
  }
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      isActive
      device={device}
      outputs={[photoOutput, scannerOutput]}
      // Setting any mode fails on a device with no torch, and in a session that is not running.
      torchMode={device.hasTorch && isRunning ? torchMode : undefined}
      // The motion sensor gives no reliable orientation while the phone is flat above a receipt.
      orientationSource="interface"
      resizeMode="contain"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
