import type { DateExpression } from '../dateExpression';
import { hasTag, isNumeric } from '../tokens/token';
import type { TokenCursor } from '../tokens/TokenCursor';
import { parseModifier, parsePeriodOffset } from './dateParts';

/** Tells the weekday from "sun cream", "sat nav", "u pet" (at five) and "dve nedelje" (two weeks). */
function isAtWeekday(cursor: TokenCursor): boolean {
  const { current, previous } = cursor;
  if (!current?.weekday || (current.unit && previous?.number !== undefined)) {
    return false;
  }
  const next = cursor.peek(1);
  if (!cursor.isAt('ambiguous') || isNumeric(next) || hasTag(next, 'at')) {
    return true;
  }
  const hasContext =
    cursor.isAfter('on', 'until', 'every', 'other', 'this', 'next', 'last') ||
    next?.dayPart !== undefined ||
    (current.endsClause && !cursor.isAfter('article', 'preposition'));
  return hasContext && current.number === undefined;
}

/** "Friday", "last Thu", "next week on Tuesday", "u utorak sledeće nedelje". */
export function parseWeekday(cursor: TokenCursor): DateExpression | undefined {
  // "sledeće nedelje" is next week, but "u sledeću nedelju" is next Sunday.
  const leadingWeekOffset = cursor.isAfter('on') ? undefined : parsePeriodOffset(cursor, 'weeks');
  cursor.accept('on');
  const modifier = parseModifier(cursor);
  const weekday = isAtWeekday(cursor) ? cursor.read('weekday') : undefined;
  if (!weekday) {
    return undefined;
  }
  const weekOffset = leadingWeekOffset ?? parsePeriodOffset(cursor, 'weeks');
  return { kind: 'weekday', weekday, modifier, weekOffset };
}
