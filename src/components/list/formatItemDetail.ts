import type { CalendarDate } from '../../domain/dates/calendarDate';
import { deviceTimeZone } from '../../domain/dates/timeZone';
import type { ItemSummary } from '../../domain/items/status';
import type { Language } from '../../domain/settings/settings';
import { formatNearDate } from '../../i18n/formatDate';
import { formatSchedule } from '../../i18n/formatSchedule';
import { getI18n } from '../../i18n/getI18n';

/** Returns the text after a row's status: the store, the schedule, or the due date and time. */
export function formatItemDetail(
  { item, dueDate, status }: ItemSummary,
  today: CalendarDate,
  language: Language,
): string | null {
  if (item.type === 'warranty') {
    return item.store;
  }
  if (item.kind === 'repeating') {
    return formatSchedule(item, language);
  }
  const isTimeInStatusLabel = dueDate === today && status !== 'done';
  if (isTimeInStatusLabel) {
    return null;
  }
  const date = formatNearDate(dueDate, 'short', today, language);
  return getI18n(language).t('common.shortDateTime', {
    date,
    time: deviceTimeZone.getTime(item.dueAt),
  });
}
