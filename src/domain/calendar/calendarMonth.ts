import { addToDate, type CalendarDate } from '../dates/calendarDate';

/** Returns the first day of the month of `date`. */
export function getMonthStart(date: CalendarDate): CalendarDate {
  return date.replace(/\d\d$/, '01');
}

/** Returns the day to select `monthOffset` months from `date`: today in its month, else the 1st. */
export function getDateInOffsetMonth(
  date: CalendarDate,
  monthOffset: number,
  today: CalendarDate,
): CalendarDate {
  const monthStart = addToDate(getMonthStart(date), monthOffset, 'months');
  return monthStart === getMonthStart(today) ? today : monthStart;
}
