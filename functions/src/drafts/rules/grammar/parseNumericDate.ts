import { type DateExpression, UNDETERMINED_DATE } from '../dateExpression';
import { containsTag, isFollowedBy, isNumeric } from '../tokens/token';
import type { TokenCursor } from '../tokens/TokenCursor';
import { hasDateCue, parseYear, skipYearWord, expandYear } from './dateParts';

const ISO_DATE_PATTERN = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$/;
const FULL_DATE_PATTERN = /^(\d{1,2})([-/.])(\d{1,2})\2(\d{4}|\d{2})$/;
const SHORT_DATE_PATTERN = /^(?!24\/7$)(\d{1,2})([/.])(\d{1,2})$/;
/** A zero-padded part, or a slash beside two digits. */
const DATE_LIKE_PATTERN = /\b0|\d\d\/|\/\d\d/;

function createDate(day: number, month: number, year?: number): DateExpression | undefined {
  const isInRange = day >= 1 && day <= 31 && month >= 1 && month <= 12;
  return isInRange ? { kind: 'dayOfYear', day, month, year } : undefined;
}

/** Dotted and Serbian dates are day-first. Other English ones count only if one order is valid. */
function orderDate(
  cursor: TokenCursor,
  match: string[],
  year?: number,
): DateExpression | undefined {
  const [first, second] = [Number(match[1]), Number(match[3])];
  const dayFirst = createDate(first, second, year);
  if (match[2] === '.' || cursor.text.language === 'sr' || first === second) {
    return dayFirst;
  }
  const monthFirst = createDate(second, first, year);
  return dayFirst && monthFirst ? UNDETERMINED_DATE : (dayFirst ?? monthFirst);
}

function parseIsoDate(cursor: TokenCursor): DateExpression | undefined {
  const match = cursor.match(ISO_DATE_PATTERN);
  return match && createDate(Number(match[3]), Number(match[2]), Number(match[1]));
}

function parseFullDate(cursor: TokenCursor): DateExpression | undefined {
  const match = cursor.match(FULL_DATE_PATTERN);
  return match && orderDate(cursor, match, expandYear(Number(match[4])));
}

/** "5. 3. 2027.", "5. 3." */
function parseSpacedDate(cursor: TokenCursor): DateExpression | undefined {
  const readPart = (): number | undefined =>
    isFollowedBy(cursor.current, '.') ? cursor.read('number') : undefined;
  const day = readPart();
  const month = readPart();
  return day && month ? createDate(day, month, cursor.attempt(parseYear)) : undefined;
}

/** "22/5", "25.03" and "zubar 17.3 u 12" are dates. "laptop 15.6" and "iOS 18.2" are not. */
function isDateWithoutCue(cursor: TokenCursor, digits: string): boolean {
  const { tokens, language } = cursor.text;
  if (DATE_LIKE_PATTERN.test(digits)) {
    return !cursor.isBeforePlainWord;
  }
  const endsSerbianClause = language === 'sr' && cursor.isAtClauseStart;
  return (endsSerbianClause || cursor.isAt('at')) && !containsTag(tokens, 'warranty', 'purchase');
}

/** "15.3.", "on 22/5". Without context, "3/4", "2.1" and "u 10.05" are sizes, versions or times. */
function parseShortDate(cursor: TokenCursor): DateExpression | undefined {
  const { previous } = cursor;
  const hasCue = hasDateCue(cursor);
  const followsTimePrefix = cursor.isAfter('at');
  const match = cursor.match(SHORT_DATE_PATTERN);
  if (!match || followsTimePrefix) {
    return undefined;
  }
  const hasClosingDot = cursor.text.language === 'sr' && isFollowedBy(cursor.previous, '.');
  const year = cursor.attempt(parseYear);
  if (hasClosingDot || year) {
    return orderDate(cursor, match, year);
  }
  const followsDay = (previous?.dayOffset ?? previous?.weekday) !== undefined;
  const isTime =
    match[2] === '.' &&
    ((followsDay && !cursor.isAt('at')) || cursor.current?.dayPart !== undefined);
  const isDate = hasCue || isDateWithoutCue(cursor, match[0]);
  return isDate && !isTime && !cursor.isBeforeUnit ? orderDate(cursor, match) : undefined;
}

export function parseNumericDate(cursor: TokenCursor): DateExpression | undefined {
  const isPrice = cursor.isAfter('currency') && cursor.previous?.separator === '';
  if (isPrice || !isNumeric(cursor.current)) {
    return undefined;
  }
  const date = cursor.attempt(parseIsoDate, parseFullDate, parseShortDate, parseSpacedDate);
  if (date) {
    skipYearWord(cursor);
  }
  return date;
}
