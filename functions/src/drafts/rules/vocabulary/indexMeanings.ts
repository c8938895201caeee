import { scaleDuration } from '../duration';
import { expandPhrases } from './expandPhrases';
import { DAY_PARTS, type Meaning, type PhraseList, type Tag, type Vocabulary } from './vocabulary';

type Entry = [phrases: string[], meaning: Partial<Meaning>];

function listNumericEntries(table: Record<number, PhraseList>, field: keyof Meaning): Entry[] {
  return Object.entries(table).map(([value, list]) => [
    expandPhrases(list),
    { [field]: Number(value) },
  ]);
}

function listFrequencyEntries({ frequencies, multipliers }: Vocabulary): Entry[] {
  return frequencies.flatMap(([frequency, list]): Entry[] => {
    const words = expandPhrases(list);
    const compounds = Object.entries(multipliers).map(([factor, prefixes]): Entry => [
      expandPhrases(prefixes).flatMap(prefix =>
        words.flatMap(word => [prefix + word, `${prefix} ${word}`]),
      ),
      { frequency: scaleDuration(frequency, Number(factor)) },
    ]);
    return [[words, { frequency }], ...compounds];
  });
}

function listEntries(vocabulary: Vocabulary): Entry[] {
  const { dayParts, units, tags } = vocabulary;
  return [
    ...listNumericEntries(vocabulary.numbers, 'number'),
    ...listNumericEntries(vocabulary.ordinals, 'ordinal'),
    ...listNumericEntries(vocabulary.counts, 'count'),
    ...listNumericEntries(vocabulary.months, 'month'),
    ...listNumericEntries(vocabulary.weekdays, 'weekday'),
    ...listNumericEntries(vocabulary.recurringWeekdays, 'recurringWeekday'),
    ...listNumericEntries(vocabulary.namedHours, 'namedHour'),
    ...listNumericEntries(vocabulary.dayOffsets, 'dayOffset'),
    ...listFrequencyEntries(vocabulary),
    ...DAY_PARTS.map((dayPart): Entry => [expandPhrases(dayParts[dayPart]), { dayPart }]),
    ...units.map(([unit, list]): Entry => [expandPhrases(list), { unit }]),
    ...Object.entries(tags).map(([tag, list]): Entry => [
      expandPhrases(list),
      { tags: [tag as Tag] },
    ]),
  ];
}

/** Inverts `vocabulary` into a map from each spelling to all of its meanings. */
export function indexMeanings(vocabulary: Vocabulary): Map<string, Meaning> {
  const meanings = new Map<string, Meaning>();
  for (const [phrases, { tags = [], ...values }] of listEntries(vocabulary)) {
    for (const phrase of phrases) {
      const existing = meanings.get(phrase) ?? { tags: [] };
      meanings.set(phrase, { ...existing, ...values, tags: [...existing.tags, ...tags] });
    }
  }
  return meanings;
}
