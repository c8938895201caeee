import type { Language } from '../../../../../src/domain/settings/settings';
import type { Meaning, Tag } from '../vocabulary/vocabulary';

export interface Word {
  /** As typed. */
  text: string;
  /** Lower-case Latin without diacritics. */
  folded: string;
  /** The spaces and punctuation between this word and the next. */
  separator: string;
}

/** A word, a number or a vocabulary phrase. */
export interface Token extends Word, Meaning {
  index: number;
  isInVocabulary: boolean;
  endsClause: boolean;
  endsSentence: boolean;
  /** Set once a pipeline step has used the token. Names are built from the other tokens. */
  isConsumed: boolean;
}

export interface TokenizedText {
  tokens: Token[];
  /** The language of the text, which may differ from the interface's. */
  language: Language;
}

export function hasAnyTag(token: Token | undefined, tags: Tag[]): boolean {
  return token !== undefined && token.tags.some(tag => tags.includes(tag));
}

export function hasTag(token: Token | undefined, ...tags: Tag[]): boolean {
  return hasAnyTag(token, tags);
}

export function containsTag(tokens: Token[], ...tags: Tag[]): boolean {
  return tokens.some(token => hasTag(token, ...tags));
}

export function isCapitalized(word: Word | undefined): boolean {
  // The optional lower-case letter admits "iStyle" and "eBay".
  return word !== undefined && /^\p{Ll}?\p{Lu}/u.test(word.text);
}

export function isTitleCase(word: Word): boolean {
  return /^\p{Lu}\p{Ll}/u.test(word.text);
}

export function isNumeric(word: Word | undefined): boolean {
  return word !== undefined && /^\d[\d.,:/-]*$/.test(word.text);
}

export function isPlainWord(token: Token | undefined): boolean {
  return token !== undefined && !token.isInVocabulary && !isNumeric(token);
}

export function isFunctionWord(token: Token): boolean {
  return hasTag(token, 'article', 'preposition', 'filler', 'opener');
}

/** True when a token could be part of a name. */
export function hasContent(tokens: Token[]): boolean {
  return tokens.some(token => !isFunctionWord(token) && !hasTag(token, 'commandPart'));
}

export function isFollowedBy(word: Word | undefined, punctuation: string): boolean {
  return word !== undefined && word.separator.trimStart().startsWith(punctuation);
}

export function consumeTokens(tokens: Token[]): void {
  for (const token of tokens) {
    token.isConsumed = true;
  }
}

export function consumeTagged(tokens: Token[], ...tags: Tag[]): void {
  consumeTokens(tokens.filter(token => hasTag(token, ...tags)));
}
