import upperFirst from 'lodash/upperFirst';
import type { CalendarDate } from '../domain/dates/calendarDate';
import type { TimeZone } from '../domain/dates/timeZone';
import type { ItemSummary } from '../domain/items/status';
import type { Language } from '../domain/settings/settings';
import { formatDate, formatNearDate } from './formatDate';
import { getI18n } from './getI18n';

interface DueDateContext {
  language: Language;
  timeZone: TimeZone;
  today: CalendarDate;
}

/** Returns a text such as "Friday, 12 March at 09:30" or "Expires 20 May 2028". */
export function formatDueDate(
  { item, dueDate, status }: ItemSummary,
  { language, timeZone, today }: DueDateContext,
): string {
  const { t } = getI18n(language);
  if (item.type === 'warranty') {
    const date = formatDate(dueDate, 'full', language);
    return t(status === 'expired' ? 'detail.endedOn' : 'detail.expiresOn', { date });
  }
  const date = upperFirst(formatNearDate(dueDate, 'weekday', today, language));
  return item.kind === 'oneTime'
    ? t('detail.dateAtTime', { date, time: timeZone.getTime(item.dueAt) })
    : date;
}
