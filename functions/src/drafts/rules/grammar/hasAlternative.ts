import type { Phrase } from '../tokens/phrases';
import { hasTag, isFunctionWord, isPlainWord, type Token } from '../tokens/token';

/** True when `token` starts a date, a time or a duration. In "or 5000 miles" it is a quantity. */
function startsScheduleValue(tokens: Token[], token: Token | undefined): boolean {
  if (!token) {
    return false;
  }
  const nextToken = token.endsClause ? undefined : tokens[token.index + 1];
  if (token.number !== undefined) {
    return !hasTag(nextToken, 'measure', 'currency') && !isPlainWord(nextToken);
  }
  if (hasTag(token, 'every') && nextToken?.number !== undefined) {
    return startsScheduleValue(tokens, nextToken);
  }
  const value = token.weekday ?? token.dayOffset ?? token.month ?? token.unit ?? token.frequency;
  return value !== undefined || hasTag(token, 'every', 'next', 'last');
}

/**
 * True when the text gives a second value beside `phrase`, so that it determines neither: "Tuesday
 * or Wednesday", "2 ili 3 godine", "every 4 weeks, no wait, 5".
 */
export function hasAlternative(
  tokens: Token[],
  { startIndex, endIndex }: Phrase<unknown>,
): boolean {
  const [conjunction, alternative] = tokens
    .slice(endIndex)
    .filter(token => !hasTag(token, 'warranty') && !isFunctionWord(token));
  const precedesAlternative =
    hasTag(conjunction, 'or', 'correction') && startsScheduleValue(tokens, alternative);
  const followsAlternative =
    hasTag(tokens[startIndex - 1], 'or') && tokens[startIndex - 2]?.number !== undefined;
  return precedesAlternative || followsAlternative;
}
