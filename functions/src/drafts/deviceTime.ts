import moment, { type Moment } from 'moment';
import { CALENDAR_DATE_FORMAT, type CalendarDate } from '../../../src/domain/dates/calendarDate';
import { CLOCK_TIME_FORMAT, type ClockTime } from '../../../src/domain/dates/timeZone';

const UTC_OFFSET_PATTERN = /[+-]\d\d:\d\d$/;

interface DateTime {
  date: CalendarDate;
  time: ClockTime;
}

export interface DeviceTime extends DateTime {
  /** The device's local date and time as a UTC moment, comparable with `parseCalendarDate`. */
  wallClock: Moment;
}

export function formatDateTime(wallClock: Moment): DateTime {
  return {
    date: wallClock.format(CALENDAR_DATE_FORMAT),
    time: wallClock.format(CLOCK_TIME_FORMAT),
  };
}

/** Reads `deviceDate` in its own UTC offset, whatever the server's time zone. */
export function parseDeviceTime(deviceDate: string): DeviceTime {
  const wallClock = moment.utc(Date.parse(deviceDate.replace(UTC_OFFSET_PATTERN, 'Z')));
  return { ...formatDateTime(wallClock), wallClock };
}
