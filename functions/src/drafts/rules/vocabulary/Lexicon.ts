import memoize from 'lodash/memoize';
import range from 'lodash/range';
import type { Language } from '../../../../../src/domain/settings/settings';
import { ENGLISH } from './english';
import { indexMeanings } from './indexMeanings';
import { SERBIAN } from './serbian';
import type { Meaning, Vocabulary } from './vocabulary';

// Below these lengths, one edit often gives another real word: "sedmica" and "sednica".
const MIN_LENGTH_FOR_OMISSION = 6;
const MIN_LENGTH_FOR_SUBSTITUTION = 8;

/** Edits keep the first and last letter: "early" is not "yearly", nor "večera" "večeras". */
function listOmissions(word: string): string[] {
  return range(1, word.length - 1).map(index => word.slice(0, index) + word.slice(index + 1));
}

function listTranspositions(word: string): string[] {
  return range(1, word.length - 1).map(
    index => word.slice(0, index) + word[index + 1] + word[index] + word.slice(index + 2),
  );
}

function isKeyword({ tags, unit, frequency, month, weekday, dayOffset }: Meaning): boolean {
  const value = unit ?? frequency ?? month ?? weekday ?? dayOffset;
  return value !== undefined || tags.includes('warranty') || tags.includes('every');
}

/** The look-up index of one language's vocabulary. */
export class Lexicon {
  private readonly meanings: Map<string, Meaning>;
  private readonly misspellings = new Map<string, Meaning>();

  constructor(readonly vocabulary: Vocabulary) {
    this.meanings = indexMeanings(vocabulary);
    for (const [word, meaning] of this.meanings) {
      const isCompound = word.includes(' ') || (meaning.frequency?.amount ?? 1) !== 1;
      if (word.length >= MIN_LENGTH_FOR_OMISSION && !isCompound && isKeyword(meaning)) {
        const variants = [word, ...listOmissions(word), ...listTranspositions(word)];
        variants.forEach(variant => this.misspellings.set(variant, meaning));
      }
    }
  }

  findMeaning(phrase: string): Meaning | undefined {
    return this.meanings.get(phrase);
  }

  /** Returns the meaning of the schedule or warranty keyword that is one edit from `word`. */
  findMisspelledMeaning(word: string): Meaning | undefined {
    const omissions = word.length >= MIN_LENGTH_FOR_SUBSTITUTION ? listOmissions(word) : [];
    return [word, ...omissions].map(variant => this.misspellings.get(variant)).find(Boolean);
  }
}

/** Builds each index on first use, so that the other functions' cold starts do not pay for it. */
export const getLexicon = memoize(
  (language: Language): Lexicon => new Lexicon(language === 'sr' ? SERBIAN : ENGLISH),
);
