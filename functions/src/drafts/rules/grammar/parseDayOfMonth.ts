import type { DateExpression } from '../dateExpression';
import { hasTag, isNumeric } from '../tokens/token';
import type { TokenCursor } from '../tokens/TokenCursor';
import { hasDateCue, parsePeriodOffset } from './dateParts';
import { parseOrdinal } from './numbers';

/** "end of the month", "do kraja sledećeg meseca". */
function parseMonthEnd(cursor: TokenCursor): DateExpression | undefined {
  if (cursor.accept('monthEnd')) {
    return { kind: 'dayOfMonth', day: 'last' };
  }
  const monthOffset = cursor.accept('periodEnd') ? parsePeriodOffset(cursor, 'months') : undefined;
  return monthOffset === undefined ? undefined : { kind: 'dayOfMonth', day: 'last', monthOffset };
}

/** An ordinal that names a day. In "on the 3rd floor" and "za 5. razred" it qualifies a noun. */
function parseOrdinalDay(cursor: TokenCursor): DateExpression | undefined {
  const isDigits = isNumeric(cursor.current);
  const introducer = cursor.isAfter('article') ? cursor.peek(-2) : cursor.previous;
  const hasCue = hasDateCue(cursor) || cursor.isAfter('article');
  const day = parseOrdinal(cursor);
  if (!day || day > 31) {
    return undefined;
  }
  const isGenitive = /[oe]g$/.test(cursor.previous?.folded ?? '');
  const monthOffset = parsePeriodOffset(cursor, 'months');
  if (monthOffset !== undefined || cursor.accept('ofMonth')) {
    return { kind: 'dayOfMonth', day, monthOffset };
  }
  const beforeIntroducer = introducer && cursor.text.tokens[introducer.index - 1];
  const opensText =
    !beforeIntroducer || beforeIntroducer.isConsumed || hasTag(beforeIntroducer, 'command');
  const isIntroduced =
    hasTag(introducer, 'until', 'every') || (hasTag(introducer, 'on') && opensText);
  const qualifiesNoun = cursor.isBeforePlainWord || cursor.isBeforeUnit;
  const isDate = qualifiesNoun
    ? (isDigits && isGenitive) || (isIntroduced && (isDigits || isGenitive))
    : isGenitive || (hasCue && (isDigits || hasTag(introducer, 'on', 'until', 'every')));
  return isDate ? { kind: 'dayOfMonth', day } : undefined;
}

/** "on the 24th", "28-og", "do 15. u mesecu", "end of the month". */
export function parseDayOfMonth(cursor: TokenCursor): DateExpression | undefined {
  return cursor.attempt(parseMonthEnd, parseOrdinalDay);
}
