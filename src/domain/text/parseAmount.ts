/** Plain digits, or groups of three after one kind of separator; then at most two decimals. */
const AMOUNT_PATTERN = /^(\d+|[1-9]\d{0,2}([.,'\s])\d{3}(?:\2\d{3})*)(?:([.,])(\d{1,2}))?$/;

/**
 * Returns the amount of money in `text`, or null when `text` is not one. The decimal separator may
 * be a comma or a point. A separator before exactly three digits groups thousands.
 */
export function parseAmount(text: string): number | null {
  const match = AMOUNT_PATTERN.exec(text.trim());
  if (!match) {
    return null;
  }
  const [, integerPart = '', groupSeparator, decimalSeparator, fractionPart = '0'] = match;
  if (groupSeparator && groupSeparator === decimalSeparator) {
    return null;
  }
  return Number(`${integerPart.replace(/\D/g, '')}.${fractionPart}`);
}
