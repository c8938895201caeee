import moment, { type Moment } from 'moment';
import { CALENDAR_DATE_FORMAT, type CalendarDate } from '../../../src/domain/dates/calendarDate';

const UTC_OFFSET_PATTERN = /[+-]\d\d:\d\d$/;

interface DateTime {
  date: CalendarDate;
  /** `HH:mm`. */
  time: string;
}

export interface DeviceTime extends DateTime {
  /** The device's local date and time as a UTC moment, comparable with `parseCalendarDate`. */
  wallClock: Moment;
}

export function formatDateTime(wallClock: Moment): DateTime {
  return { date: wallClock.format(CALENDAR_DATE_FORMAT), time: wallClock.format('HH:mm') };
}

/** Reads `deviceDate` in its own UTC offset, whatever the server's time zone. */
export function parseDeviceTime(deviceDate: string): DeviceTime {
  const wallClock = moment.utc(Date.parse(deviceDate.replace(UTC_OFFSET_PATTERN, 'Z')));
  return { ...formatDateTime(wallClock), wallClock };
}
