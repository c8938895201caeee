import { consumeTokens, isPlainWord, type Token, type TokenizedText } from './token';
import { type PhraseParser, TokenCursor } from './TokenCursor';

export interface Phrase<Value> {
  value: Value;
  tokens: Token[];
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

/** Returns the non-overlapping matches of `parser` among the unconsumed tokens, in text order. */
export function findPhrases<Value>(
  text: TokenizedText,
  parser: PhraseParser<Value>,
): Phrase<Value>[] {
  const phrases: Phrase<Value>[] = [];
  const cursor = new TokenCursor(text, 0);
  while (cursor.index < text.tokens.length) {
    const startIndex = cursor.index;
    // Every phrase starts with a number or a vocabulary word.
    const value =
      cursor.current && !isPlainWord(cursor.current) ? cursor.attempt(parser) : undefined;
    if (value === undefined) {
      cursor.index++;
    } else {
      const endIndex = cursor.index;
      phrases.push({
        value,
        startIndex,
        endIndex,
        tokens: text.tokens.slice(startIndex, endIndex),
      });
    }
  }
  return phrases;
}

/** Consumes the tokens of `phrase` and returns its value. */
export function consumePhrase<Value>(phrase: Phrase<Value> | undefined): Value | undefined {
  consumeTokens(phrase?.tokens ?? []);
  return phrase?.value;
}

/** Consumes the first match of `parser` and returns its value. */
export function consumeFirst<Value>(
  text: TokenizedText,
  parser: PhraseParser<Value>,
): Value | undefined {
  return consumePhrase(findPhrases(text, parser)[0]);
}

export function consumeAll(text: TokenizedText, parser: PhraseParser<unknown>): void {
  findPhrases(text, parser).forEach(consumePhrase);
}
