import uniq from 'lodash/uniq';
import type { CalendarDate } from '../../../../../src/domain/dates/calendarDate';
import { isPastDate } from '../dateExpression';
import { convertToDays } from '../duration';
import {
  type Frequency,
  parseExplicitFrequency,
  parseFrequencyWord,
  parseInterval,
} from '../grammar/frequencies';
import { hasAlternative } from '../grammar/hasAlternative';
import { parseDate } from '../grammar/parseDate';
import { consumePhrase, findPhrases, type Phrase } from '../tokens/phrases';
import {
  consumeTagged,
  containsTag,
  hasTag,
  isPlainWord,
  type TokenizedText,
} from '../tokens/token';

/** True for "send the quarterly report tomorrow", where the word describes a noun in a dated task. */
function isDescriptive(text: TokenizedText, word: Phrase<Frequency>, today: CalendarDate): boolean {
  const { tokens } = text;
  const nextToken = tokens[word.endIndex];
  const precedesNoun =
    !word.tokens.at(-1)?.endsClause &&
    (isPlainWord(nextToken) || hasTag(nextToken, 'task', 'receipt'));
  if (!precedesNoun || containsTag(tokens, 'lastDone', 'repeat')) {
    return false;
  }
  const date = findPhrases(text, parseDate)[0]?.value;
  const unit = word.value.period?.unit;
  const isAnchor =
    (date?.kind === 'weekday' && unit === 'weeks') ||
    (date?.kind === 'dayOfMonth' && unit === 'months');
  return date !== undefined && !isAnchor && !isPastDate(date, today);
}

function isAdjacent(first: Phrase<unknown>, second: Phrase<unknown>): boolean {
  return first.endIndex === second.startIndex && !first.tokens.at(-1)?.endsClause;
}

/** True for "na more 15. jula na 10 dana", where the duration is next to the event's date. */
function isEventLength(
  text: TokenizedText,
  interval: Phrase<Frequency>,
  today: CalendarDate,
): boolean {
  // "Na 2 nedelje u petak" can be a calendar rule; an interval in days cannot.
  const isInDays = interval.value.period?.unit === 'days';
  return findPhrases(text, parseDate).some(
    date =>
      (isAdjacent(date, interval) ||
        (isInDays && isAdjacent(interval, date) && date.tokens.at(-1)?.endsClause)) &&
      !containsTag(date.tokens, 'start') &&
      !isPastDate(date.value, today),
  );
}

/** Returns the phrases that state a repetition only in some contexts: "na 10 dana", "quarterly". */
function findImplicitFrequencies(text: TokenizedText, today: CalendarDate): Phrase<Frequency>[] {
  const intervals = findPhrases(text, parseInterval);
  if (intervals[0] && !isEventLength(text, intervals[0], today)) {
    return intervals;
  }
  const word = findPhrases(text, parseFrequencyWord).at(-1);
  return word && !isDescriptive(text, word, today) ? [word] : [];
}

/** True for "every 3 days in summer, every 10 days in winter". */
function hasSeveralPeriods(phrases: Phrase<Frequency>[]): boolean {
  const periods = phrases.flatMap(({ value }) => value.period ?? []);
  return uniq(periods.map(convertToDays)).length > 1;
}

/** Consumes the repetition phrases. Returns undefined when the text states no repetition. */
export function extractFrequency(text: TokenizedText, today: CalendarDate): Frequency | undefined {
  const phrases = findPhrases(text, parseExplicitFrequency);
  phrases.forEach(consumePhrase);
  const anchored = phrases.find(phrase => phrase.value.anchor)?.value;

  // In "every 2 weeks on Mondays", the phrase without the anchor has the period.
  const explicitPeriods = phrases.filter(phrase => !phrase.value.anchor);
  const periods =
    explicitPeriods.length > 0 ? explicitPeriods : findImplicitFrequencies(text, today);
  periods.forEach(consumePhrase);
  consumeTagged(text.tokens, 'repeat');
  if (
    hasSeveralPeriods(periods) ||
    [...phrases, ...periods].some(phrase => hasAlternative(text.tokens, phrase))
  ) {
    return {};
  }

  const frequency = periods[0]?.value;
  const isRepeating = frequency || anchored || containsTag(text.tokens, 'repeat');
  return isRepeating
    ? { period: (frequency ?? anchored)?.period, anchor: anchored?.anchor }
    : undefined;
}
