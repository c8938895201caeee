import type { CalendarDate } from '../../../../../src/domain/dates/calendarDate';
import { isPastDate } from '../dateExpression';
import {
  type Frequency,
  parseExplicitFrequency,
  parseFrequencyWord,
  parseInterval,
} from '../grammar/frequencies';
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

/** Consumes the repetition phrases. Returns undefined when the text states no repetition. */
export function extractFrequency(text: TokenizedText, today: CalendarDate): Frequency | undefined {
  const phrases = findPhrases(text, parseExplicitFrequency);
  phrases.forEach(consumePhrase);
  const anchored = phrases.find(phrase => phrase.value.anchor)?.value;

  // In "every 2 weeks on Mondays", the phrase without the anchor has the period.
  let frequency = phrases.find(phrase => !phrase.value.anchor)?.value;
  frequency ??= consumePhrase(findPhrases(text, parseInterval)[0]);
  if (!frequency) {
    const word = findPhrases(text, parseFrequencyWord).at(-1);
    frequency = word && !isDescriptive(text, word, today) ? consumePhrase(word) : undefined;
  }

  consumeTagged(text.tokens, 'repeat');
  const isRepeating = frequency || anchored || containsTag(text.tokens, 'repeat');
  return isRepeating
    ? { period: (frequency ?? anchored)?.period, anchor: anchored?.anchor }
    : undefined;
}
