import { strict as englishDateParser } from 'chrono-node';
import memoize from 'lodash/memoize';
import moment from 'moment';
import { type DateExpression, UNDETERMINED_DATE } from '../dateExpression';
import { hasTag, isFollowedBy, type Token } from '../tokens/token';
import type { TokenCursor } from '../tokens/TokenCursor';
import { hasDateCue, parsePeriodOffset, parseYear, expandYear } from './dateParts';
import { parseOrdinal } from './numbers';

/** Mid-2028, so that chrono-node accepts 29 February. `resolveDate` chooses the actual year. */
const LEAP_YEAR_REFERENCE = new Date(2028, 6, 1);
/** "twenty first of June". */
const MAX_DATE_TOKEN_COUNT = 4;

function parseDayNumber(cursor: TokenCursor): number | undefined {
  return parseOrdinal(cursor) ?? (Number(cursor.match(/^\d{1,2}$/)?.[0]) || undefined);
}

/** A day number that is not the start of a quantity or a time: "May 3", not "May 3 pm". */
function parseTrailingDay(cursor: TokenCursor): number | undefined {
  const day = cursor.isAtClauseStart ? undefined : parseDayNumber(cursor);
  const isHour = cursor.match(/^[ap]\.?m$/) !== undefined;
  return isHour || (cursor.isBeforeUnit && !cursor.isAt('currency', 'preposition'))
    ? undefined
    : day;
}

/** Moves over "March 14" or "March the 14th". */
function skipMonthAndDay(cursor: TokenCursor): true | undefined {
  if (!cursor.read('month')) {
    return undefined;
  }
  cursor.accept('article');
  return parseTrailingDay(cursor) ? true : undefined;
}

/** Moves over "14 March" or "first of June". In "iPhone 15 Jan 12", 15 is not the day. */
function skipDayAndMonth(cursor: TokenCursor): true | undefined {
  const hasCue = hasDateCue(cursor);
  if (!parseDayNumber(cursor) || cursor.isAtClauseStart) {
    return undefined;
  }
  const isCertain = hasCue || cursor.isAfter('ordinalSuffix');
  cursor.accept('of');
  return cursor.read('month') && (isCertain || !cursor.attempt(parseTrailingDay))
    ? true
    : undefined;
}

/** Returns one spelling per date, such as "14 March" or "first of June", which bounds the cache. */
function normalizeDate(tokens: Token[]): string {
  return tokens
    .filter(token => !hasTag(token, 'article', 'ordinalSuffix'))
    .map(token => (token.month ? moment.months(token.month - 1) : token.folded))
    .join(' ');
}

/** chrono-node gets only the date's own words, since it reads nearby numbers as years or times. */
const parseWithChrono = memoize((phrase: string): DateExpression => {
  const components = englishDateParser.parse(phrase, LEAP_YEAR_REFERENCE)[0]?.start;
  const day = components?.isCertain('day') && components.get('day');
  const month = components?.get('month');
  return day && month ? { kind: 'dayOfYear', day, month } : UNDETERMINED_DATE;
});

function parseEnglishDate(cursor: TokenCursor): DateExpression | undefined {
  const startIndex = cursor.index;
  if (!cursor.attempt(skipMonthAndDay, skipDayAndMonth)) {
    return undefined;
  }
  const date = parseWithChrono(normalizeDate(cursor.text.tokens.slice(startIndex, cursor.index)));
  return date.kind === 'dayOfYear' && cursor.previous?.month
    ? { ...date, year: cursor.attempt(parseShortYear) }
    : date;
}

/** The "26" of "12 Jan 26". */
function parseShortYear(cursor: TokenCursor): number | undefined {
  const year = parseTrailingDay(cursor);
  return year && year >= 20 && year < 50 ? expandYear(year) : undefined;
}

/** "15. marta", "prvog novembra", "2 maja". Not "u 5 Maja dolazi" or "iPhone 15 nov". */
function parseSerbianDate(cursor: TokenCursor): DateExpression | undefined {
  const hasCue = hasDateCue(cursor);
  const followsTimePrefix = cursor.isAfter('at');
  const ordinal = parseOrdinal(cursor);
  const day = ordinal ?? parseDayNumber(cursor);
  const isDoubtful = followsTimePrefix || (cursor.isAt('ambiguous') && !hasCue);
  const month = isFollowedBy(cursor.previous, ',') ? undefined : cursor.read('month');
  if (!day || !month) {
    return undefined;
  }
  const year = cursor.attempt(parseYear);
  const isDate = ordinal || year || !isDoubtful || cursor.isAt('at');
  return isDate ? { kind: 'dayOfYear', day, month, year } : undefined;
}

/** A date with a month name and an optional year. */
export function parseWrittenDate(cursor: TokenCursor): DateExpression | undefined {
  const nextTokens = cursor.text.tokens.slice(cursor.index, cursor.index + MAX_DATE_TOKEN_COUNT);
  if (!nextTokens.some(token => token.month)) {
    return undefined;
  }
  const date = cursor.text.language === 'en' ? parseEnglishDate(cursor) : parseSerbianDate(cursor);
  if (date?.kind !== 'dayOfYear' || date.year) {
    return date;
  }
  return {
    ...date,
    year: cursor.attempt(parseYear),
    yearOffset: parsePeriodOffset(cursor, 'years'),
  };
}
