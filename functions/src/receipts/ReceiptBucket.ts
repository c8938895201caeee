import type { SignedUrl } from '../../../src/domain/receipts/signedUrl';

/** The private bucket that holds every user's receipts. It checks no ownership. */
export interface ReceiptBucket {
  /** The URL accepts only a JPEG content type and a body of exactly `byteCount` bytes. */
  signUpload(key: string, byteCount: number, now: number): Promise<SignedUrl>;
  signDownload(key: string, now: number): Promise<SignedUrl>;
  /** Returns the first page, of up to 1,000 keys. */
  listKeys(prefix: string): Promise<string[]>;
  /** Also succeeds when the object does not exist. */
  removeObject(key: string): Promise<void>;
}
