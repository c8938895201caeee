import { hasTag, isCapitalized, isFollowedBy, isNumeric } from '../tokens/token';
import type { TokenCursor } from '../tokens/TokenCursor';
import { getLexicon } from '../vocabulary/Lexicon';
import type { DayPart } from '../vocabulary/vocabulary';
import { parseNumber } from './numbers';

export interface TimeExpression {
  hour: number;
  /** Negative in "quarter to five". */
  minute: number;
  dayPart?: DayPart;
  /** The hour is on the 24-hour clock even when it is below 13. */
  is24Hour?: boolean;
  /** The phrase cannot be anything but a time. */
  isExplicit?: boolean;
}

/** "17:30", "9.15", "8", and a range that starts with one: "10-12", "8:00-12:00". */
const DIGITAL_TIME_PATTERN = /^(\d{1,2})(?:([:.])(\d\d)(?::\d\d)?)?(?:-(\d{1,2})(?:[:.]\d\d)?)?$/;
const COMPACT_TIME_PATTERN = /^(\d{1,2})([0-5][05])$/;
const SPOKEN_MINUTES = [5, 10, 15, 20, 25];
/** Serbian writes 24-hour times, but "u 3:30" is still the afternoon. */
const MIN_SERBIAN_MORNING_HOUR = 5;

/** True for "10-2pm", where "pm" applies only to the end. */
function spansNoon(startHour: number, endHour: number): boolean {
  return startHour % 12 > endHour % 12;
}

function parseNamedHour(cursor: TokenCursor): TimeExpression | undefined {
  const isIntroduced = cursor.isAfter('at', 'until');
  const hour = cursor.read('namedHour');
  const isExplicit = isIntroduced || !cursor.isBeforePlainWord;
  return hour ? { hour, minute: 0, is24Hour: true, isExplicit } : undefined;
}

function parseSpokenMinute(cursor: TokenCursor): number | undefined {
  if (cursor.accept('half')) {
    return cursor.accept('minutesPast')
      ? 30
      : getLexicon(cursor.text.language).vocabulary.halfHourOffset;
  }
  const isRange = cursor.isAfter('from') || (isNumeric(cursor.current) && !cursor.isAfter('at'));
  cursor.accept('article');
  const minute = cursor.accept('quarter') ? 15 : parseNumber(cursor);
  if (!minute || !SPOKEN_MINUTES.includes(minute)) {
    return undefined;
  }
  if (cursor.accept('minutesPast')) {
    return minute;
  }
  return !isRange && cursor.accept('to') ? -minute : undefined;
}

/** "half past three", "quarter to 5", "pola osam", "petnaest do devet". */
function parseSpokenTime(cursor: TokenCursor): TimeExpression | undefined {
  const minute = parseSpokenMinute(cursor);
  // "po dve tablete" is distributive.
  const isExplicit = cursor.previous?.folded !== 'po';
  const hour = minute && cursor.read('number');
  return minute && hour && hour <= 12 ? { hour, minute, isExplicit } : undefined;
}

/** The minutes of "seven thirty", "10 i 30", "osam i po" and "17h30". */
function parseTrailingMinute(cursor: TokenCursor): number | undefined {
  if (cursor.accept('addedHalf')) {
    return 30;
  }
  const isSpoken = !isNumeric(cursor.previous);
  const isAttached = cursor.accept('clockUnit') && cursor.previous?.separator === '';
  if (!cursor.accept('and') && !isSpoken && !isAttached) {
    return undefined;
  }
  const minute = cursor.accept('half') ? 30 : parseNumber(cursor);
  if (cursor.current?.unit?.unit === 'minutes') {
    cursor.read('unit');
  }
  return minute;
}

