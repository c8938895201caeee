import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readFile,
} from '@dr.pogodin/react-native-fs';
import { randomUUID } from 'expo-crypto';
import { RECEIPT_CONTENT_TYPE } from '../../domain/receipts/limits';
import { parseReceiptKey } from '../../domain/receipts/receiptKey';
import type { ReceiptFiles } from '../../types/receipts';
import { getFilePath, getFileUri, removePath } from './fileSystem';
import { downloadToPath } from './fileTransfer';

/** Not in the caches directory, which the system empties when storage runs low. */
function getUserDirectory(userId: string): string {
  return `${DocumentDirectoryPath}/receipts/${userId}`;
}

function getReceiptPath(key: string): string {
  const { userId, fileName } = parseReceiptKey(key);
  return `${getUserDirectory(userId)}/${fileName}`;
}

/** Writes to a temporary path and then renames it, so that a receipt's file is never partial. */
async function saveReceiptFile(
  key: string,
  writeToPath: (path: string) => Promise<void>,
): Promise<string> {
  const path = getReceiptPath(key);
  const temporaryPath = `${CachesDirectoryPath}/${randomUUID()}.partial`;
  await mkdir(getUserDirectory(parseReceiptKey(key).userId), {
    NSURLIsExcludedFromBackupKey: true,
  });
  try {
    await writeToPath(temporaryPath);
    // A concurrent download may have finished first, and iOS refuses to move onto a file.
    if (!(await exists(path))) {
      await moveFile(temporaryPath, path);
    }
    return getFileUri(path);
  } finally {
    await removePath(temporaryPath);
  }
}

export const receiptFiles: ReceiptFiles = {
  async findUri(key) {
    const path = getReceiptPath(key);
    return (await exists(path)) ? getFileUri(path) : null;
  },
  saveCopy: (key, sourceUri) =>
    saveReceiptFile(key, path => copyFile(getFilePath(sourceUri), path)),
  download: (key, url) => saveReceiptFile(key, path => downloadToPath(url, path)),
  async readDataUri(uri) {
    return `data:${RECEIPT_CONTENT_TYPE};base64,${await readFile(getFilePath(uri), 'base64')}`;
  },
  remove: key => removePath(getReceiptPath(key)),
  removeAll: userId => removePath(getUserDirectory(userId)),
};
