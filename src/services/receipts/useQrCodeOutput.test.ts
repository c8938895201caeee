import { renderHook } from '@testing-library/react-native';
// Without the extension, Jest resolves the iOS module, which camera.test.tsx covers.
import { useQrCodeOutput } from './useQrCodeOutput.ts';

jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: (options: object) => options,
}));

it('reports the text of a QR code on Android', () => {
  const onQrCode = jest.fn();
  const { result } = renderHook(() => useQrCodeOutput({ onQrCode, onError: jest.fn() }));

  result.current.onBarcodeScanned([{ rawValue: 'https://example.com' }]);

  expect(onQrCode).toHaveBeenCalledWith('https://example.com');
});
