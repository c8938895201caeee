import minBy from 'lodash/minBy';
import { addDurations, convertToDays, type Duration, isCalendarUnit } from '../duration';
import { parseDuration } from '../grammar/durations';
import { parseFrequencyWord } from '../grammar/frequencies';
import { findPhrases, type Phrase } from '../tokens/phrases';
import { getClauseAfter } from '../tokens/segments';
import { containsTag, hasTag, type Token, type TokenizedText } from '../tokens/token';
import type { TokenCursor } from '../tokens/TokenCursor';

/** Below this, "3d" or "dan" is part of a name. */
const MIN_ABBREVIATED_DAY_COUNT = 7;

/** "2+3 godine". */
function parseSum(cursor: TokenCursor): Duration | undefined {
  const amount = cursor.read('number');
  const extension = amount && cursor.accept('plus') ? parseDuration(cursor) : undefined;
  return amount && extension ? { ...extension, amount: amount + extension.amount } : undefined;
}

/** "dvogodišnja garancija", "24-mesečna garancija". */
function parseAdjective(cursor: TokenCursor): Duration | undefined {
  const followsWarranty = cursor.isAfter('warranty');
  const frequency = parseFrequencyWord(cursor);
  return followsWarranty || cursor.isAt('warranty', 'warrantyModifier')
    ? frequency?.period
    : undefined;
}

function parseLength(cursor: TokenCursor): Duration | undefined {
  const length = cursor.attempt(parseSum, parseAdjective, parseDuration);
  if (!length || !isCalendarUnit(length.unit)) {
    return undefined;
  }
  const isAbbreviated = cursor.isAfter('ambiguous', 'singleUnit');
  const isWattage = cursor.previous?.folded === 'w';
  return isWattage || (isAbbreviated && convertToDays(length) < MIN_ABBREVIATED_DAY_COUNT)
    ? undefined
    : length;
}

/** True for "2 months ago", "every 3 months", "expires in a year" and "ugovor na 24 meseca". */
function hasOtherRole(tokens: Token[], { startIndex, endIndex }: Phrase<Duration>): boolean {
  const getLinkedToken = (index: number): Token | undefined =>
    tokens[index]?.endsClause ? undefined : tokens[index];
  const previous = getLinkedToken(startIndex - 1);
  const governor = hasTag(previous, 'preposition') ? getLinkedToken(startIndex - 2) : previous;
  const next = getLinkedToken(endIndex - 1) && tokens[endIndex];
  if (hasTag(previous, 'agoPrefix', 'every') || hasTag(next, 'agoSuffix', 'otherTerm')) {
    return true;
  }
  // "još 6 meseci garancije", "6 months of warranty left"; not "plus još 3 godine".
  const isRemainder =
    (hasTag(previous, 'remaining') && !hasTag(tokens[startIndex - 2], 'plus')) ||
    getClauseAfter(tokens, endIndex - 1)
      .slice(0, 3)
      .some(token => token.endsClause && hasTag(token, 'remaining'));
  if (isRemainder) {
    return true;
  }
  const isOffset =
    hasTag(previous, 'within') && !(hasTag(previous, 'for') && hasTag(governor, 'warranty'));
  return !hasTag(next, 'warranty') && (isOffset || hasTag(governor, 'otherTerm', 'expiry'));
}

/** Counts the tokens to the nearest warranty word. Punctuation between them counts as one more. */
function measureDistance(tokens: Token[], { startIndex, endIndex }: Phrase<Duration>): number {
  const before = tokens.slice(0, startIndex).findLast(token => hasTag(token, 'warranty'));
  const after = tokens.slice(endIndex).find(token => hasTag(token, 'warranty'));
  return Math.min(
    before ? startIndex - before.index - 1 + Number(before.endsClause) : tokens.length,
    after ? after.index - endIndex + Number(tokens[endIndex - 1]?.endsClause) : tokens.length,
  );
}

/** Returns the duration nearest to a warranty word, with an extension that follows it applied. */
export function findLength(text: TokenizedText): Phrase<Duration> | undefined {
  const { tokens } = text;
  const lengths = findPhrases(text, parseLength).filter(phrase => !hasOtherRole(tokens, phrase));
  const length = minBy(lengths, phrase => measureDistance(tokens, phrase));
  const extension = length && lengths[lengths.indexOf(length) + 1];
  if (!length || !extension) {
    return length;
  }
  const link = tokens.slice(length.endIndex, extension.startIndex);
  const sum = containsTag(link, 'plus') ? addDurations(length.value, extension.value) : undefined;
  const value = containsTag(link, 'extendedTo') ? extension.value : sum;
  const { endIndex } = extension;
  return value
    ? { ...length, value, endIndex, tokens: tokens.slice(length.startIndex, endIndex) }
    : length;
}
