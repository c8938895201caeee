import type { Duration } from '../duration';
import type { ENGLISH } from './english';

/**
 * Comma-separated words and phrases as `foldText` returns them. In Serbian, `*` stands for any
 * case ending and `E` for the ekavian and ijekavian spellings e, je and ije.
 */
export type PhraseList = string;

/** A word's grammatical role. The English table defines and documents the set. */
export type Tag = keyof typeof ENGLISH.tags;

export const DAY_PARTS = ['morning', 'afternoon', 'evening', 'night'] as const;

export type DayPart = (typeof DAY_PARTS)[number];

type ValueTable<Value> = readonly (readonly [Value, PhraseList])[];

export interface Vocabulary {
  /** Minutes that "half" adds to the hour after it: "half seven" is 7:30, "pola sedam" 6:30. */
  halfHourOffset: number;
  /** Matches the folded form of a regular past-tense verb or participle. */
  pastTensePattern: RegExp;
  numbers: Record<number, PhraseList>;
  ordinals: Record<number, PhraseList>;
  /** "once", "twice". */
  counts: Record<number, PhraseList>;
  /** January is 1. */
  months: Record<number, PhraseList>;
  /** Monday is 1. */
  weekdays: Record<number, PhraseList>;
  recurringWeekdays: Record<number, PhraseList>;
  namedHours: Record<number, PhraseList>;
  /** Days from today. */
  dayOffsets: Record<number, PhraseList>;
  dayParts: Record<DayPart, PhraseList>;
  units: ValueTable<Duration>;
  frequencies: ValueTable<Duration>;
  /** Prefixes that multiply a frequency word: "semiannual", "dvogodišnja". */
  multipliers: Record<number, PhraseList>;
  tags: Record<Tag, PhraseList>;
}

/** Everything that one word or phrase can mean. The grammar picks a reading from the context. */
export interface Meaning {
  tags: Tag[];
  number?: number;
  ordinal?: number;
  count?: number;
  month?: number;
  weekday?: number;
  recurringWeekday?: number;
  namedHour?: number;
  dayOffset?: number;
  dayPart?: DayPart;
  unit?: Duration;
  frequency?: Duration;
}
