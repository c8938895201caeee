import dropRightWhile from 'lodash/dropRightWhile';
import dropWhile from 'lodash/dropWhile';
import { listSegments } from '../tokens/segments';
import {
  consumeTokens,
  hasTag,
  isCapitalized,
  isFollowedBy,
  isFunctionWord,
  type Token,
} from '../tokens/token';
import type { Tag } from '../vocabulary/vocabulary';

function isLeadingNoise(token: Token, index: number, segment: ArrayLike<Token>): boolean {
  const isBrand = isCapitalized(token) && isCapitalized(segment[index + 1]) && token.index > 0;
  return isFunctionWord(token) || (hasTag(token, 'new') && !isBrand);
}

/** A single capital ends a model name: "Xbox Series S". */
function isTrailingNoise(token: Token): boolean {
  return isFunctionWord(token) && !/^[A-HJ-Z]$/.test(token.text);
}

/** Returns the unconsumed word groups between punctuation, without function words at their ends. */
export function listNounPhrases(tokens: Token[]): Token[][] {
  return listSegments(tokens, token => token.endsClause || isFollowedBy(token, ':'))
    .map(segment => dropRightWhile(dropWhile(segment, isLeadingNoise), isTrailingNoise))
    .filter(phrase =>
      phrase.some(token => !hasTag(token, 'commandPart', 'expiry', 'person') && !token.dayPart),
    );
}

/** Consumes a label with its value, as in "Proizvod: Aparat za kafu", and returns the value. */
export function extractLabelled(tokens: Token[], labelTag: Tag): Token[] | undefined {
  const label = tokens.find(token => hasTag(token, labelTag) && isFollowedBy(token, ':'));
  const previous = label && tokens[label.index - 1];
  // "Apple Store:" is a sender, not a label.
  if (!label || (isCapitalized(previous) && previous?.separator === ' ' && !previous.isConsumed)) {
    return undefined;
  }
  const [value] = listNounPhrases(tokens.slice(label.index + 1));
  consumeTokens([label, ...(value ?? [])]);
  return value;
}
