import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { MAX_RECEIPT_EDGE_PIXELS, RECEIPT_JPEG_QUALITY } from '../../domain/receipts/limits';

/** Names only the long edge; the library derives the other one from the aspect ratio. */
function getTargetSize({ width, height }: ImageRef): { width: number } | { height: number } {
  return width > height
    ? { width: Math.min(width, MAX_RECEIPT_EDGE_PIXELS) }
    : { height: Math.min(height, MAX_RECEIPT_EDGE_PIXELS) };
}

/**
 * Returns the URI of a new JPEG. A small image is encoded again too, because that removes its EXIF
 * data, which can hold a location.
 */
export async function compressImage(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  let uprightImage: ImageRef | undefined;
  let resizedImage: ImageRef | undefined;
  try {
    // Rendering applies the EXIF orientation, which can swap the width and the height.
    uprightImage = await context.renderAsync();
    resizedImage = await context.resize(getTargetSize(uprightImage)).renderAsync();
    const { uri } = await resizedImage.saveAsync({
      format: SaveFormat.JPEG,
      compress: RECEIPT_JPEG_QUALITY,
    });
    return uri;
  } finally {
    [resizedImage, uprightImage, context].forEach(nativeObject => nativeObject?.release());
  }
}
