import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibrary } from 'react-native-image-picker';
import { photos } from './photos';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../tests/support/memoryFileSystem').createMemoryFileSystem(),
);
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const { files } = jest.requireMock('@dr.pogodin/react-native-fs');

const SOURCE_URI = 'file:///tmp/source.heic';

/** `uprightSize` is the size after the library has applied the EXIF orientation. */
function mockImage(uprightSize = { width: 800, height: 600 }) {
  const saveAsync = jest.fn(async () => {
    files.set('/tmp/compressed.jpg', 'JPEG');
    return { uri: 'file:///tmp/compressed.jpg' };
  });
  const image = { ...uprightSize, saveAsync, release: jest.fn() };
  const context = {
    renderAsync: jest.fn(async () => image),
    resize: jest.fn().mockReturnThis(),
    release: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return { context, image };
}

describe('compress', () => {
  it.each([
    [3000, 4000, { height: 2000 }],
    [4000, 3000, { width: 2000 }],
    [2500, 2500, { height: 2000 }],
    [800, 600, { width: 800 }],
  ])('resizes %i×%i to %j', async (width, height, expectedSize) => {
    const { context } = mockImage({ width, height });

    await photos.compress(SOURCE_URI);

    expect(context.resize).toHaveBeenCalledWith(expectedSize);
  });

  it('encodes even a small image again, as JPEG 0.8', async () => {
    const { image } = mockImage();

    await photos.compress(SOURCE_URI);

    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  });

  it('returns the new file with its size', async () => {
    mockImage();

    expect(await photos.compress(SOURCE_URI)).toEqual({
      uri: 'file:///tmp/compressed.jpg',
      byteCount: 4,
    });
  });

  it('releases the native objects when saving fails', async () => {
    const { context, image } = mockImage();
    image.saveAsync.mockRejectedValue(new Error('ENOSPC'));

    await expect(photos.compress(SOURCE_URI)).rejects.toThrow('ENOSPC');

    expect(image.release).toHaveBeenCalledTimes(2);
    expect(context.release).toHaveBeenCalled();
  });
});

describe('pickFromGallery', () => {
  it.each([
    [{ assets: [{ uri: SOURCE_URI }] }, SOURCE_URI],
    [{ didCancel: true }, null],
  ])('reads the response %j as %s', async (response, expectedUri) => {
    jest.mocked(launchImageLibrary).mockResolvedValue(response);

    expect(await photos.pickFromGallery()).toBe(expectedUri);
  });

  it.each([
    ['permission', { code: 'galleryDenied' }],
    ['others', { name: 'Error' }],
  ])('rejects the errorCode %s with %j', async (errorCode, expectedError) => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ errorCode });

    await expect(photos.pickFromGallery()).rejects.toMatchObject(expectedError);
  });
});
