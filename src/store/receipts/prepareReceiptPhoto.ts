import { MAX_RECEIPT_BYTES } from '../../domain/receipts/limits';
import { ReceiptError } from '../../domain/receipts/ReceiptError';
import type { Photo } from '../../types/receipts';
import type { AppThunk } from '../types';

/**
 * Replaces the temporary file `sourceUri` with a compressed one. Rejects with the `ReceiptError`
 * code `tooLarge` when the result exceeds `MAX_RECEIPT_BYTES`.
 */
export function prepareReceiptPhoto(sourceUri: string): AppThunk<Promise<Photo>> {
  return async (_dispatch, _getState, { photos }) => {
    const photo = await photos
      .compress(sourceUri)
      .finally(() => photos.removeTemporaryFile(sourceUri));
    if (photo.byteCount > MAX_RECEIPT_BYTES) {
      await photos.removeTemporaryFile(photo.uri);
      throw new ReceiptError(
        'tooLarge',
        `byteCount must be at most ${MAX_RECEIPT_BYTES}, received ${photo.byteCount}`,
      );
    }
    return photo;
  };
}
