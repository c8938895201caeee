import { downloadFile, mkdir } from '@dr.pogodin/react-native-fs';
import { receiptFiles } from './receiptFiles';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../tests/support/memoryFileSystem').createMemoryFileSystem(),
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

const { files } = jest.requireMock('@dr.pogodin/react-native-fs');

const KEY = 'user/kettle/photo.jpg';
const SIGNED_URL = `https://s3.example.com/receipts/${KEY}`;
const RECEIPT_PATH = '/app data/documents/receipts/user/photo.jpg';
const RECEIPT_URI = 'file:///app%20data/documents/receipts/user/photo.jpg';

/** Makes the next downloads write a file and then end with the result of `getResult`. */
function mockDownload(getResult: (options: { resumable(): void }) => Promise<object>) {
  jest.mocked(downloadFile).mockImplementation(options => {
    files.set(options.toFile, 'SlBFRw==');
    return { jobId: 1, promise: getResult(options) };
  });
}

beforeEach(() => {
  files.clear();
  mockDownload(async () => ({ statusCode: 200 }));
});

it('finds no file before a download', async () => {
  expect(await receiptFiles.findUri(KEY)).toBeNull();
});

it('finds a downloaded receipt in the documents directory', async () => {
  await receiptFiles.download(KEY, SIGNED_URL);

  expect(await receiptFiles.findUri(KEY)).toBe(RECEIPT_URI);
});

it('excludes the receipts from backups', async () => {
  await receiptFiles.download(KEY, SIGNED_URL);

  expect(mkdir).toHaveBeenLastCalledWith('/app data/documents/receipts/user', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

it('keeps one file when a receipt is downloaded twice', async () => {
  await receiptFiles.download(KEY, SIGNED_URL);
  await receiptFiles.download(KEY, SIGNED_URL);

  expect([...files.keys()]).toEqual([RECEIPT_PATH]);
});

it('rejects with the code linkRefused on status 403', async () => {
  mockDownload(async () => ({ statusCode: 403 }));

  await expect(receiptFiles.download(KEY, SIGNED_URL)).rejects.toMatchObject({
    code: 'linkRefused',
  });
});

it.each([
  ['received 404', async () => ({ statusCode: 404 })],
  ['connection reset', () => Promise.reject(new Error('connection reset'))],
  ['interrupted', ({ resumable }) => new Promise(() => resumable())],
])('leaves no file after a download that fails with "%s"', async (message, getResult) => {
  mockDownload(getResult);

  await expect(receiptFiles.download(KEY, SIGNED_URL)).rejects.toThrow(message);

  expect(files.size).toBe(0);
});

it('reads the copy of an uploaded photo as a data URI', async () => {
  files.set('/tmp/new.jpg', 'TkVX');

  const uri = await receiptFiles.saveCopy(KEY, 'file:///tmp/new.jpg');

  expect(await receiptFiles.readDataUri(uri)).toBe('data:image/jpeg;base64,TkVX');
});

it('removes a receipt', async () => {
  await receiptFiles.download(KEY, SIGNED_URL);

  await receiptFiles.remove(KEY);

  expect(files.size).toBe(0);
});

it('accepts the removal of a receipt that has no file', async () => {
  await expect(receiptFiles.remove(KEY)).resolves.toBeUndefined();
});

it("removes one user's receipts and keeps another's", async () => {
  await receiptFiles.download(KEY, SIGNED_URL);
  await receiptFiles.download('other-user/laptop/photo.jpg', SIGNED_URL);

  await receiptFiles.removeAll('other-user');

  expect([...files.keys()]).toEqual([RECEIPT_PATH]);
});
