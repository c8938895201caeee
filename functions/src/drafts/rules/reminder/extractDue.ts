import type { Moment } from 'moment';
import { parseCalendarDate } from '../../../../../src/domain/dates/calendarDate';
import { type DeviceTime, formatDateTime } from '../../deviceTime';
import { type DateExpression, isPastDate, resolveDate } from '../dateExpression';
import { type Duration, isCalendarUnit } from '../duration';
import { parseDuration } from '../grammar/durations';
import { parseDate } from '../grammar/parseDate';
import { parseTime, type TimeExpression } from '../grammar/parseTime';
import { consumeFirst, consumePhrase, findPhrases, type Phrase } from '../tokens/phrases';
import { containsTag, hasTag, type TokenizedText } from '../tokens/token';
import type { TokenCursor } from '../tokens/TokenCursor';
import type { DayPart } from '../vocabulary/vocabulary';
import { resolveTime } from './resolveTime';

interface Due {
  date?: string;
  time?: string;
}

const END_HOUR_BY_DAY_PART = { morning: 12, afternoon: 18, evening: 24, night: 24 };

/** "in 20 minutes", "za pola sata", "4 min from now". */
function parseCountdown(cursor: TokenCursor): Duration | undefined {
  const hasPrefix = cursor.accept('within');
  const duration = parseDuration(cursor);
  // "m" is months in an interval or a warranty, and minutes here.
  const unit = cursor.previous?.folded === 'm' ? 'minutes' : duration?.unit;
  const isCountdown = cursor.accept('later') || hasPrefix;
  return duration && unit && isCountdown && !isCalendarUnit(unit)
    ? { ...duration, unit }
    : undefined;
}

/** "pasta 10 min", "tajmer na 20 minuta". */
function parseTimer(cursor: TokenCursor): Duration | undefined {
  cursor.accept('for', 'intervalPrefix');
  const duration = cursor.isAt('singleUnit') ? undefined : parseDuration(cursor);
  return duration && !isCalendarUnit(duration.unit) ? duration : undefined;
}

/** The "3 days before" that follows "remind me". */
function parseLeadTime(cursor: TokenCursor): Duration | undefined {
  const duration = cursor.isAfter('command') ? parseDuration(cursor) : undefined;
  return cursor.accept('before') ? duration : undefined;
}

/** "ujutru", or "morning" beside a date. In "morning pills" it belongs to the name. */
function parseDayPart(cursor: TokenCursor): DayPart | undefined {
  return !cursor.isAt('ambiguous') || cursor.previous?.isConsumed
    ? cursor.read('dayPart')
    : undefined;
}

/** In "moved from Monday to Friday" the last value holds; elsewhere the first. */
function orderByRelevance<Value>(text: TokenizedText, phrases: Phrase<Value>[]): Phrase<Value>[] {
  return containsTag(text.tokens, 'rescheduled') ? [...phrases].reverse() : phrases;
}

/** Of several dates, one that is past, vague or follows "for" usually describes the task. */
function extractDate(text: TokenizedText, { date: today }: DeviceTime): DateExpression | undefined {
  const dates = orderByRelevance(text, findPhrases(text, parseDate));
  const upcoming = dates.filter(
    ({ value }) => value.kind !== 'undetermined' && !isPastDate(value, today),
  );
  const announced = upcoming.find(date =>
    hasTag(text.tokens[date.startIndex - 1], 'command', 'followUp'),
  );
  const direct = upcoming.find(date => !hasTag(date.tokens[0], 'for'));
  return consumePhrase(announced ?? direct ?? upcoming[0] ?? dates[0]);
}

/** Consumes the time of day and the part of the day, which may stand apart: "tonight … at 8". */
export function extractTime(text: TokenizedText): { time?: TimeExpression; dayPart?: DayPart } {
  const times = orderByRelevance(text, findPhrases(text, parseTime));
  const time = consumePhrase(times.find(({ value }) => value.isExplicit) ?? times[0]);
  consumeFirst(text, parseDayPart);
  const dayPart =
    time?.dayPart ?? text.tokens.find(token => token.isConsumed && token.dayPart)?.dayPart;
  const isWakeUp = time && time.hour < 12 && containsTag(text.tokens, 'wakeUp');
  return {
    time: time && { ...time, dayPart: dayPart ?? (isWakeUp ? 'morning' : undefined) },
    dayPart,
  };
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
  if (time) {
    const due = applyLeadTime(combineDateAndTime(date, time, now));
    return statedDate && !date ? { time: due.time } : due;
  }
  const day = statedDate
    ? date
    : resolveDate(dayPart && getNextDayWith(dayPart, now), now.date, 'future');
  // Counting from noon keeps a lead time of hours on the same day.
  return { date: day && applyLeadTime(parseCalendarDate(day).hour(12)).date };
}
