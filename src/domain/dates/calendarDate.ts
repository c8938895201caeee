import moment from 'moment';
import { z } from 'zod';
import { DAY_MS } from './durations';

/** A `YYYY-MM-DD` string. It has no time zone, and string order is chronological order. */
export type CalendarDate = string;

export type CalendarUnit = 'days' | 'weeks' | 'months' | 'years';

export const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';

/** Monday in both languages; Sunday has the index 0. */
export const FIRST_WEEKDAY_INDEX = 1;

export const calendarDateSchema = z.iso.date();

/** Returns `date` at midnight UTC, where every day has 24 hours. */
export function parseCalendarDate(date: CalendarDate): moment.Moment {
  // Date.parse reads a date-only string as UTC, several times faster than moment's parser.
  return moment.utc(Date.parse(date));
}

/** Adds `amount` units to `date`. The day is clamped to the last day of the resulting month. */
export function addToDate(date: CalendarDate, amount: number, unit: CalendarUnit): CalendarDate {
  return parseCalendarDate(date).add(amount, unit).format(CALENDAR_DATE_FORMAT);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return addToDate(date, dayCount, 'days');
}

/** Returns `endDate` minus `startDate` in days; negative when `endDate` is earlier. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Returns the number of whole units from `startDate` to `endDate`, truncated toward zero. */
export function countUnitsBetween(
  startDate: CalendarDate,
  endDate: CalendarDate,
  unit: CalendarUnit,
): number {
  return parseCalendarDate(endDate).diff(parseCalendarDate(startDate), unit);
}

export function getLaterDate(firstDate: CalendarDate, secondDate: CalendarDate): CalendarDate {
  return firstDate > secondDate ? firstDate : secondDate;
}
