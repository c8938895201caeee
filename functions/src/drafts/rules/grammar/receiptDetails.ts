import type { TokenCursor } from '../tokens/TokenCursor';

const AMOUNT_PATTERN = /^\d+([.,]\d{3})*([.,]\d{1,2})?$/;
/** "27.990", "1,899.00", "499.99" and "45000" are prices even without a currency. */
const EVIDENT_PRICE_PATTERN = /[.,]\d{3}|\d\d[.,]\d\d$|^\d{3,}[09]0$/;

/** "for $499", "7.499 dinara", "total 89", "za 45000". */
export function parsePrice(cursor: TokenCursor): true | undefined {
  const hasLabel = cursor.accept('priceLabel');
  const hasPreposition = cursor.accept('for', 'from');
  cursor.accept('approximate');
  const hasLeadingCurrency = cursor.accept('currency');
  const [amount] = cursor.match(AMOUNT_PATTERN) ?? [];
  if (!amount) {
    return undefined;
  }
  const hasThousands = (hasLabel || hasPreposition) && cursor.match(/^(k|hiljad[ae])$/);
  // In "Switch 2 $449", the sign belongs to the next number.
  const isNextPrice = cursor.current?.separator === '' && cursor.peek(1) !== undefined;
  if (hasLeadingCurrency || (!isNextPrice && cursor.accept('currency')) || hasThousands) {
    return true;
  }
  const isEvident =
    EVIDENT_PRICE_PATTERN.test(amount) || hasLabel || (hasPreposition && amount.length > 2);
  return isEvident && !cursor.isBeforeUnit ? true : undefined;
}

/** "1 kom", "2x", "na 12 rata". */
export function parseQuantity(cursor: TokenCursor): true | undefined {
  const isQuantity = cursor.read('number') && cursor.accept('quantityUnit');
  const isDimension = cursor.previous?.separator === '' && cursor.current !== undefined;
  return isQuantity && !isDimension ? true : undefined;
}

/** "order #77410", "porudžbina br. 483920", "serial X12-99". */
export function parseReference(cursor: TokenCursor): true | undefined {
  const hasDocument = cursor.accept('receipt');
  const hasLabel = cursor.accept('referenceLabel');
  cursor.accept('referenceLabel');
  return (hasDocument || hasLabel) && cursor.match(/\d{3}/) ? true : undefined;
}
