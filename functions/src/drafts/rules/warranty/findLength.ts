import isEqual from 'lodash/isEqual';
import minBy from 'lodash/minBy';
import { addDurations, convertToDays, type Duration, isCalendarUnit } from '../duration';
import { parseDuration } from '../grammar/durations';
import { parseFrequencyWord } from '../grammar/frequencies';
import { hasAlternative } from '../grammar/hasAlternative';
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

/** True at the unit of "u nedelju" (on Sunday) and "prošli mesec", but not of "nedelju dana". */
function isAtDateUnit(cursor: TokenCursor): boolean {
  const isWeekday =
    cursor.current?.weekday !== undefined && !hasTag(cursor.peek(1), 'durationSuffix');
  return cursor.isAt('singleUnit') && (isWeekday || cursor.isAfter('last', 'this', 'next'));
}

function parseLength(cursor: TokenCursor): Duration | undefined {
  if (isAtDateUnit(cursor)) {
    return undefined;
  }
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
  if (hasTag(previous, 'agoPrefix', 'every', 'bound') || hasTag(next, 'agoSuffix', 'otherTerm')) {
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

/** Returns `length` with `extension` applied, when "plus" or "extended to" links them. */
function applyExtension(
  tokens: Token[],
  length: Phrase<Duration>,
  extension: Phrase<Duration>,
): Phrase<Duration> | undefined {
  const link = tokens.slice(length.endIndex, extension.startIndex);
  const sum = containsTag(link, 'plus') ? addDurations(length.value, extension.value) : undefined;
  const value = containsTag(link, 'extendedTo') ? extension.value : sum;
  const { endIndex } = extension;
  return value && { ...length, value, endIndex, tokens: tokens.slice(length.startIndex, endIndex) };
}

/** True when another length differs, unless `length` alone adjoins a warranty word. */
function hasCompetingLength(
  tokens: Token[],
  length: Phrase<Duration>,
  lengths: Phrase<Duration>[],
): boolean {
  const isAdjoining = (phrase: Phrase<Duration>): boolean => measureDistance(tokens, phrase) === 0;
  return lengths.some(
    other => !isEqual(other.value, length.value) && (isAdjoining(other) || !isAdjoining(length)),
  );
}

/**
 * Returns the duration nearest to a warranty word, with an extension that follows it applied. Its
 * `value` is undefined when the text gives several lengths and does not say which one applies.
 */
export function findLength(text: TokenizedText): Phrase<Duration | undefined> | undefined {
  const { tokens } = text;
  const lengths = findPhrases(text, parseLength).filter(phrase => !hasOtherRole(tokens, phrase));
  const length = minBy(lengths, phrase => measureDistance(tokens, phrase));
  if (!length) {
    return undefined;
  }
  const extension = lengths[lengths.indexOf(length) + 1];
  const extendedLength = extension && applyExtension(tokens, length, extension);
  if (extendedLength) {
    return extendedLength;
  }
  const isAmbiguous = hasAlternative(tokens, length) || hasCompetingLength(tokens, length, lengths);
  return isAmbiguous ? { ...length, value: undefined } : length;
}
