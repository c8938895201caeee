import type { PhraseList } from './vocabulary';

const EXPANSIONS: Record<string, string[]> = {
  '*': ['', 'a', 'e', 'i', 'o', 'u', 'om', 'em', 'og', 'eg', 'oj', 'ih', 'im', 'oga'],
  E: ['e', 'je', 'ije'],
};

function expandPhrase(phrase: string): string[] {
  const [placeholder = ''] = phrase.match(/[*E]/) ?? [];
  const expansions = EXPANSIONS[placeholder];
  return expansions?.flatMap(text => expandPhrase(phrase.replace(placeholder, text))) ?? [phrase];
}

/** Returns every spelling that `phraseList` stands for. */
export function expandPhrases(phraseList: PhraseList): string[] {
  return phraseList.split(/,\s*/).filter(Boolean).flatMap(expandPhrase);
}
