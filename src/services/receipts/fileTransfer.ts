import { downloadFile, type DownloadResultT, uploadFiles } from '@dr.pogodin/react-native-fs';
import pTimeout from 'p-timeout';
import type { UploadPhoto } from '../../api/createReceiptStore';
import { MINUTE_MS } from '../../domain/dates/durations';
import { RECEIPT_CONTENT_TYPE } from '../../domain/receipts/limits';
import { ReceiptError } from '../../domain/receipts/ReceiptError';
import { getFilePath } from './fileSystem';

/** The Android uploader has no timeout of its own. */
const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;
const STATUS_OK = 200;
const STATUS_FORBIDDEN = 403;

function assertStatusOk(statusCode: number): void {
  if (statusCode !== STATUS_OK) {
    throw new Error(`statusCode must be ${STATUS_OK}, received ${statusCode}`);
  }
}

export const uploadPhoto: UploadPhoto = async (url, photo, onProgress) => {
  const filepath = getFilePath(photo.uri);
  let isSettled = false;
  const { jobId, promise } = uploadFiles({
    toUrl: url,
    method: 'PUT',
    binaryStreamOnly: true,
    // Android sends the signed content type from `headers`, and iOS from `filetype`.
    headers: { 'Content-Type': RECEIPT_CONTENT_TYPE },
    files: [{ name: 'receipt', filename: 'receipt.jpg', filepath, filetype: RECEIPT_CONTENT_TYPE }],
    progress(event) {
      // The library delivers the events of every upload, also after the timeout.
      if (event.jobId === jobId && !isSettled) {
        onProgress?.(event.totalBytesSent / photo.byteCount);
      }
    },
  });
  // On iOS, a lost connection resolves with status 0.
  const { statusCode } = await pTimeout(promise, { milliseconds: UPLOAD_TIMEOUT_MS }).finally(
    () => {
      isSettled = true;
    },
  );
  assertStatusOk(statusCode);
};

/** Rejects with the code `linkRefused` on status 403. A failure can leave a partial file. */
export async function downloadToPath(url: string, path: string): Promise<void> {
  const { statusCode } = await new Promise<DownloadResultT>((resolve, reject) => {
    downloadFile({
      fromUrl: url,
      toFile: path,
      cacheable: false,
      // On iOS, the promise of an interrupted download never settles when it could be resumed.
      resumable: () => reject(new Error(`the download to ${path} was interrupted`)),
    }).promise.then(resolve, reject);
  });
  if (statusCode === STATUS_FORBIDDEN) {
    throw new ReceiptError('linkRefused', `the download returned status ${statusCode}`);
  }
  assertStatusOk(statusCode);
}
