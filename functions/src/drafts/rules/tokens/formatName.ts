import upperFirst from 'lodash/upperFirst';
import { isCapitalized, type Word } from './token';

/** A quotation that opened before the first word. After a digit, the mark means inches. */
const UNOPENED_QUOTE_PATTERN = /^([^"„“]*\p{L})["“”]/u;

/** Returns `words` as typed, without the last one's separator. */
export function joinWords(words: Word[]): string {
  return words
    .map((word, index) => (index < words.length - 1 ? word.text + word.separator : word.text))
    .join('');
}

/** Returns the bracket or quotation mark that directly follows `word`, or an empty string. */
export function getClosingMark(word: Word | undefined): string {
  return word?.separator.match(/^[)"“”]/)?.[0] ?? '';
}

/** Returns `words` with a capital first letter ("iPhone" stays), or undefined for no words. */
export function formatName(words: Word[]): string | undefined {
  const text = joinWords(words).replace(UNOPENED_QUOTE_PATTERN, '$1');
  const name = /[("„“]/.test(text) ? text + getClosingMark(words.at(-1)) : text;
  return (isCapitalized(words[0]) ? name : upperFirst(name)) || undefined;
}
