import partition from 'lodash/partition';
import type { CalendarDate } from '../../../../../src/domain/dates/calendarDate';
import { type DateExpression, resolveDate } from '../dateExpression';
import { hasAlternative } from '../grammar/hasAlternative';
import { parseDate } from '../grammar/parseDate';
import { consumePhrase, findPhrases, type Phrase } from '../tokens/phrases';
import { getClauseBefore } from '../tokens/segments';
import { consumeTagged, containsTag, type Token, type TokenizedText } from '../tokens/token';

interface PurchaseDates {
  purchaseDate?: CalendarDate;
  expiryDate?: CalendarDate;
}

/** Consumes every date. Of several, the purchase date is the one in a clause with "bought" or "order". */
export function extractPurchaseDates(text: TokenizedText, today: CalendarDate): PurchaseDates {
  const getClause = (date: Phrase<DateExpression>): Token[] =>
    getClauseBefore(text.tokens, date.startIndex);
  const dates = findPhrases(text, parseDate);
  dates.forEach(consumePhrase);

  const [expiries, otherDates] = partition(dates, date =>
    containsTag([...getClause(date).slice(-1), ...date.tokens], 'expiry'),
  );
  expiries.forEach(date => consumeTagged(getClause(date).slice(-1), 'expiry'));
  const candidates = otherDates.filter(date => !containsTag(getClause(date).slice(-3), 'delivery'));
  const purchase =
    candidates.find(date => containsTag(getClause(date), 'purchase', 'receipt')) ?? candidates[0];
  const isDetermined = purchase && !hasAlternative(text.tokens, purchase);
  return {
    purchaseDate: isDetermined ? resolveDate(purchase.value, today, 'past') : undefined,
    expiryDate: resolveDate(expiries[0]?.value, today, 'future'),
  };
}
