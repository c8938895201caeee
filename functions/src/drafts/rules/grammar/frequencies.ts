import type { DateExpression } from '../dateExpression';
import { type Duration, scaleDuration } from '../duration';
import { containsTag, isNumeric } from '../tokens/token';
import type { TokenCursor } from '../tokens/TokenCursor';
import { parseDuration, parseVagueDuration } from './durations';
import { parseNumber, parseOrdinal } from './numbers';
import { parseDayOfMonth } from './parseDayOfMonth';
import { parseNumericDate } from './parseNumericDate';
import { parseWrittenDate } from './parseWrittenDate';

export interface Frequency {
  /** Absent when the repetition has no single interval: "every Monday and Thursday". */
  period?: Duration;
  /** A day on which the repetition falls. */
  anchor?: DateExpression;
}

const DAY: Duration = { amount: 1, unit: 'days' };
const WEEK: Duration = { amount: 1, unit: 'weeks' };
const MONTH: Duration = { amount: 1, unit: 'months' };
const YEAR: Duration = { amount: 1, unit: 'years' };

/** "Tuesday", "sredom i petkom". */
function parseWeekdayList(cursor: TokenCursor): Frequency | undefined {
  const weekday = cursor.read('weekday') ?? cursor.read('recurringWeekday');
  if (!weekday) {
    return undefined;
  }
  const otherWeekdays = cursor.attempt(() => {
    cursor.accept('and');
    return parseWeekdayList(cursor);
  });
  return otherWeekdays ? {} : { period: WEEK, anchor: { kind: 'weekday', weekday, modifier: 0 } };
}

/** What follows "every": "week", "Tuesday", "morning", "spring". */
function parseRepeatedNoun(cursor: TokenCursor): Frequency | undefined {
  const period = cursor.read('unit');
  if (period) {
    return { period };
  }
  if (cursor.read('dayPart')) {
    return { period: DAY };
  }
  if (cursor.accept('weekend')) {
    return { period: WEEK };
  }
  if (cursor.accept('season') || cursor.read('month')) {
    const hasSecond = cursor.attempt(() =>
      cursor.accept('and') ? parseRepeatedNoun(cursor) : undefined,
    );
    return hasSecond ? {} : { period: YEAR };
  }
  return parseWeekdayList(cursor);
}

/** "week", "other Friday", "treći dan". */
function parseMultipliedNoun(cursor: TokenCursor): Frequency | undefined {
  const isAlternating = cursor.isAfter('alternate') || cursor.accept('other', 'alternate');
  const factor = isAlternating ? 2 : (parseOrdinal(cursor) ?? 1);
  const frequency = parseRepeatedNoun(cursor);
  return frequency?.period
    ? { ...frequency, period: scaleDuration(frequency.period, factor) }
    : frequency;
}

/** "5000 miles", "15 hiljada km". */
function parseDistance(cursor: TokenCursor): true | undefined {
  const isDistance = cursor.match(/^\d/) && cursor.accept('measure');
  cursor.accept('measure');
  return isDistance || undefined;
}

function parsePeriod(cursor: TokenCursor): Frequency | undefined {
  if (cursor.attempt(parseVagueDuration)) {
    return {};
  }
  const period = parseDuration(cursor);
  cursor.attempt(() => (cursor.accept('or') ? parseDistance(cursor) : undefined));
  return period && { period };
}

/** "10000 km or 12 months". */
function parseDistanceOrPeriod(cursor: TokenCursor): Frequency | undefined {
  if (!parseDistance(cursor)) {
    return undefined;
  }
  if (!cursor.accept('or')) {
    return {};
  }
  cursor.accept('every', 'intervalPrefix');
  return cursor.attempt(parsePeriod, parseRate) ?? {};
}

