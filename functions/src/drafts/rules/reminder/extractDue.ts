import inRange from 'lodash/inRange';
import type { Moment } from 'moment';
import { parseCalendarDate } from '../../../../../src/domain/dates/calendarDate';
import { type DeviceTime, formatDateTime } from '../../deviceTime';
import { type DateExpression, isPastDate, resolveDate, UNDETERMINED_DATE } from '../dateExpression';
import { type Duration, isCalendarUnit } from '../duration';
import { parseDuration } from '../grammar/durations';
import { hasAlternative } from '../grammar/hasAlternative';
import { parseDate } from '../grammar/parseDate';
import type { TimeExpression } from '../grammar/parseTime';
import { consumeFirst, consumePhrase } from '../tokens/phrases';
import { hasTag, type TokenizedText } from '../tokens/token';
import type { TokenCursor } from '../tokens/TokenCursor';
import type { DayPart } from '../vocabulary/vocabulary';
import { extractTime } from './extractTime';
import { findSchedulePhrases } from './findSchedulePhrases';
import { resolveTime } from './resolveTime';

interface Due {
  date?: string;
  time?: string;
}

/** "Za 2h" is in two hours, but "za 17h" is at 17:00. */
const MIN_CLOCK_HOUR = 9;
const END_HOUR_BY_DAY_PART = { morning: 12, afternoon: 18, evening: 24, night: 24 };

/** "in 20 minutes", "za pola sata", "4 min from now". */
function parseCountdown(cursor: TokenCursor): Duration | undefined {
  const canIntroduceTime = cursor.isAt('for');
  const hasPrefix = cursor.accept('within');
  const duration = parseDuration(cursor);
  if (
    !duration ||
    (canIntroduceTime &&
      cursor.previous?.folded === 'h' &&
      inRange(duration.amount, MIN_CLOCK_HOUR, 24))
  ) {
    return undefined;
  }
  // "m" is months in an interval or a warranty, and minutes here.
  const unit = cursor.previous?.folded === 'm' ? 'minutes' : duration.unit;
  const isCountdown = cursor.accept('later') || hasPrefix;
  return isCountdown && !isCalendarUnit(unit) ? { ...duration, unit } : undefined;
}

/** "pasta 10 min", "tajmer na 20 minuta". Not "30 minute workout". */
function parseTimer(cursor: TokenCursor): Duration | undefined {
  cursor.accept('for', 'intervalPrefix');
  const duration = cursor.isAt('singleUnit') ? undefined : parseDuration(cursor);
  return duration && !isCalendarUnit(duration.unit) && !cursor.isBeforePlainWord
    ? duration
    : undefined;
}

/** The "3 days before" that follows "remind me". */
function parseLeadTime(cursor: TokenCursor): Duration | undefined {
  const duration = cursor.isAfter('command') ? parseDuration(cursor) : undefined;
  return cursor.accept('before') ? duration : undefined;
}

/**
 * Of several dates, one that is past, vague or follows "for" usually describes the task. "Not
 * today", "after Friday" and "Monday or Tuesday" determine no date, and stay in the name.
 */
function extractDate(text: TokenizedText, { date: today }: DeviceTime): DateExpression | undefined {
  const statedDates = findSchedulePhrases(text, parseDate);
  if (statedDates.length === 0) {
    return undefined;
  }
  const dates = statedDates.filter(
    date => !hasTag(text.tokens[date.startIndex - 1], 'negation', 'except', 'after'),
  );
  const upcoming = dates.filter(
    ({ value }) => value.kind !== 'undetermined' && !isPastDate(value, today),
  );
  const announced = upcoming.find(date =>
    hasTag(text.tokens[date.startIndex - 1], 'command', 'followUp'),
  );
  const direct = upcoming.find(date => !hasTag(date.tokens[0], 'for'));
  const dueDate = announced ?? direct ?? upcoming[0] ?? dates[0];
  return dueDate && !hasAlternative(text.tokens, dueDate)
    ? consumePhrase(dueDate)
    : UNDETERMINED_DATE;
}

/** Returns `time` on `date`, or its next occurrence when the text has no date. */
function combineDateAndTime(
  date: string | undefined,
  time: TimeExpression,
  now: DeviceTime,
): Moment {
  const day = parseCalendarDate(date ?? now.date);
  const dueAt = day.clone().add(resolveTime(time, now.wallClock.diff(day, 'minutes')), 'minutes');
  return !date && dueAt <= now.wallClock ? dueAt.add(1, 'days') : dueAt;
}

/** Returns today, or tomorrow when `dayPart` is over. */
function getNextDayWith(dayPart: DayPart, now: DeviceTime): DateExpression {
  const isOver = now.wallClock.hour() >= END_HOUR_BY_DAY_PART[dayPart];
  return { kind: 'offset', amount: isOver ? 1 : 0, unit: 'days' };
}

/** Consumes the due date and time of a one-time reminder. */
export function extractDue(text: TokenizedText, now: DeviceTime): Due {
  const leadTime = consumeFirst(text, parseLeadTime);
  const statedDate = extractDate(text, now);
  const date = resolveDate(statedDate, now.date, 'future');
  const countdown = statedDate ? undefined : consumeFirst(text, parseCountdown);
  const { time, dayPart } = countdown ? {} : extractTime(text);
  const delay =
    countdown ?? (statedDate || time || dayPart ? undefined : consumeFirst(text, parseTimer));
  if (delay) {
    return formatDateTime(now.wallClock.clone().add(delay.amount, delay.unit));
  }

  const applyLeadTime = (dueAt: Moment): Due =>
    formatDateTime(dueAt.subtract(leadTime?.amount, leadTime?.unit));
  if (time && statedDate && !date) {
    // The day is undetermined, so the hours that have passed today do not make "at 10" 22:00.
    const dueAt = parseCalendarDate(now.date).add(resolveTime(time, 0), 'minutes');
    return { time: applyLeadTime(dueAt).time };
  }
  if (time) {
    return applyLeadTime(combineDateAndTime(date, time, now));
  }
  const day = statedDate
    ? date
    : resolveDate(dayPart && getNextDayWith(dayPart, now), now.date, 'future');
  // Counting from noon keeps a lead time of hours on the same day.
  return { date: day && applyLeadTime(parseCalendarDate(day).hour(12)).date };
}
