import { stat } from '@dr.pogodin/react-native-fs';
import { launchImageLibrary } from 'react-native-image-picker';
import { ReceiptError } from '../../domain/receipts/ReceiptError';
import type { Photos } from '../../types/receipts';
import { compressImage } from './compressImage';
import { getFilePath, removePath } from './fileSystem';

export const photos: Photos = {
  async pickFromGallery() {
    const { assets, errorCode, errorMessage } = await launchImageLibrary({ mediaType: 'photo' });
    if (errorCode) {
      const message = `launchImageLibrary returned ${errorCode}: ${errorMessage}`;
      throw errorCode === 'permission'
        ? new ReceiptError('galleryDenied', message)
        : new Error(message);
    }
    return assets?.[0]?.uri ?? null;
  },
  async compress(sourceUri) {
    const uri = await compressImage(sourceUri);
    const { size } = await stat(getFilePath(uri));
    return { uri, byteCount: size };
  },
  removeTemporaryFile: uri => removePath(getFilePath(uri)),
};
