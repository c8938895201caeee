import { exists, unlink } from '@dr.pogodin/react-native-fs';

const FILE_SCHEME = 'file://';

export function getFileUri(path: string): string {
  return FILE_SCHEME + encodeURI(path);
}

export function getFilePath(uri: string): string {
  return decodeURI(uri.replace(FILE_SCHEME, ''));
}

/** Removes a file, or a directory with its contents. `unlink` alone rejects a missing path. */
export async function removePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}
