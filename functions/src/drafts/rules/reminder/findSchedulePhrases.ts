import { findPhrases, type Phrase } from '../tokens/phrases';
import { containsTag, type TokenizedText } from '../tokens/token';
import type { PhraseParser } from '../tokens/TokenCursor';

/** Returns the matches, most relevant first: in "moved from Monday to Friday" that is the last one. */
export function findSchedulePhrases<Value>(
  text: TokenizedText,
  parser: PhraseParser<Value>,
): Phrase<Value>[] {
  const phrases = findPhrases(text, parser);
  return containsTag(text.tokens, 'rescheduled') ? phrases.reverse() : phrases;
}
