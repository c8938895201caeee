import { CachesDirectoryPath, mkdir, moveFile, writeFile } from '@dr.pogodin/react-native-fs';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { FileSharer } from '../../types/fileSharer';
import { getFilePath, getFileUri, removePath } from './fileSystem';

const SHARE_DIRECTORY = `${CachesDirectoryPath}/shared`;
const A4_SIZE_POINTS = { width: 595, height: 842 };

/** Returns a path named `fileName` at which no file exists. */
async function preparePath(fileName: string): Promise<string> {
  const path = `${SHARE_DIRECTORY}/${fileName}`;
  await mkdir(SHARE_DIRECTORY);
  await removePath(path);
  return path;
}

export const fileSharer: FileSharer = {
  async shareText({ fileName, mimeType, text }) {
    const path = await preparePath(fileName);
    await writeFile(path, text, 'utf8');
    await shareAsync(getFileUri(path), { mimeType });
  },
  async sharePdf({ fileName, html }) {
    const path = await preparePath(fileName);
    // Without `textZoom`, Android applies the system font scale to the page.
    const { uri } = await printToFileAsync({ html, ...A4_SIZE_POINTS, textZoom: 100 });
    await moveFile(getFilePath(uri), path);
    await shareAsync(getFileUri(path), { mimeType: 'application/pdf' });
  },
  removeSharedFiles: () => removePath(SHARE_DIRECTORY),
};
