import takeWhile from 'lodash/takeWhile';
import type { CalendarDate } from '../../../../../src/domain/dates/calendarDate';
import {
  type DateExpression,
  isFutureDate,
  isPastDate,
  UNDETERMINED_DATE,
} from '../dateExpression';
import { hasAlternative } from '../grammar/hasAlternative';
import { parseDate } from '../grammar/parseDate';
import { consumePhrase, findPhrases, type Phrase } from '../tokens/phrases';
import { getClauseAfter, getSegmentAfter, getSegmentBefore } from '../tokens/segments';
import {
  consumeTokens,
  containsTag,
  hasTag,
  isPlainWord,
  type Token,
  type TokenizedText,
} from '../tokens/token';
import { getLexicon } from '../vocabulary/Lexicon';

type DatePhrase = Phrase<DateExpression>;

function isPastTense({ language }: TokenizedText, token: Token): boolean {
  const { pastTensePattern } = getLexicon(language).vocabulary;
  return (
    hasTag(token, 'pastTense', 'acquisition', 'purchase') ||
    (isPlainWord(token) && pastTensePattern.test(token.folded))
  );
}

/** Returns the words before `date`, back to the start of its clause or to the frequency phrase. */
function getIntroduction({ tokens }: TokenizedText, date: DatePhrase): Token[] {
  return getSegmentBefore(tokens, date.startIndex);
}

/** True after "last done" or "zadnji put", but not after "last bus" or "poslednji rok". */
function hasExplicitMarker(text: TokenizedText, date: DatePhrase): boolean {
  return getIntroduction(text, date).some((token, index, introduction) => {
    const nextToken = introduction[index + 1];
    const isComplete = token.folded.includes(' ') || !nextToken || isPastTense(text, nextToken);
    return hasTag(token, 'lastDone') && isComplete;
  });
}

/** True for "15. aprila svake godine", whatever precedes it: "vozila" and "Jovan" resemble verbs. */
function isAnniversary({ tokens }: TokenizedText, { value, endIndex }: DatePhrase): boolean {
  const isYearly = getClauseAfter(tokens, endIndex - 1).some(
    token => token.isConsumed && (token.unit ?? token.frequency)?.unit === 'years',
  );
  return isYearly && value.kind === 'dayOfYear' && value.year === undefined;
}

function isCompletionDate(text: TokenizedText, date: DatePhrase, today: CalendarDate): boolean {
  const words = [...getIntroduction(text, date), ...date.tokens];
  if (containsTag(words, 'start') || isAnniversary(text, date)) {
    return false;
  }
  const [nextToken] = getSegmentAfter(text.tokens, date.endIndex - 1);
  return (
    isPastDate(date.value, today) ||
    containsTag(words, 'lastDone') ||
    [...words, nextToken].some(token => token && isPastTense(text, token))
  );
}

/** Consumes the clause around `date` if the task is named before it, else only its marker. */
function consumeContext(text: TokenizedText, date: DatePhrase): void {
  const { tokens } = text;
  const introduction = getIntroduction(text, date);
  const precedingTokens = tokens.slice(0, date.startIndex - introduction.length);
  if (precedingTokens.some(isPlainWord)) {
    consumeTokens([...introduction, ...getSegmentAfter(tokens, date.endIndex - 1)]);
    return;
  }
  const markerIndex = introduction.findIndex(token => hasTag(token, 'lastDone'));
  const marker = markerIndex < 0 ? [] : introduction.slice(markerIndex);
  consumeTokens(takeWhile(marker, token => hasTag(token, 'lastDone') || isPastTense(text, token)));
}

/** Consumes the date of the last completion. Unless `isRepeating`, it needs an explicit marker. */
export function extractLastDone(
  text: TokenizedText,
  today: CalendarDate,
  isRepeating: boolean,
): DateExpression | undefined {
  if (!isRepeating && !containsTag(text.tokens, 'lastDone')) {
    return undefined;
  }
  const lastDone = findPhrases(text, parseDate).find(
    date =>
      (hasExplicitMarker(text, date) || (isRepeating && isCompletionDate(text, date, today))) &&
      !isFutureDate(date.value, today),
  );
  if (!lastDone) {
    return undefined;
  }
  consumeContext(text, lastDone);
  consumePhrase(lastDone);
  return hasAlternative(text.tokens, lastDone) ? UNDETERMINED_DATE : lastDone.value;
}
