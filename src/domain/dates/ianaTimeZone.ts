import memoize from 'lodash/memoize';
import moment from 'moment';
import { CALENDAR_DATE_FORMAT } from './calendarDate';
import { DAY_MS } from './durations';
import { CLOCK_TIME_FORMAT, type TimeZone } from './timeZone';

function createIanaTimeZone(name: string): TimeZone {
  // The sv-SE locale formats as `YYYY-MM-DD HH:mm`, which moment parses as ISO 8601.
  const formatter = new Intl.DateTimeFormat('sv-SE', {
    timeZone: name,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const getWallClock = (timestamp: number): moment.Moment =>
    moment.utc(formatter.format(timestamp));
  const getOffsetMs = (timestamp: number): number => getWallClock(timestamp).valueOf() - timestamp;

  return {
    getDate: timestamp => getWallClock(timestamp).format(CALENDAR_DATE_FORMAT),
    getTime: timestamp => getWallClock(timestamp).format(CLOCK_TIME_FORMAT),
    getTimestamp(date, time) {
      const wallClockMs = Date.parse(`${date}T${time}Z`);
      const withEarlierOffset = wallClockMs - getOffsetMs(wallClockMs - DAY_MS);
      const withLaterOffset = wallClockMs - getOffsetMs(wallClockMs + DAY_MS);
      const exactMatch = [withEarlierOffset, withLaterOffset].find(
        candidate => getWallClock(candidate).valueOf() === wallClockMs,
      );
      return exactMatch ?? withEarlierOffset;
    },
  };
}

/**
 * Returns the zone with the IANA `name`, for the server, which works in each user's zone.
 * Throws a `RangeError` for an unknown `name`.
 */
export const getIanaTimeZone: (name: string) => TimeZone = memoize(createIanaTimeZone);
