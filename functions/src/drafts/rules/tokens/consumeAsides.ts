import { getClauseAfter, getSegmentAfter, getSegmentBefore } from './segments';
import { consumeTokens, hasContent, hasTag, type Token } from './token';

const MAX_GREETING_WORD_COUNT = 3;

/** Returns the aside that starts at `token`. "Send thank you cards" and "report lost card" have none. */
function findAside(tokens: Token[], token: Token): Token[] {
  const { index } = token;
  const followsContent = hasContent(getSegmentBefore(tokens, index));
  if (hasTag(token, 'command', 'courtesy')) {
    return followsContent && hasContent(getSegmentAfter(tokens, index)) ? [] : [token];
  }
  if (followsContent) {
    return [];
  }
  const clause = [token, ...getClauseAfter(tokens, index)];
  if (hasTag(token, 'greeting')) {
    const isOwnClause = clause.length <= MAX_GREETING_WORD_COUNT && clause.length < tokens.length;
    return isOwnClause ? clause : [token];
  }
  return hasContent(tokens.slice(0, index).filter(({ isConsumed }) => !isConsumed)) ? clause : [];
}

/** Consumes what is addressed to the reader: "remind me", "please", "Dear Ana", "not sure when". */
export function consumeAsides(tokens: Token[]): void {
  tokens
    .filter(token => hasTag(token, 'command', 'courtesy', 'greeting', 'remark'))
    .forEach(token => consumeTokens(findAside(tokens, token)));
}
