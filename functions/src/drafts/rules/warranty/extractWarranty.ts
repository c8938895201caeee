import {
  addToDate,
  type CalendarDate,
  countUnitsBetween,
} from '../../../../../src/domain/dates/calendarDate';
import { LENGTH_UNITS, type WarrantyLength } from '../../../../../src/domain/items/warranty';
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

/** Returns the length in the largest unit that ends exactly on `expiryDate`. */
function measureLength(
  purchaseDate?: CalendarDate,
  expiryDate?: CalendarDate,
): WarrantyLength | undefined {
  if (!purchaseDate || !expiryDate) {
    return undefined;
  }
  return LENGTH_UNITS.map(lengthUnit => ({
    lengthValue: countUnitsBetween(purchaseDate, expiryDate, lengthUnit),
    lengthUnit,
  })).findLast(
    length => addToDate(purchaseDate, length.lengthValue, length.lengthUnit) === expiryDate,
  );
}

/** The length is consumed first, so that its number is never read as a day or a year. */
export function extractWarranty(text: TokenizedText, today: CalendarDate): ExtractedWarranty {
  const length = findLength(text);
  consumePhrase(length);
  const { purchaseDate, expiryDate } = extractPurchaseDates(text, today);
  consumePurchaseDetails(text, length?.tokens ?? []);
  const { product = [], store = [] } = extractProductAndStore(text);
  return {
    type: 'warranty',
    product: formatName(getNominativeProduct(text, product)),
    store: formatName(getNominativeStore(text, store)),
    purchaseDate,
    ...(length?.value ? convertToLength(length.value) : measureLength(purchaseDate, expiryDate)),
  };
}
