import {
  type CalendarDate,
  countDaysBetween,
  countUnitsBetween,
} from '../domain/dates/calendarDate';
import type { Language } from '../domain/settings/settings';
import { formatDuration } from './formatDuration';
import { getI18n } from './getI18n';

const DAY_NAMES = ['yesterday', 'today', 'tomorrow'] as const;
const MIN_MONTH_COUNT = 12;

/** Returns a text such as "tomorrow", "in 51 days" or, from a year on, "14 months ago". */
export function formatRelativeDate(
  date: CalendarDate,
  today: CalendarDate,
  language: Language,
): string {
  const { t } = getI18n(language);
  const dayOffset = countDaysBetween(today, date);
  const dayName = DAY_NAMES[dayOffset + 1];
  if (dayName) {
    return t(`detail.relativeDate.${dayName}`);
  }
  const monthCount = Math.abs(countUnitsBetween(today, date, 'months'));
  const duration =
    monthCount >= MIN_MONTH_COUNT
      ? formatDuration(monthCount, 'months', language)
      : formatDuration(Math.abs(dayOffset), 'days', language);
  return t(`detail.relativeDate.${dayOffset > 0 ? 'future' : 'past'}`, { duration });
}
