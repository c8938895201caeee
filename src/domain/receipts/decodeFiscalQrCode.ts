import { md5 } from '@noble/hashes/legacy.js';
import attempt from 'lodash/attempt';
import isEqual from 'lodash/isEqual';
import isError from 'lodash/isError';
import round from 'lodash/round';
import { z } from 'zod';
import { calendarDateSchema } from '../dates/calendarDate';
import type { TimeZone } from '../dates/timeZone';
import { priceSchema } from '../items/warranty';

const VERIFICATION_URL_PATTERN = /^https:\/\/suf\.purs\.gov\.rs(?::443)?\/v\/?\?vl=([^&#]+)/i;
const MIN_PAYLOAD_BYTES = 572;
const MAX_PAYLOAD_BYTES = 848;
const CHECKSUM_BYTES = 16;
/** A little-endian uint64, in units of 1 / `TOTAL_SCALE` dinars. */
const TOTAL_OFFSET = 25;
const TOTAL_SCALE = 10_000;
/** A big-endian uint64, in epoch milliseconds. */
const TIME_OFFSET = 33;

const fiscalPurchaseSchema = z.object({ purchaseDate: calendarDateSchema, price: priceSchema });

export type FiscalPurchase = z.infer<typeof fiscalPurchaseSchema>;

function decodePayload(encodedPayload: string): Uint8Array {
  const binaryText = atob(decodeURIComponent(encodedPayload));
  return Uint8Array.from(binaryText, character => character.charCodeAt(0));
}

function isValidPayload(payload: Uint8Array): boolean {
  return (
    payload.length >= MIN_PAYLOAD_BYTES &&
    payload.length <= MAX_PAYLOAD_BYTES &&
    isEqual(md5(payload.subarray(0, -CHECKSUM_BYTES)), payload.slice(-CHECKSUM_BYTES))
  );
}

/**
 * Returns the date and total in the QR code of a Serbian fiscal receipt. Returns null for any
 * other `text`, and for values that the warranty form would refuse, such as a date after `now`.
 */
export function decodeFiscalQrCode(
  text: string,
  now: number,
  timeZone: TimeZone,
): FiscalPurchase | null {
  const encodedPayload = VERIFICATION_URL_PATTERN.exec(text.trim())?.[1] ?? '';
  const payload = attempt(decodePayload, encodedPayload);
  if (isError(payload) || !isValidPayload(payload)) {
    return null;
  }
  const view = new DataView(payload.buffer);
  const total = Number(view.getBigUint64(TOTAL_OFFSET, true)) / TOTAL_SCALE;
  const { data: purchase } = fiscalPurchaseSchema.safeParse({
    purchaseDate: timeZone.getDate(Number(view.getBigUint64(TIME_OFFSET))),
    price: { amount: round(total, 2), currency: 'RSD' },
  });
  return purchase && purchase.purchaseDate <= timeZone.getDate(now) ? purchase : null;
}
