import sumBy from 'lodash/sumBy';
import type { Language } from '../../../../../src/domain/settings/settings';
import { getLexicon } from '../vocabulary/Lexicon';
import { isCapitalized, type Word } from './token';

/** Diacritics in a capitalized word do not count: "call Miloš" is English. */
function hasSerbianLetters(word: Word): boolean {
  return /\p{sc=Cyrillic}/u.test(word.text) || (/[čćšžđ]/.test(word.text) && !isCapitalized(word));
}

function isInLanguage(word: Word, language: Language): boolean {
  return hasSerbianLetters(word)
    ? language === 'sr'
    : getLexicon(language).findMeaning(word.folded) !== undefined;
}

/** Returns the language that accounts for more letters of `words`; `fallback` on a tie. */
export function detectLanguage(words: Word[], fallback: Language): Language {
  const countLetters = (language: Language): number =>
    sumBy(words, word => (isInLanguage(word, language) ? word.text.length : 0));
  const difference = countLetters('sr') - countLetters('en');
  if (difference === 0) {
    return fallback;
  }
  return difference > 0 ? 'sr' : 'en';
}
