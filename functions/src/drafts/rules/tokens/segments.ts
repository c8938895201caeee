import takeRightWhile from 'lodash/takeRightWhile';
import takeWhile from 'lodash/takeWhile';
import { consumeTagged, consumeTokens, hasTag, type Token } from './token';

const MAX_GREETING_WORD_COUNT = 3;

/** Returns the runs of adjacent unconsumed tokens. A run also ends where `isBoundary` holds. */
export function listSegments(
  tokens: Token[],
  isBoundary: (token: Token) => boolean = () => false,
): Token[][] {
  const segments: Token[][] = [[]];
  for (const token of tokens) {
    if (!token.isConsumed) {
      segments.at(-1)?.push(token);
    }
    if (token.isConsumed || isBoundary(token)) {
      segments.push([]);
    }
  }
  return segments.filter(segment => segment.length > 0);
}

/** Returns the tokens that precede `index` in its clause. */
export function getClauseBefore(tokens: Token[], index: number): Token[] {
  return takeRightWhile(tokens.slice(0, index), token => !token.endsClause);
}

/** Returns the tokens that follow `index` in its clause. */
export function getClauseAfter(tokens: Token[], index: number): Token[] {
  return takeWhile(tokens.slice(index + 1), token => !tokens[token.index - 1]?.endsClause);
}

/** Consumes what is addressed to the reader: "remind me", "please", "Dear Ana", "not sure when". */
export function consumeAsides(tokens: Token[]): void {
  consumeTagged(tokens, 'command', 'courtesy');
  for (const token of tokens) {
    if (hasTag(token, 'remark') && token.index > 0) {
      consumeTokens([token, ...getClauseAfter(tokens, token.index)]);
    }
    const startsSentence = tokens[token.index - 1]?.separator !== ' ';
    if (hasTag(token, 'greeting') && startsSentence) {
      const greeting = [token, ...getClauseAfter(tokens, token.index)];
      const isOwnClause =
        greeting.length <= MAX_GREETING_WORD_COUNT && greeting.length < tokens.length;
      consumeTokens(isOwnClause ? greeting : [token]);
    }
  }
}
