import { type CalendarDate, parseCalendarDate } from '../../../../../src/domain/dates/calendarDate';
import { DAYS_PER_WEEK } from '../../../../../src/domain/dates/durations';
import type { CalendarRule } from '../../../../../src/domain/items/calendarRule';
import { type DateExpression, resolveDate } from '../dateExpression';
import { convertToDays, type Duration } from '../duration';
import type { Frequency } from '../grammar/frequencies';
import { parseOrdinal } from '../grammar/numbers';
import { parseDate } from '../grammar/parseDate';
import { consumePhrase, findPhrases } from '../tokens/phrases';
import { getClauseAfter, getClauseBefore } from '../tokens/segments';
import { consumeTagged, hasTag, type Token, type TokenizedText } from '../tokens/token';

function getRuleInterval(period: Duration): Omit<CalendarRule, 'startDate'> | undefined {
  if (period.unit === 'months' || period.unit === 'years') {
    return { interval: period.amount, unit: period.unit };
  }
  const weekCount = convertToDays(period) / DAYS_PER_WEEK;
  return Number.isInteger(weekCount) ? { interval: weekCount, unit: 'weeks' } : undefined;
}

/** Consumes "on 5 March" or "starting Monday". "Until June 5" and "next week" stay in the name. */
function extractStartDate(text: TokenizedText): DateExpression | undefined {
  const date = findPhrases(text, parseDate).find(
    ({ value, tokens }) =>
      value.kind !== 'undetermined' &&
      (value.kind === 'dayOfMonth' || !hasTag(tokens[0], 'expiry')),
  );
  if (date) {
    consumeTagged(getClauseBefore(text.tokens, date.startIndex).slice(-2), 'start');
  }
  return consumePhrase(date);
}

/**
 * Returns the next `anchor` day. A rule for the 31st or the last day must start on a 31st; in a
 * shorter month it starts on the previous one, so that this month's occurrence is not skipped.
 */
function resolveAnchor(anchor: DateExpression, today: CalendarDate): CalendarDate | undefined {
  if (anchor.kind !== 'dayOfMonth') {
    return resolveDate(anchor, today, 'future');
  }
  const day = anchor.day === 'last' ? 31 : anchor.day;
  const isInCurrentMonth = day <= parseCalendarDate(today).daysInMonth();
  return resolveDate({ ...anchor, day }, today, isInCurrentMonth ? 'future' : 'past');
}

/** True for "except Sundays" and "osim vikenda". */
function excludesDays(tokens: Token[]): boolean {
  return tokens
    .filter(token => hasTag(token, 'except'))
    .flatMap(({ index }) => getClauseAfter(tokens, index))
    .some(token => token.weekday || token.recurringWeekday || hasTag(token, 'weekend'));
}

/** True for "the 1st and 15th", "weekly Mon Wed Fri" and "daily except Sunday": no single interval. */
export function hasSeveralDays(text: TokenizedText, { anchor }: Frequency): boolean {
  const dates = [anchor, ...findPhrases(text, parseDate).map(date => date.value)];
  const weekdays = dates.flatMap(date => (date?.kind === 'weekday' ? [date.weekday] : []));
  const days = dates.flatMap(date => (date?.kind === 'dayOfMonth' ? [date.day] : []));
  const listedDays = findPhrases(text, parseOrdinal)
    .filter(({ startIndex, endIndex }) =>
      [startIndex - 1, endIndex].some(index => hasTag(text.tokens[index], 'and')),
    )
    .map(ordinal => ordinal.value);
  return (
    excludesDays(text.tokens) ||
    new Set(weekdays).size > 1 ||
    new Set([...days, ...listedDays]).size > 1
  );
}

/** Returns the fixed dates of a repetition that names a day: "every Tuesday", "svakog 1. u mesecu". */
export function extractCalendarRule(
  text: TokenizedText,
  { period, anchor }: Frequency,
  today: CalendarDate,
): CalendarRule | undefined {
  const interval = period && getRuleInterval(period);
  // A start date that no rule can hold stays in the name, where the user sees it.
  if (!interval) {
    return undefined;
  }
  const statedDate = extractStartDate(text);
  const statedStartDate = statedDate && resolveAnchor(statedDate, today);
  const startDate = anchor ? resolveAnchor(anchor, statedStartDate ?? today) : statedStartDate;
  return startDate ? { ...interval, startDate } : undefined;
}
