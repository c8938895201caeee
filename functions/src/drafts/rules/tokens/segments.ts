import takeRightWhile from 'lodash/takeRightWhile';
import takeWhile from 'lodash/takeWhile';
import type { Token } from './token';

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

/** Returns the unconsumed tokens directly before `index` in its clause. */
export function getSegmentBefore(tokens: Token[], index: number): Token[] {
  return takeRightWhile(getClauseBefore(tokens, index), token => !token.isConsumed);
}

/** Returns the unconsumed tokens directly after `index` in its clause. */
export function getSegmentAfter(tokens: Token[], index: number): Token[] {
  return takeWhile(getClauseAfter(tokens, index), token => !token.isConsumed);
}
