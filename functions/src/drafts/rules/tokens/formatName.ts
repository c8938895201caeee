import upperFirst from 'lodash/upperFirst';
import { isCapitalized, type Word } from './token';

/** Returns `words` as typed, without the last one's separator. */
export function joinWords(words: Word[]): string {
  return words
    .map((word, index) => (index < words.length - 1 ? word.text + word.separator : word.text))
    .join('');
}

/** Returns `words` with a capital first letter ("iPhone" stays), or undefined for no words. */
export function formatName(words: Word[]): string | undefined {
  const text = joinWords(words);
  const closingMark = /[("„“]/.test(text) ? words.at(-1)?.separator.match(/^[)"“”]/) : null;
  const name = text + (closingMark?.[0] ?? '');
  return (isCapitalized(words[0]) ? name : upperFirst(name)) || undefined;
}
