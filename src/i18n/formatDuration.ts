import type { CalendarUnit } from '../domain/dates/calendarDate';
import type { Language } from '../domain/settings/settings';
import { getI18n } from './getI18n';

/** Returns a text such as "2 years". */
export function formatDuration(count: number, unit: CalendarUnit, language: Language): string {
  return getI18n(language).t(`status.duration.${unit}`, { count });
}
