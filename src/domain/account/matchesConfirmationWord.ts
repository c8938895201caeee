import { foldText } from '../text/foldText';

/** Ignores case, diacritics, script and surrounding spaces, so that any keyboard can type `word`. */
export function matchesConfirmationWord(text: string, word: string): boolean {
  return foldText(text.trim()) === foldText(word);
}
