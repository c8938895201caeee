import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { DocumentPicker } from '../../types/transfer';

/** Android's file providers label CSV and JSON files with any of these types. */
const MIME_TYPES = [
  'text/*',
  'application/json',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    const { assets } = await getDocumentAsync({ type: MIME_TYPES, copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) {
      return null;
    }
    const copy = new File(asset.uri);
    return {
      name: asset.name,
      // `asset.size` is absent when an Android provider does not report it.
      byteCount: copy.size,
      readBytes: () => copy.bytes(),
      removeCopy: () => copy.delete(),
    };
  },
};
