import moment from 'moment';
import { CALENDAR_DATE_FORMAT, type CalendarDate } from './calendarDate';

/** A 24-hour `HH:mm` string. */
export type ClockTime = string;

export const CLOCK_TIME_FORMAT = 'HH:mm';

/** Converts between timestamps (epoch milliseconds) and the local date and time of one zone. */
export interface TimeZone {
  getDate(timestamp: number): CalendarDate;
  getTime(timestamp: number): ClockTime;
  /**
   * A time that a clock change skips moves forward by the length of the gap. A time that occurs
   * twice resolves to its first occurrence.
   */
  getTimestamp(date: CalendarDate, time: ClockTime): number;
}

/** The zone of the JavaScript runtime. It avoids `Intl` zones, which Hermes supports unreliably. */
export const deviceTimeZone: TimeZone = {
  getDate: timestamp => moment(timestamp).format(CALENDAR_DATE_FORMAT),
  getTime: timestamp => moment(timestamp).format(CLOCK_TIME_FORMAT),
  getTimestamp: (date, time) => moment(`${date}T${time}`).valueOf(),
};

/** Returns the clock time at which `hour` (0 to 23) starts. */
export function formatHour(hour: number): ClockTime {
  return `${String(hour).padStart(2, '0')}:00`;
}
