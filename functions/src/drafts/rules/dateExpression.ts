import range from 'lodash/range';
import {
  addDays,
  addToDate,
  CALENDAR_DATE_FORMAT,
  type CalendarDate,
  type CalendarUnit,
  parseCalendarDate,
} from '../../../../src/domain/dates/calendarDate';

interface OffsetDate {
  kind: 'offset';
  amount: number;
  unit: CalendarUnit;
  /** Defaults to today. */
  origin?: DateExpression;
}

interface WeekdayDate {
  kind: 'weekday';
  weekday: number;
  /** -1 for "last Friday", 0 for "this Friday", 1 for "next Friday". */
  modifier?: number;
  /** -1, 0 or 1 for Friday of last, this or next week. */
  weekOffset?: number;
}

interface DayOfMonthDate {
  kind: 'dayOfMonth';
  day: number | 'last';
  monthOffset?: number;
}

interface DayOfYearDate {
  kind: 'dayOfYear';
  day: number;
  month: number;
  year?: number;
  yearOffset?: number;
}

/** A date as the text states it. `undetermined` is a vague or ambiguous one: "next week", "3/4/27". */
export type DateExpression =
  OffsetDate | WeekdayDate | DayOfMonthDate | DayOfYearDate | { kind: 'undetermined' };

export const UNDETERMINED_DATE: DateExpression = { kind: 'undetermined' };

const STEP_BY_DIRECTION = { past: -1, future: 1 };
/** Enough months to reach a 31st, and enough years to reach a 29 February. */
const SEARCH_STEP_COUNT = 5;

type Direction = keyof typeof STEP_BY_DIRECTION;

function resolveWeekday(date: WeekdayDate, today: CalendarDate, step: number): CalendarDate {
  const difference = date.weekday - parseCalendarDate(today).isoWeekday();
  if (date.weekOffset !== undefined) {
    return addDays(today, difference + 7 * date.weekOffset);
  }
  if (difference === 0 && date.modifier === 0) {
    return today;
  }
  const sign = date.modifier || step;
  return addDays(today, Math.sign(difference) === sign ? difference : difference + 7 * sign);
}

/** Returns `date` in the month or year that is `offset` from today's, if it exists there. */
function buildDate(
  date: DayOfMonthDate | DayOfYearDate,
  today: CalendarDate,
  offset: number,
): CalendarDate | undefined {
  const month = parseCalendarDate(today).startOf('month');
  if (date.kind === 'dayOfMonth') {
    month.add(date.monthOffset ?? offset, 'months');
  } else {
    month.year(date.year ?? month.year() + (date.yearOffset ?? offset)).month(date.month - 1);
  }
  const day = date.day === 'last' ? month.daysInMonth() : date.day;
  return day <= month.daysInMonth() ? month.date(day).format(CALENDAR_DATE_FORMAT) : undefined;
}

function resolveNearest(
  date: DayOfMonthDate | DayOfYearDate,
  today: CalendarDate,
  step: number,
): CalendarDate | undefined {
  const statedPeriod =
    date.kind === 'dayOfMonth' ? date.monthOffset : (date.year ?? date.yearOffset);
  if (statedPeriod !== undefined) {
    return buildDate(date, today, 0);
  }
  for (const stepCount of range(SEARCH_STEP_COUNT)) {
    const candidate = buildDate(date, today, stepCount * step);
    if (candidate && (step > 0 ? candidate >= today : candidate <= today)) {
      return candidate;
    }
  }
  return undefined;
}

/** Returns the calendar date. An incomplete `date` is the nearest one in `direction` from `today`. */
export function resolveDate(
  date: DateExpression | undefined,
  today: CalendarDate,
  direction: Direction,
): CalendarDate | undefined {
  switch (date?.kind) {
    case 'offset': {
      const origin = date.origin ? resolveDate(date.origin, today, direction) : today;
      return origin && addToDate(origin, date.amount, date.unit);
    }
    case 'weekday':
      return resolveWeekday(date, today, STEP_BY_DIRECTION[direction]);
    case 'dayOfMonth':
    case 'dayOfYear':
      return resolveNearest(date, today, STEP_BY_DIRECTION[direction]);
    default:
      return undefined;
  }
}

/** True when `date` has no reading from today on: "yesterday", "last Friday". */
export function isPastDate(date: DateExpression, today: CalendarDate): boolean {
  return (resolveDate(date, today, 'future') ?? today) < today;
}

/** True when `date` has no reading up to today: "tomorrow", "in 3 days". */
export function isFutureDate(date: DateExpression, today: CalendarDate): boolean {
  return (resolveDate(date, today, 'past') ?? today) > today;
}
