import {
  type CameraOutput,
  isScannedCode,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';
import type { ViewfinderProps } from '../../types/camera';

/** A new array would make the library recreate the output on each render. */
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

/** AVFoundation's scanner. react-native.config.js keeps ML Kit out of the iOS app. */
export function useQrCodeOutput({ onQrCode }: Pick<ViewfinderProps, 'onQrCode'>): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned: objects =>
      objects.filter(isScannedCode).forEach(({ value }) => onQrCode(value ?? '')),
  });
}
