import type { SignedUrl } from '../domain/receipts/signedUrl';
import type { Camera } from './camera';
import type { FileSharer } from './fileSharer';

/** A compressed JPEG in a temporary file. */
export interface Photo {
  uri: string;
  byteCount: number;
}

export interface Photos {
  /**
   * Returns the URI of a temporary copy, or null when the user cancels. Rejects with the
   * `ReceiptError` code `galleryDenied` when the permission is missing.
   */
  pickFromGallery(): Promise<string | null>;
  /** Writes a new upright JPEG with no metadata, within `MAX_RECEIPT_EDGE_PIXELS`. */
  compress(uri: string): Promise<Photo>;
  removeTemporaryFile(uri: string): Promise<void>;
}

export interface UploadListeners {
  /** Awaited before the first byte is sent, so that an interrupted upload can be removed later. */
  onKeyIssued?: (key: string) => Promise<void>;
  /** `progress` is from 0 to 1. */
  onProgress?: (progress: number) => void;
}

/** The signed-in user's private receipt objects. Every method rejects any other caller. */
export interface ReceiptStore {
  /** Returns a new key. Rejects with the code `notConfigured` when the server has no bucket. */
  put(itemId: string, photo: Photo, listeners?: UploadListeners): Promise<string>;
  getSignedUrl(key: string): Promise<SignedUrl>;
  /** Also succeeds when the object does not exist. */
  remove(key: string): Promise<void>;
}

/** The phone's own copies of receipts, which open offline. A URI names a local file. */
export interface ReceiptFiles {
  findUri(key: string): Promise<string | null>;
  /** Returns the URI of the copy. */
  saveCopy(key: string, sourceUri: string): Promise<string>;
  /** Returns the URI. Rejects with the code `linkRefused` when `url` has expired. */
  download(key: string, url: string): Promise<string>;
  readDataUri(uri: string): Promise<string>;
  remove(key: string): Promise<void>;
  removeAll(userId: string): Promise<void>;
}

export interface ReceiptServices {
  camera: Camera;
  fileSharer: FileSharer;
  photos: Photos;
  receiptFiles: ReceiptFiles;
  receiptStore: ReceiptStore;
}
