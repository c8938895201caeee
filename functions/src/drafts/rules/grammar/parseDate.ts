import { type DateExpression, UNDETERMINED_DATE } from '../dateExpression';
import { isCalendarUnit } from '../duration';
import type { TokenCursor } from '../tokens/TokenCursor';
import { parseModifier, parseYear } from './dateParts';
import { parseDuration, parseVagueDuration } from './durations';
import { parseDayOfMonth } from './parseDayOfMonth';
import { parseNumericDate } from './parseNumericDate';
import { parseWeekday } from './parseWeekday';
import { parseWrittenDate } from './parseWrittenDate';

/** "today", "prekjuče". */
function parseNamedDay(cursor: TokenCursor): DateExpression | undefined {
  const amount = cursor.read('dayOffset');
  return amount === undefined ? undefined : { kind: 'offset', amount, unit: 'days' };
}

/** "in two weeks", "3 days ago", "pre godinu dana", "a week from Friday". */
function parseOffset(cursor: TokenCursor): DateExpression | undefined {
  const hasPastPrefix = cursor.accept('agoPrefix');
  const hasFuturePrefix = cursor.accept('within');
  const duration = parseDuration(cursor);
  // "in 10m" is minutes, which `parseCountdown` reads.
  const isMinutes = hasFuturePrefix && cursor.previous?.folded === 'm';
  if (!duration || !isCalendarUnit(duration.unit) || isMinutes) {
    return undefined;
  }
  const { amount, unit } = duration;
  if (hasPastPrefix || (!hasFuturePrefix && cursor.accept('agoSuffix'))) {
    return { kind: 'offset', amount: -amount, unit };
  }
  const origin = cursor.attempt(() => {
    const isIntroduced = cursor.accept('from') || (unit === 'weeks' && !hasFuturePrefix);
    return isIntroduced ? cursor.attempt(parseNamedDay, parseWeekday) : undefined;
  });
  const isOffset = cursor.accept('later') || hasFuturePrefix || origin;
  return isOffset ? { kind: 'offset', amount, unit, origin } : undefined;
}

/** One day, possibly named several ways at once: "sutra, u petak 7. jula". The most exact wins. */
function parseDay(cursor: TokenCursor): DateExpression | undefined {
  // In "na 3 dana u petak", "dana" is the unit and not the preposition.
  if (cursor.isAt('on') && cursor.current?.unit && cursor.previous?.number) {
    return undefined;
  }
  cursor.accept('until');
  cursor.accept('on', 'until', 'for', 'from');
  cursor.accept('article');
  const namedDay = parseNamedDay(cursor);
  const weekday = cursor.attempt(parseWeekday);
  const date = cursor.attempt(() => {
    cursor.accept('article');
    return cursor.attempt(parseNumericDate, parseWrittenDate, parseDayOfMonth);
  });
  if (date && !cursor.isAt('ambiguous')) {
    cursor.read('weekday');
  }
  return date ?? namedDay ?? weekday;
}

/** "3 days before Feb 20", "dan posle 8. marta". */
function parseOffsetFromDay(cursor: TokenCursor): DateExpression | undefined {
  const duration = parseDuration(cursor);
  const sign = cursor.isAt('before') ? -1 : 1;
  const origin = duration && cursor.accept('before', 'after') ? parseDay(cursor) : undefined;
  return origin && duration && isCalendarUnit(duration.unit)
    ? { kind: 'offset', amount: sign * duration.amount, unit: duration.unit, origin }
    : undefined;
}

/** The 2 of "in two weeks". */
function parseWeekCount(cursor: TokenCursor): number | undefined {
  const duration = cursor.accept('within') ? parseDuration(cursor) : undefined;
  return duration?.unit === 'weeks' ? duration.amount : undefined;
}

/** "Friday in two weeks", "za dve nedelje u petak". */
function parseWeekdayInWeeks(cursor: TokenCursor): DateExpression | undefined {
  const leadingWeekCount = cursor.attempt(parseWeekCount);
  const date = parseWeekday(cursor);
  const weekOffset = date && (leadingWeekCount ?? parseWeekCount(cursor));
  return weekOffset && date?.kind === 'weekday' ? { ...date, weekOffset } : undefined;
}

/** "in a few days", "pre par meseci". */
function parseVagueOffset(cursor: TokenCursor): DateExpression | undefined {
  const hasPrefix = cursor.accept('agoPrefix', 'within');
  const isOffset = parseVagueDuration(cursor) && (cursor.accept('agoSuffix') || hasPrefix);
  return isOffset ? UNDETERMINED_DATE : undefined;
}

/** "next week", "in March", "u maju 2026", "last summer", "uskoro": a period, not a day. */
function parseVaguePeriod(cursor: TokenCursor): DateExpression | undefined {
  const hasPreposition =
    cursor.accept('on', 'until') || (!cursor.isAt('for') && cursor.accept('within'));
  const hasCue = hasPreposition || cursor.isAfter('purchase');
  const hasModifier = parseModifier(cursor) !== undefined;
  const hasMonth = !cursor.isAt('ambiguous') && cursor.read('month') !== undefined;
  const hasYear = cursor.attempt(parseYear) !== undefined;
  const isPeriod =
    (hasMonth && (hasYear || hasModifier)) ||
    (hasCue && (hasMonth || hasYear)) ||
    (hasModifier && (cursor.read('unit') || cursor.accept('season', 'weekend'))) ||
    cursor.accept('vagueDate');
  return isPeriod ? UNDETERMINED_DATE : undefined;
}

/** Any date phrase, with its preposition. */
export function parseDate(cursor: TokenCursor): DateExpression | undefined {
  return cursor.attempt(
    parseWeekdayInWeeks,
    parseOffsetFromDay,
    parseOffset,
    parseDay,
    parseVagueOffset,
    parseVaguePeriod,
  );
}
