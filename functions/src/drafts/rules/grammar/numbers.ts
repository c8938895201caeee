import { isFollowedBy, isNumeric } from '../tokens/token';
import type { TokenCursor } from '../tokens/TokenCursor';

/** Returns the sum of the number words at the cursor, the first of which is below `limit`. */
function sumNumberWords(cursor: TokenCursor, limit: number): number {
  const number = isNumeric(cursor.current) ? undefined : cursor.current?.number;
  if (!number || number >= limit) {
    return 0;
  }
  cursor.read('number');
  return number < 20 ? number : number + sumNumberWords(cursor, number === 100 ? 100 : 10);
}

/** "25", "1,5", "twenty-five", "sto dvadeset". */
export function parseNumber(cursor: TokenCursor): number | undefined {
  return sumNumberWords(cursor, Infinity) || cursor.read('number');
}

function parseDigitOrdinal(cursor: TokenCursor): number | undefined {
  const digits = cursor.match(/^\d{1,2}$/);
  if (!digits) {
    return undefined;
  }
  const hasDot = cursor.text.language === 'sr' && isFollowedBy(cursor.previous, '.');
  const hasSuffix = !cursor.previous?.separator.includes(' ') && cursor.accept('ordinalSuffix');
  return hasDot || hasSuffix ? Number(digits[0]) : undefined;
}

function parseWordOrdinal(cursor: TokenCursor): number | undefined {
  const tens = isNumeric(cursor.current) ? 0 : (cursor.read('number') ?? 0);
  const ordinal = cursor.read('ordinal');
  return ordinal !== undefined && tens % 10 === 0 ? tens + ordinal : undefined;
}

/** "3rd", "15.", "28-og", "twenty-first", "dvadeset prvog". */
export function parseOrdinal(cursor: TokenCursor): number | undefined {
  return cursor.attempt(parseDigitOrdinal, parseWordOrdinal);
}