/** "5 March", "15th", "1. u mesecu". */
function parseRepeatedDate(cursor: TokenCursor): Frequency | undefined {
  const anchor = cursor.attempt(parseNumericDate, parseWrittenDate, parseDayOfMonth);
  const isMultiplier =
    !cursor.isAfter('ofMonth') && anchor?.kind === 'dayOfMonth' && parseRepeatedNoun(cursor);
  return anchor && !isMultiplier
    ? { period: anchor.kind === 'dayOfMonth' ? MONTH : YEAR, anchor }
    : undefined;
}

/** "the 1st of every month", "last day of each month", "svake prve subote u mesecu". */
function parsePositionInMonth(cursor: TokenCursor): Frequency | undefined {
  cursor.accept('every', 'on', 'until');
  cursor.accept('article');
  const day = cursor.accept('periodEnd', 'lastDone') ? 'last' : parseOrdinal(cursor);
  if (!day) {
    return undefined;
  }
  const weekday = cursor.read('weekday');
  cursor.read('unit');
  cursor.accept('of');
  if (
    !cursor.accept('ofMonth') &&
    !(cursor.accept('every') && cursor.read('unit')?.unit === 'months')
  ) {
    return undefined;
  }
  // A calendar rule cannot express "first Monday".
  return { period: MONTH, anchor: weekday ? undefined : { kind: 'dayOfMonth', day } };
}

function parseEveryPhrase(cursor: TokenCursor): Frequency | undefined {
  return cursor.accept('every', 'alternate')
    ? cursor.attempt(parsePeriod, parseRepeatedDate, parseMultipliedNoun, parseDistanceOrPeriod)
    : undefined;
}

function parseCount(cursor: TokenCursor): number | undefined {
  const count = parseNumber(cursor);
  return cursor.accept('times') ? count : undefined;
}

/** "twice a year", "once every 28 days", "2x godišnje", "jednom u tri meseca". */
function parseRate(cursor: TokenCursor): Frequency | undefined {
  const count = cursor.read('count') ?? parseCount(cursor);
  if (!count) {
    return undefined;
  }
  cursor.accept('every', 'per', 'on');
  const period = cursor.read('frequency') ?? cursor.attempt(parseDuration) ?? cursor.read('unit');
  return period && { period: scaleDuration(period, 1 / count) };
}

/** "on Mondays", "nedeljom". */
function parseRecurringWeekday(cursor: TokenCursor): Frequency | undefined {
  cursor.accept('on');
  return cursor.current?.recurringWeekday ? parseWeekdayList(cursor) : undefined;
}

/** A phrase that can only state a repetition. */
export function parseExplicitFrequency(cursor: TokenCursor): Frequency | undefined {
  return cursor.attempt(parsePositionInMonth, parseRate, parseEveryPhrase, parseRecurringWeekday);
}

/** "na 6 nedelja", "interval 12 dana", "repeat after 10 days", "5 day interval". */
export function parseInterval(cursor: TokenCursor): Frequency | undefined {
  const hasLabel = cursor.accept('interval', 'repeat');
  if (hasLabel) {
    cursor.accept('of', 'from', 'within');
  }
  // "ugovor na 24 meseca" is a term.
  const hasPrefix = !cursor.isAfter('otherTerm') && cursor.accept('intervalPrefix');
  const frequency = cursor.attempt(parsePeriod, parseDistanceOrPeriod);
  // "tajmer na 20 minuta" and "pomereno na 17h" happen once.
  const unit = (frequency?.period ?? cursor.previous?.unit)?.unit;
  const isSchedule = unit && unit !== 'minutes' && !containsTag(cursor.text.tokens, 'rescheduled');
  return isSchedule && (cursor.accept('interval') || hasLabel || hasPrefix) ? frequency : undefined;
}

/** "weekly", "6-monthly", "kvartalno", "per month". */
export function parseFrequencyWord(cursor: TokenCursor): Frequency | undefined {
  const hasFactor = isNumeric(cursor.current) && cursor.current?.separator === '-';
  const factor = (hasFactor && cursor.read('number')) || 1;
  const period = cursor.accept('per') ? cursor.read('unit') : cursor.read('frequency');
  return period && { period: scaleDuration(period, factor) };
}
