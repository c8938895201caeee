import { MINUTE_MS } from '../dates/durations';

export const MAX_RECEIPT_MEGABYTES = 5;
export const MAX_RECEIPT_BYTES = MAX_RECEIPT_MEGABYTES * 1024 * 1024;
export const MAX_RECEIPT_EDGE_PIXELS = 2000;
export const RECEIPT_JPEG_QUALITY = 0.8;
export const RECEIPT_CONTENT_TYPE = 'image/jpeg';
export const SIGNED_URL_LIFETIME_MS = 5 * MINUTE_MS;
