import { md5 } from '@noble/hashes/legacy.js';

interface FiscalReceipt {
  /** In dinars. */
  total: number;
  timestamp: number;
  byteCount?: number;
}

/** Returns the text of a fiscal QR code with a valid checksum and an empty signature. */
export function encodeFiscalQrCode({ total, timestamp, byteCount = 572 }: FiscalReceipt): string {
  const payload = new Uint8Array(byteCount);
  const view = new DataView(payload.buffer);
  view.setBigUint64(25, BigInt(Math.round(total * 10_000)), true);
  view.setBigUint64(33, BigInt(timestamp));
  payload.set(md5(payload.subarray(0, -16)), byteCount - 16);
  const base64 = btoa(String.fromCharCode(...payload));
  return `https://suf.purs.gov.rs/v/?vl=${encodeURIComponent(base64)}`;
}
