import type { TimeExpression } from '../grammar/parseTime';
import type { DayPart } from '../vocabulary/vocabulary';

/** "At 3" is 15:00 and "at 7" is 07:00. */
const FIRST_MORNING_HOUR = 7;
/** "At 2 tonight" is after midnight. */
const LAST_NIGHT_HOUR = 4;

function applyDayPart({ hour, minute }: TimeExpression, dayPart: DayPart): number {
  const clockHour = hour % 12;
  if (dayPart === 'morning') {
    return minute < 0 ? hour : clockHour;
  }
  const isAfterMidnight = dayPart === 'night' ? clockHour <= LAST_NIGHT_HOUR : clockHour === 0;
  return clockHour + (isAfterMidnight && dayPart !== 'afternoon' ? 24 : 12);
}

/**
 * Returns `time` in minutes from midnight; 1440 or more falls on the next day. An hour that fits
 * both halves of the day is its first daytime reading after `elapsedMinutes`.
 */
export function resolveTime(time: TimeExpression, elapsedMinutes: number): number {
  const { hour, minute, dayPart, is24Hour } = time;
  const minutes = hour * 60 + minute;
  if (hour > 12 || hour === 0) {
    return minutes;
  }
  if (dayPart) {
    return applyDayPart(time, dayPart) * 60 + minute;
  }
  if (is24Hour || hour === 12) {
    return minutes;
  }
  const afternoonMinutes = minutes + 12 * 60;
  const isOnlyAfternoonAhead = minutes <= elapsedMinutes && afternoonMinutes > elapsedMinutes;
  return hour < FIRST_MORNING_HOUR || isOnlyAfternoonAhead ? afternoonMinutes : minutes;
}
