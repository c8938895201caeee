import type { CameraOutput } from 'react-native-vision-camera';
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';
import type { ViewfinderProps } from '../../types/camera';

/** A new array would make the library recreate the scanner on each render. */
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

/** Android's scanner, ML Kit. AndroidManifest.xml removes the backend that uploads its metrics. */
export function useQrCodeOutput({
  onQrCode,
  onError,
}: Pick<ViewfinderProps, 'onQrCode' | 'onError'>): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    // A fiscal QR code holds about 900 characters, which is too dense for preview-sized frames.
    outputResolution: 'full',
    onBarcodeScanned: barcodes => barcodes.forEach(({ rawValue }) => onQrCode(rawValue ?? '')),
    onError,
  });
}
