import { uploadFiles } from '@dr.pogodin/react-native-fs';
import { MINUTE_MS } from '../../domain/dates/durations';
import { uploadPhoto } from './fileTransfer';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../tests/support/memoryFileSystem').createMemoryFileSystem(),
);

const SIGNED_URL = 'https://s3.example.com/receipts/key';
const PHOTO = { uri: 'file:///app%20data/caches/photo.jpg', byteCount: 2000 };

function startUpload(result: Promise<object>, onProgress?: () => void) {
  jest.mocked(uploadFiles).mockReturnValue({ jobId: 1, promise: result });
  const upload = uploadPhoto(SIGNED_URL, PHOTO, onProgress);
  return { upload, options: jest.mocked(uploadFiles).mock.lastCall[0] };
}

it('sends the file as a raw PUT body with the signed content type', async () => {
  const { upload, options } = startUpload(Promise.resolve({ statusCode: 200 }));
  await upload;

  expect(options).toMatchObject({
    toUrl: SIGNED_URL,
    method: 'PUT',
    binaryStreamOnly: true,
    headers: { 'Content-Type': 'image/jpeg' },
    files: [{ filepath: '/app data/caches/photo.jpg', filetype: 'image/jpeg' }],
  });
});

it('reports the progress of its own job only', () => {
  const onProgress = jest.fn();
  const { options } = startUpload(new Promise(() => {}), onProgress);

  options.progress({ jobId: 1, totalBytesSent: 500 });
  options.progress({ jobId: 2, totalBytesSent: 2000 });

  expect(onProgress.mock.calls).toEqual([[0.25]]);
});

it('rejects the status 0 that iOS returns for a lost connection', async () => {
  const { upload } = startUpload(Promise.resolve({ statusCode: 0 }));

  await expect(upload).rejects.toThrow('received 0');
});

it('rejects an upload that stalls for two minutes', async () => {
  const { upload } = startUpload(new Promise(() => {}));

  jest.advanceTimersByTime(2 * MINUTE_MS);

  await expect(upload).rejects.toThrow('timed out');
});

it('reports no progress after the timeout', async () => {
  const onProgress = jest.fn();
  const { upload, options } = startUpload(new Promise(() => {}), onProgress);
  jest.advanceTimersByTime(2 * MINUTE_MS);
  await expect(upload).rejects.toThrow();

  options.progress({ jobId: 1, totalBytesSent: 500 });

  expect(onProgress).not.toHaveBeenCalled();
});
