import { ReceiptError } from '../../src/domain/receipts/ReceiptError';
import { compressImage } from '../../src/services/receipts/compressImage';
import type { Photos } from '../../src/types/receipts';
import { isReceiptScenario } from './receiptScenario';

function chooseImageFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

/** The gallery is the browser's file chooser. Compression is the phone's code, on a canvas. */
export const browserPhotos: Photos = {
  async pickFromGallery() {
    if (isReceiptScenario('permissionDenied')) {
      throw new ReceiptError('galleryDenied', 'receiptScenario is permissionDenied');
    }
    const file = await chooseImageFile();
    return file ? URL.createObjectURL(file) : null;
  },
  async compress(sourceUri) {
    const jpeg = await (await fetch(await compressImage(sourceUri))).blob();
    return new Promise(resolve => {
      const reader = new FileReader();
      reader.onload = () => resolve({ uri: String(reader.result), byteCount: jpeg.size });
      reader.readAsDataURL(jpeg);
    });
  },
  removeTemporaryFile: async uri => URL.revokeObjectURL(uri),
};
