import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import {
  Camera,
  getDefaultCameraDevice,
  useCameraDevice,
  VisionCamera,
} from 'react-native-vision-camera';
import type { ViewfinderHandle } from '../../types/camera';
import { camera } from './camera';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  VisionCamera: {},
  getDefaultCameraDevice: jest.fn(),
  isScannedCode: (object: object) => 'value' in object,
  useCameraDevice: jest.fn(),
  useObjectOutput: (options: object) => options,
  usePhotoOutput: () => ({ capturePhotoToFile: async () => ({ filePath: '/tmp/photo.jpg' }) }),
}));

function mockDevice(device: { hasTorch: boolean } | undefined) {
  jest.mocked(getDefaultCameraDevice).mockResolvedValue(device);
  jest.mocked(useCameraDevice).mockReturnValue(device);
}

function mockPermission(status: string, statusAfterRequest = status) {
  Object.assign(VisionCamera, {
    cameraPermissionStatus: status,
    requestCameraPermission: jest.fn(async () =>
      Object.assign(VisionCamera, { cameraPermissionStatus: statusAfterRequest }),
    ),
  });
}

function renderViewfinder() {
  const props = { ref: createRef<ViewfinderHandle>(), onQrCode: jest.fn(), onError: jest.fn() };
  render(<camera.Viewfinder {...props} isTorchOn />);
  return props;
}

function getCameraProps() {
  return jest.mocked(Camera).mock.lastCall[0];
}

beforeEach(() => mockDevice({ hasTorch: true }));

describe('access', () => {
  it.each([
    ['authorized', { access: 'granted', hasTorch: true }],
    ['denied', { access: 'denied' }],
    ['restricted', { access: 'denied' }],
  ])('maps the answer %s to %j', async (answer, expectedStatus) => {
    mockPermission('not-determined', answer);

    expect(await camera.requestAccess()).toEqual(expectedStatus);
  });

  it('asks for no permission on a phone with no camera', async () => {
    mockDevice(undefined);
    mockPermission('not-determined');

    expect(await camera.requestAccess()).toEqual({ access: 'noCamera' });
    expect(VisionCamera.requestCameraPermission).not.toHaveBeenCalled();
  });

  it('reads the status without asking', async () => {
    mockPermission('not-determined', 'authorized');

    expect(await camera.getStatus()).toEqual({ access: 'denied' });
  });
});

describe('Viewfinder', () => {
  it('returns a photo as a file URI', async () => {
    const { ref } = renderViewfinder();

    expect(await ref.current?.takePhoto()).toBe('file:///tmp/photo.jpg');
  });

  it('reports the text of a QR code on iOS', () => {
    const { onQrCode } = renderViewfinder();
    const [, scannerOutput] = getCameraProps().outputs;

    scannerOutput.onObjectsScanned([{ value: 'https://example.com' }]);

    expect(onQrCode).toHaveBeenCalledWith('https://example.com');
  });

  it('sets no torch mode before the session runs', () => {
    renderViewfinder();

    expect(getCameraProps().torchMode).toBeUndefined();
  });

  it.each([
    [true, 'on'],
    [false, undefined],
  ])(
    'with hasTorch %s, sets the torch mode of a running session to %s',
    (hasTorch, expectedMode) => {
      mockDevice({ hasTorch });
      renderViewfinder();

      act(() => getCameraProps().onStarted());

      expect(getCameraProps().torchMode).toBe(expectedMode);
    },
  );
});
