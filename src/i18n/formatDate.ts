import moment from 'moment';
import 'moment/locale/sr';
import {
  type CalendarDate,
  countDaysBetween,
  parseCalendarDate,
} from '../domain/dates/calendarDate';
import type { Language } from '../domain/settings/settings';
import { getI18n } from './getI18n';

// Importing a locale makes it moment's global one.
moment.locale('en');

const DATE_FORMATS = {
  full: { en: 'D MMMM YYYY', sr: 'D. M. YYYY.' },
  dayMonth: { en: 'D MMMM', sr: 'D. MMMM' },
  dayMonthYear: { en: 'D MMMM YYYY', sr: 'D. MMMM YYYY.' },
  short: { en: 'D MMM', sr: 'D. M.' },
  shortYear: { en: 'D MMM YYYY', sr: 'D. M. YYYY.' },
  weekday: { en: 'dddd, D MMMM', sr: 'dddd, D. MMMM' },
  weekdayYear: { en: 'dddd, D MMMM YYYY', sr: 'dddd, D. MMMM YYYY.' },
  monthYear: { en: 'MMMM YYYY', sr: 'MMMM YYYY.' },
  dayOfMonth: { en: 'Do', sr: 'D.' },
} satisfies Record<string, Record<Language, string>>;

const DAY_NAME_KEYS = ['common.yesterday', 'common.today', 'common.tomorrow'] as const;

export function formatDate(
  date: CalendarDate,
  style: keyof typeof DATE_FORMATS,
  language: Language,
): string {
  return parseCalendarDate(date).locale(language).format(DATE_FORMATS[style][language]);
}

/** Formats `date` with its year only when that differs from the year of `today`. */
export function formatNearDate(
  date: CalendarDate,
  style: 'dayMonth' | 'short' | 'weekday',
  today: CalendarDate,
  language: Language,
): string {
  const isSameYear = parseCalendarDate(date).year() === parseCalendarDate(today).year();
  return formatDate(date, isSameYear ? style : `${style}Year`, language);
}

/** Returns the full date, after "Yesterday", "Today" or "Tomorrow" when one of them applies. */
export function formatDateWithDayName(
  date: CalendarDate,
  today: CalendarDate,
  language: Language,
): string {
  const fullDate = formatDate(date, 'full', language);
  const dayNameKey = DAY_NAME_KEYS[countDaysBetween(today, date) + 1];
  return dayNameKey ? `${getI18n(language).t(dayNameKey)}, ${fullDate}` : fullDate;
}
