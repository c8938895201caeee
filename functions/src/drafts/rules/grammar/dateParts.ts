import type { Duration } from '../duration';
import type { TokenCursor } from '../tokens/TokenCursor';

export function expandYear(year: number): number {
  return year < 100 ? 2000 + year : year;
}

/** True when the preceding token makes a date likely. */
export function hasDateCue(cursor: TokenCursor): boolean {
  return (
    cursor.isAtClauseStart ||
    cursor.previous?.isConsumed ||
    cursor.previous?.weekday !== undefined ||
    cursor.isAfter('on', 'from', 'until', 'every', 'expiry') ||
    cursor.isAfter('purchase', 'acquisition', 'lastDone', 'pastTense')
  );
}

/** Skips the "godine" or "g." that follows a Serbian date. */
export function skipYearWord(cursor: TokenCursor): void {
  if (cursor.current?.unit?.unit === 'years' && !cursor.isAt('singleUnit')) {
    cursor.read('unit');
  }
}

/** "2027", "2027. godine", "'27". */
export function parseYear(cursor: TokenCursor): number | undefined {
  const isAbbreviated = /['’]$/.test(cursor.previous?.separator ?? '');
  const digits = cursor.match(isAbbreviated ? /^\d\d$/ : /^(199|20\d)\d$/);
  const isQuantity = cursor.isAt('currency', 'measure') && cursor.current?.separator !== '';
  if (!digits || (isQuantity && !cursor.isAtClauseStart)) {
    return undefined;
  }
  skipYearWord(cursor);
  return expandYear(Number(digits[0]));
}

/** Returns -1 for "last", 0 for "this" and 1 for "next". */
export function parseModifier(cursor: TokenCursor): number | undefined {
  if (cursor.accept('last')) {
    return -1;
  }
  if (cursor.accept('this')) {
    return 0;
  }
  return cursor.accept('next') ? 1 : undefined;
}

/** Returns the modifier of "next week" or "prošlog meseca" when the period is one `unit`. */
export function parsePeriodOffset(cursor: TokenCursor, unit: Duration['unit']): number | undefined {
  return cursor.attempt(() => {
    cursor.accept('of');
    const modifier = parseModifier(cursor);
    return cursor.read('unit')?.unit === unit ? modifier : undefined;
  });
}
