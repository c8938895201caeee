import type { Language } from '../../../../../src/domain/settings/settings';
import { getLexicon } from '../vocabulary/Lexicon';
import type { Meaning } from '../vocabulary/vocabulary';
import { detectLanguage } from './detectLanguage';
import { joinWords } from './formatName';
import { splitCompound, splitWords } from './splitWords';
import { isCapitalized, isNumeric, type Token, type TokenizedText, type Word } from './token';

const MAX_PHRASE_WORD_COUNT = 5;
const MAX_ABBREVIATION_LENGTH = 4;
/** Shorter words of the other language are often false friends: "sat", "pet", "do". */
const MIN_FOREIGN_PHRASE_LENGTH = 5;

const NUMBER_PATTERN = /^\d+([.,]5)?$/;
const CLAUSE_BREAK_PATTERN = /[,;()|•·]|\s[-–—/]|[-–—]\s/;

interface Term extends Word {
  meaning?: Meaning;
}

function findMeaning(folded: string, language: Language): Meaning | undefined {
  const phrase = folded.replaceAll('-', ' ');
  const meaning = getLexicon(language).findMeaning(phrase);
  if (meaning || phrase.length < MIN_FOREIGN_PHRASE_LENGTH) {
    return meaning;
  }
  return getLexicon(language === 'sr' ? 'en' : 'sr').findMeaning(phrase);
}

/** Splits "2-year" and "8am". "check-in", "256GB", "5G" and "M2" stay whole. */
function splitKnownCompound(word: Word, language: Language): Word[] {
  const isModelNumber = /^(\d+[DGMWK]|\d\d?[aeisu]|\p{L}\d+)$/u.test(word.text);
  if (isModelNumber || findMeaning(word.folded, language)) {
    return [word];
  }
  const parts = splitCompound(word);
  return parts.every(part => isNumeric(part) || findMeaning(part.folded, language))
    ? parts
    : [word];
}

/** Returns how many leading `words` form the longest vocabulary phrase; at least 1. */
function countPhraseWords(words: Word[], language: Language): number {
  let wordCount = 1;
  let prefix = '';
  for (const [index, word] of words.entries()) {
    if (index > 0 && findMeaning(prefix + word.folded, language)) {
      wordCount = index + 1;
    }
    if (word.separator !== ' ') {
      break;
    }
    prefix += `${word.folded} `;
  }
  return wordCount;
}

function groupTerms(words: Word[], language: Language): Term[] {
  const terms: Term[] = [];
  for (let index = 0; index < words.length;) {
    const candidates = words.slice(index, index + MAX_PHRASE_WORD_COUNT);
    const phrase = candidates.slice(0, countPhraseWords(candidates, language));
    const folded = phrase.map(word => word.folded).join(' ');
    terms.push({
      text: joinWords(phrase),
      folded,
      separator: phrase.at(-1)?.separator ?? '',
      meaning: findMeaning(folded, language) ?? getLexicon(language).findMisspelledMeaning(folded),
    });
    index += phrase.length;
  }
  return terms;
}

function isSentenceEnd(term: Term, nextTerm: Term | undefined): boolean {
  if (!nextTerm || /[!?\n]/.test(term.separator)) {
    return true;
  }
  if (!term.separator.includes('.') || term.meaning?.tags.includes('abbreviation')) {
    return false;
  }
  return (
    isCapitalized(nextTerm) || (!isNumeric(term) && term.text.length > MAX_ABBREVIATION_LENGTH)
  );
}

function createToken(term: Term, index: number, terms: Term[]): Token {
  const { text, folded, separator, meaning } = term;
  const endsSentence = isSentenceEnd(term, terms[index + 1]);
  return {
    text,
    folded,
    separator,
    index,
    endsSentence,
    endsClause: endsSentence || CLAUSE_BREAK_PATTERN.test(separator),
    isInVocabulary: meaning !== undefined,
    isConsumed: false,
    // Every field is listed so that all tokens share one object shape, which V8 reads faster.
    tags: meaning?.tags ?? [],
    number: NUMBER_PATTERN.test(text) ? Number(text.replace(',', '.')) : meaning?.number,
    ordinal: meaning?.ordinal,
    count: meaning?.count,
    month: meaning?.month,
    weekday: meaning?.weekday,
    recurringWeekday: meaning?.recurringWeekday,
    namedHour: meaning?.namedHour,
    dayOffset: meaning?.dayOffset,
    dayPart: meaning?.dayPart,
    unit: meaning?.unit,
    frequency: meaning?.frequency,
  };
}

export function tokenizeText(text: string, interfaceLanguage: Language): TokenizedText {
  const words = splitWords(text);
  const language = detectLanguage(words.flatMap(splitCompound), interfaceLanguage);
  const parts = words.flatMap(word => splitKnownCompound(word, language));
  return { tokens: groupTerms(parts, language).map(createToken), language };
}
