import dropRightWhile from 'lodash/dropRightWhile';
import dropWhile from 'lodash/dropWhile';
import { MAX_NAME_LENGTH } from '../../../../../src/domain/items/limits';
import { consumeAsides } from '../tokens/consumeAsides';
import { formatName, getClosingMark } from '../tokens/formatName';
import { listSegments } from '../tokens/segments';
import { consumeTagged, hasContent, hasTag, type Token } from '../tokens/token';

/** Drops trailing fillers, and the punctuation that led to the removed phrase. */
function trimSegmentEnd(segment: Token[]): Token[] {
  const tokens = dropRightWhile(
    segment,
    token => hasTag(token, 'filler', 'article') && !isAcronym(token),
  );
  return tokens.map(token =>
    token === tokens.at(-1) ? { ...token, separator: `${getClosingMark(token)} ` } : token,
  );
}

/** "vitamin A", "IT". */
function isAcronym({ text }: Token): boolean {
  return /^(A|IT)$/.test(text);
}

function buildName(tokens: Token[]): string | undefined {
  const words = listSegments(tokens).filter(hasContent).flatMap(trimSegmentEnd);
  const nameWords = dropWhile(words, token => hasTag(token, 'filler', 'opener', 'article'));
  const previousWord = words.at(-nameWords.length - 1);
  // Without its "da", the Serbian "da platim struju" is not grammatical.
  return formatName(previousWord?.folded === 'da' ? [previousWord, ...nameWords] : nameWords);
}

/**
 * Returns what the schedule parsers left of the text. A message's sentences after the one with the
 * schedule ("Reply C to confirm") are dropped, and those before it too when the name is too long.
 */
export function extractName(tokens: Token[]): string | undefined {
  const scheduleIndex = tokens.findIndex(token => token.isConsumed);
  const lastScheduleIndex = tokens.findLastIndex(token => token.isConsumed);
  consumeAsides(tokens);
  consumeTagged(tokens, 'oneTime');

  const startIndex =
    tokens.findLastIndex(token => token.endsSentence && token.index < scheduleIndex) + 1;
  const endIndex =
    tokens.findIndex(token => token.endsSentence && token.index >= lastScheduleIndex) + 1;
  const name = buildName(tokens.slice(0, endIndex)) ?? buildName(tokens);
  const isTooLong = name !== undefined && name.length > MAX_NAME_LENGTH;
  return isTooLong ? (buildName(tokens.slice(startIndex, endIndex)) ?? name) : name;
}
