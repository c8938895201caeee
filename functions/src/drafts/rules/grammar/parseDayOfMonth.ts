import type { DateExpression } from '../dateExpression';
import { hasTag, isNumeric, isPlainWord } from '../tokens/token';
import { TokenCursor } from '../tokens/TokenCursor';
import { hasDateCue, parsePeriodOffset } from './dateParts';
import { parseOrdinal } from './numbers';

/** "prvog", "28-og". */
const SERBIAN_GENITIVE_PATTERN = /[oe]g$/;

/** "end of the month", "do kraja sledećeg meseca". */
function parseMonthEnd(cursor: TokenCursor): DateExpression | undefined {
  if (cursor.accept('monthEnd')) {
    return { kind: 'dayOfMonth', day: 'last' };
  }
  const monthOffset = cursor.accept('periodEnd') ? parsePeriodOffset(cursor, 'months') : undefined;
  return monthOffset === undefined ? undefined : { kind: 'dayOfMonth', day: 'last', monthOffset };
}

/** True after "by", "every" or an "on" that opens the text, but not in "meet on the 3rd floor". */
function hasDayPreposition(cursor: TokenCursor): boolean {
  const offset = cursor.isAfter('article') ? -2 : -1;
  const [precedingWord, preposition] = [cursor.peek(offset - 1), cursor.peek(offset)];
  const opensText = !precedingWord || precedingWord.isConsumed || hasTag(precedingWord, 'command');
  return hasTag(preposition, 'until', 'every') || (hasTag(preposition, 'on') && opensText);
}

/** An ordinal that names a day. In "Dad's 60th" and "za 5. razred" it does not. */
function parseOrdinalDay(cursor: TokenCursor): DateExpression | undefined {
  const start = new TokenCursor(cursor.text, cursor.index);
  const day = parseOrdinal(cursor);
  if (!day || day > 31) {
    return undefined;
  }
  const isGenitive = SERBIAN_GENITIVE_PATTERN.test(cursor.previous?.folded ?? '');
  const monthOffset = parsePeriodOffset(cursor, 'months');
  if (monthOffset !== undefined || cursor.accept('ofMonth')) {
    return { kind: 'dayOfMonth', day, monthOffset };
  }
  const canQualifyNoun = cursor.isBeforePlainWord || cursor.isBeforeUnit;
  const isDigits = isNumeric(start.current);
  const hasPrefix = start.isAfter('article')
    ? isDigits || !isPlainWord(start.peek(-2))
    : isDigits && hasDateCue(start);
  const cues = [isGenitive, isDigits, hasDayPreposition(start)];
  const isDate = canQualifyNoun ? cues.filter(Boolean).length >= 2 : isGenitive || hasPrefix;
  return isDate ? { kind: 'dayOfMonth', day } : undefined;
}

/** "on the 24th", "28-og", "do 15. u mesecu", "end of the month". */
export function parseDayOfMonth(cursor: TokenCursor): DateExpression | undefined {
  return cursor.attempt(parseMonthEnd, parseOrdinalDay);
}
