import type { CalendarDate } from '../../../../src/domain/dates/calendarDate';
import { isFutureDate, isPastDate } from './dateExpression';
import { parseExplicitFrequency, parseFrequencyWord, parseInterval } from './grammar/frequencies';
import { parseDate } from './grammar/parseDate';
import { parsePrice } from './grammar/receiptDetails';
import { findPhrases } from './tokens/phrases';
import { containsTag, type TokenizedText } from './tokens/token';
import { findLength } from './warranty/findLength';

function statesRepetition(text: TokenizedText): boolean {
  const frequencies = findPhrases(text, cursor =>
    cursor.attempt(parseExplicitFrequency, parseInterval, parseFrequencyWord),
  );
  return frequencies.length > 0 || containsTag(text.tokens, 'repeat');
}

/** Tells a purchase from a task, strongest evidence first. It consumes no token. */
export function isWarrantyText(text: TokenizedText, today: CalendarDate): boolean {
  const { tokens } = text;
  const length = findLength(text);
  if (
    !length &&
    !containsTag(tokens, 'warranty', 'purchase', 'acquisition', 'new', 'receipt', 'currency')
  ) {
    return false;
  }
  const dates = findPhrases(text, parseDate);
  const hasPastDate = dates.some(date => isPastDate(date.value, today));
  const hasFutureDate = dates.some(date => isFutureDate(date.value, today));
  const hasWarrantyWord = containsTag(tokens, 'warranty');
  const hasPurchaseWord = containsTag(tokens, 'purchase');
  const isTask = containsTag(tokens, 'command', 'task');

  if (length && hasWarrantyWord) {
    return hasPurchaseWord || !(isTask && hasFutureDate);
  }
  if (statesRepetition(text)) {
    return false;
  }
  if (hasPurchaseWord) {
    // "return the shoes I bought by Friday"
    const opensWithTask = containsTag(tokens.slice(0, 1), 'task') || containsTag(tokens, 'command');
    return (
      !(isTask && hasFutureDate) &&
      !(opensWithTask && dates.some(date => !isPastDate(date.value, today)))
    );
  }
  if (hasWarrantyWord) {
    // "call Bosch about the warranty on Friday"
    return hasPastDate || !(isTask || (hasFutureDate && !containsTag(tokens, 'expiry')));
  }
  if (
    hasFutureDate ||
    containsTag(tokens, 'command', 'until', 'delivery') ||
    containsTag(hasPastDate ? tokens.slice(0, 2) : tokens, 'task')
  ) {
    return false;
  }
  // "Kindle, Amazon, Jan 5, 1yr"
  const endsWithDateAndLength =
    length?.endIndex === tokens.length && dates.at(-1)?.endIndex === length.startIndex;
  const weakEvidence = [
    hasPastDate || endsWithDateAndLength,
    length?.value?.unit === 'months' || length?.value?.unit === 'years',
    length !== undefined && containsTag(tokens, 'warrantyModifier'),
    containsTag(tokens, 'acquisition'),
    containsTag(tokens, 'new'),
    containsTag(tokens, 'receipt') || findPhrases(text, parsePrice).length > 0,
  ];
  return weakEvidence.filter(Boolean).length >= 2;
}
