import type { CalendarDate } from '../../../../../src/domain/dates/calendarDate';
import { getLengthBetween, type WarrantyLength } from '../../../../../src/domain/items/warranty';
import type { ExtractedWarranty } from '../../DraftExtractor';
import { convertToDays, type Duration } from '../duration';
import { formatName } from '../tokens/formatName';
import { consumePhrase } from '../tokens/phrases';
import type { TokenizedText } from '../tokens/token';
import { consumePurchaseDetails } from './consumePurchaseDetails';
import { extractProductAndStore } from './extractProductAndStore';
import { extractPurchaseDates } from './extractPurchaseDates';
import { findLength } from './findLength';
import { getNominativeProduct, getNominativeStore } from './nominative';

function convertToLength(duration: Duration): WarrantyLength {
  return duration.unit === 'months' || duration.unit === 'years'
    ? { lengthValue: duration.amount, lengthUnit: duration.unit }
    : { lengthValue: convertToDays(duration), lengthUnit: 'days' };
}

/** The length is consumed first, so that its number is never read as a day or a year. */
export function extractWarranty(text: TokenizedText, today: CalendarDate): ExtractedWarranty {
  const length = findLength(text);
  consumePhrase(length);
  const { purchaseDate, expiryDate } = extractPurchaseDates(text, today);
  consumePurchaseDetails(text, length?.tokens ?? []);
  const { product = [], store = [] } = extractProductAndStore(text);
  const lengthToExpiry =
    purchaseDate && expiryDate ? getLengthBetween(purchaseDate, expiryDate) : undefined;
  return {
    type: 'warranty',
    product: formatName(getNominativeProduct(text, product)),
    store: formatName(getNominativeStore(text, store)),
    purchaseDate,
    ...(length?.value ? convertToLength(length.value) : lengthToExpiry),
  };
}
