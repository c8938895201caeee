import { addDurations, type Duration, scaleDuration } from '../duration';
import type { TokenCursor } from '../tokens/TokenCursor';
import { parseNumber } from './numbers';

/** From here on, a number before "godine" is a calendar year. */
const MIN_CALENDAR_YEAR = 1900;

/** "and a half", "i po". */
function parseAddedHalf(cursor: TokenCursor): number | undefined {
  if (cursor.accept('addedHalf')) {
    return 0.5;
  }
  if (!cursor.accept('and')) {
    return undefined;
  }
  cursor.accept('article');
  return cursor.accept('half') ? 0.5 : undefined;
}

/** "two", "two and a half", "half an", "a", or nothing before "godinu". */
function parseAmount(cursor: TokenCursor): number | undefined {
  const hasArticle = cursor.accept('article');
  if (cursor.accept('half')) {
    cursor.accept('article');
    return 0.5;
  }
  const number = parseNumber(cursor);
  if (number === undefined) {
    return hasArticle || cursor.isAfter('every') || cursor.isAt('singleUnit') ? 1 : undefined;
  }
  // In "iPhone 15 godinu dana" and "Pixel 7, year", the number belongs to the product.
  const agreesWithUnit = !cursor.isAt('singleUnit') || (number % 10 === 1 && number !== 11);
  if (cursor.isAtClauseStart || !agreesWithUnit) {
    return undefined;
  }
  return number + (cursor.attempt(parseAddedHalf) ?? 0);
}

function parseSingleDuration(cursor: TokenCursor): Duration | undefined {
  const amount = parseAmount(cursor);
  if (amount === undefined) {
    return undefined;
  }
  const unit = cursor.read('unit');
  if (!unit || (unit.unit === 'years' && amount >= MIN_CALENDAR_YEAR)) {
    return undefined;
  }
  const half = cursor.attempt(parseAddedHalf) ?? 0;
  cursor.accept('durationSuffix');
  return scaleDuration(unit, amount + half);
}

/** The "30" of "1h30". */
function parseAttachedMinutes(cursor: TokenCursor): Duration | undefined {
  const amount = cursor.previous?.separator === '' ? cursor.read('number') : undefined;
  return amount ? { amount, unit: 'minutes' } : undefined;
}

/** "3 wks", "half an hour", "godinu i po dana", "1 hour and 20 minutes". */
export function parseDuration(cursor: TokenCursor): Duration | undefined {
  cursor.accept('approximate');
  const duration = parseSingleDuration(cursor);
  if (!duration || cursor.isAtClauseStart) {
    return duration;
  }
  const sum = cursor.attempt(() => {
    cursor.accept('and');
    const remainder = cursor.attempt(parseSingleDuration, parseAttachedMinutes);
    return remainder && remainder.unit !== duration.unit
      ? addDurations(duration, remainder)
      : undefined;
  });
  return sum ?? duration;
}

/** "a few days", "2-3 weeks", "dva tri meseca", "over a year": a duration with no single value. */
export function parseVagueDuration(cursor: TokenCursor): true | undefined {
  if (cursor.accept('bound')) {
    return parseDuration(cursor) ? true : undefined;
  }
  cursor.accept('article');
  if (parseNumber(cursor) !== undefined) {
    cursor.accept('to', 'or');
    return cursor.read('number') !== undefined && cursor.read('unit') ? true : undefined;
  }
  const isVague = cursor.accept('few') || cursor.match(/^\d+-\d+$/);
  return isVague && cursor.read('unit') ? true : undefined;
}
