import { addDays, type CalendarDate } from '../dates/calendarDate';
import { formatHour, type TimeZone } from '../dates/timeZone';

/** The moment at which the stages of one local date are sent. */
export interface Morning {
  date: CalendarDate;
  /** Epoch milliseconds. */
  timestamp: number;
}

export function getMorning(date: CalendarDate, notifyHour: number, timeZone: TimeZone): Morning {
  return { date, timestamp: timeZone.getTimestamp(date, formatHour(notifyHour)) };
}

/** Returns the last morning at or before `now`. */
export function getLatestMorning(now: number, notifyHour: number, timeZone: TimeZone): Morning {
  const morning = getMorning(timeZone.getDate(now), notifyHour, timeZone);
  return morning.timestamp <= now
    ? morning
    : getMorning(addDays(morning.date, -1), notifyHour, timeZone);
}

/** Returns the first morning after `now`. */
export function getNextMorning(now: number, notifyHour: number, timeZone: TimeZone): Morning {
  const { date } = getLatestMorning(now, notifyHour, timeZone);
  return getMorning(addDays(date, 1), notifyHour, timeZone);
}
