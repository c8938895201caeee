import { parseCalendarDate } from '../domain/dates/calendarDate';
import type { CalendarRule } from '../domain/items/calendarRule';
import type { RepeatingReminder } from '../domain/items/reminder';
import type { Language } from '../domain/settings/settings';
import { formatDate } from './formatDate';
import { formatDuration } from './formatDuration';
import { getI18n } from './getI18n';

/** Returns a text such as "every 30 days". */
export function formatInterval(intervalDays: number, language: Language): string {
  const { t } = getI18n(language);
  if (intervalDays === 1) {
    return t('status.everyUnit.days');
  }
  return t('status.everyInterval.days', {
    duration: formatDuration(intervalDays, 'days', language),
  });
}

function formatCalendarRule(
  { interval, unit, startDate }: CalendarRule,
  language: Language,
): string {
  const { t } = getI18n(language);
  const weekdayTexts = t('status.onWeekdays', { returnObjects: true });
  return t(`status.${interval === 1 ? 'everyUnit' : 'everyInterval'}.${unit}`, {
    duration: formatDuration(interval, unit, language),
    onWeekday: weekdayTexts[parseCalendarDate(startDate).day()] ?? '',
    dayOfMonth: formatDate(startDate, 'dayOfMonth', language),
    dayOfYear: formatDate(startDate, 'short', language),
  });
}

/** Returns how `reminder` repeats, such as "every 30 days" or "monthly on the 1st". */
export function formatSchedule(
  reminder: Pick<RepeatingReminder, 'intervalDays' | 'calendarRule'>,
  language: Language,
): string {
  return reminder.calendarRule
    ? formatCalendarRule(reminder.calendarRule, language)
    : formatInterval(reminder.intervalDays, language);
}