function parseDigitalTime(cursor: TokenCursor): TimeExpression | undefined {
  const startsRange = cursor.isAfter('from');
  const [, hourDigits, delimiter, minuteDigits, endHourDigits] =
    cursor.match(DIGITAL_TIME_PATTERN) ?? [];
  const hour = hourDigits ? Number(hourDigits) : cursor.read('number');
  if (hour === undefined || !Number.isInteger(hour)) {
    return undefined;
  }
  const isZeroPadded = hourDigits?.startsWith('0');
  const dayPart = spansNoon(hour, Number(endHourDigits)) ? 'morning' : undefined;
  if (!minuteDigits) {
    const minute = startsRange ? 0 : (cursor.attempt(parseTrailingMinute) ?? 0);
    return { hour, minute, dayPart, is24Hour: isZeroPadded };
  }
  const { language, tokens } = cursor.text;
  // "danas u 5:30" and "večera u 7:30" may be after noon.
  const hasContext = tokens.some(token => token.dayOffset === 0 || hasTag(token, 'eveningEvent'));
  const is24Hour =
    isZeroPadded || (language === 'sr' && hour >= MIN_SERBIAN_MORNING_HOUR && !hasContext);
  return { hour, minute: Number(minuteDigits), dayPart, is24Hour, isExplicit: delimiter === ':' };
}

/** "at 0930", "530pm". */
function parseCompactTime(cursor: TokenCursor): TimeExpression | undefined {
  const isIntroduced = cursor.text.language === 'en' && cursor.isAfter('at');
  const [, hour, minute] = cursor.match(COMPACT_TIME_PATTERN) ?? [];
  return hour && (isIntroduced || cursor.current?.dayPart)
    ? { hour: Number(hour), minute: Number(minute), is24Hour: hour.startsWith('0') }
    : undefined;
}

/** A clock reading with its suffixes: "5 pm", "18 časova", "pola osam uveče". */
function parseClock(cursor: TokenCursor): TimeExpression | undefined {
  const isIntroduced = cursor.isAfter('at', 'until');
  const time = cursor.attempt(parseNamedHour, parseSpokenTime, parseCompactTime, parseDigitalTime);
  if (!time || time.hour > 24 || time.minute > 59) {
    return undefined;
  }
  // Without a preposition, "2 sata" and "2h" are durations.
  const hasClockUnit =
    cursor.accept('clockUnit') && (isIntroduced || time.hour > 6 || !cursor.previous?.unit);
  const dayPart = cursor.read('dayPart');
  const isExplicit = time.isExplicit || hasClockUnit || dayPart !== undefined;
  return { ...time, dayPart: time.dayPart ?? dayPart, isExplicit };
}

/** The second half of "between 2 and 4pm", "od 10 do 12h" or "9am - 1pm". */
function parseRangeEnd(cursor: TokenCursor): TimeExpression | undefined {
  const hasDash = isFollowedBy(cursor.previous, '-') || isFollowedBy(cursor.previous, '–');
  const end = hasDash || cursor.accept('to', 'and') ? parseClock(cursor) : undefined;
  return end?.isExplicit || !cursor.isBeforeUnit ? end : undefined;
}

/** A time of day, with its preposition. A range gives its start. */
export function parseTime(cursor: TokenCursor): TimeExpression | undefined {
  const followsDate = cursor.previous?.isConsumed;
  const hasTimePrefix = cursor.accept('at');
  const hasOtherPrefix = !hasTimePrefix && cursor.accept('until', 'from');
  const isHeadCount = cursor.accept('for');
  cursor.accept('approximate');
  const time = parseClock(cursor);
  if (!time) {
    return undefined;
  }
  const rangeEnd = cursor.attempt(parseRangeEnd);
  if (rangeEnd?.isExplicit) {
    const isMorning =
      !time.dayPart && rangeEnd.dayPart === 'afternoon' && spansNoon(time.hour, rangeEnd.hour);
    return { ...time, dayPart: isMorning ? 'morning' : time.dayPart, isExplicit: true };
  }
  if (time.isExplicit) {
    return time;
  }
  const isAddress =
    cursor.text.language === 'en' && cursor.isBeforePlainWord && isCapitalized(cursor.current);
  if (isHeadCount || isAddress || cursor.isBeforeUnit || cursor.previous?.unit) {
    return undefined;
  }
  const precedesDate = cursor.peek(0)?.isConsumed && (hasOtherPrefix || time.minute > 0);
  const isCount = cursor.isBeforePlainWord && !hasOtherPrefix && !time.is24Hour && !time.minute;
  return hasTimePrefix || ((followsDate || precedesDate) && !isCount) ? time : undefined;
}
