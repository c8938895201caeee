import { type ReactNode, useImperativeHandle, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, useCameraDevice, usePhotoOutput } from 'react-native-vision-camera';
import type { ViewfinderProps } from '../../types/camera';
import { getFileUri } from './fileSystem';
import { useQrCodeOutput } from './useQrCodeOutput';

export function Viewfinder({ ref, isTorchOn, onQrCode, onError }: ViewfinderProps): ReactNode {
  const device = useCameraDevice('back');
  const [isRunning, setIsRunning] = useState(false);
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  const scannerOutput = useQrCodeOutput({ onQrCode, onError });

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
