import compact from 'lodash/compact';
import { deviceTimeZone } from '../../domain/dates/timeZone';
import type { Reminder } from '../../domain/items/reminder';
import type { Language } from '../../domain/settings/settings';
import type { AcceptedRow } from '../../domain/transfer/parsedFile';
import { formatDate } from '../../i18n/formatDate';
import { formatDuration } from '../../i18n/formatDuration';
import { formatPrice } from '../../i18n/formatPrice';
import { formatSchedule } from '../../i18n/formatSchedule';
import { getI18n } from '../../i18n/getI18n';

const SEPARATOR = ' · ';

function formatReminderSchedule(reminder: Reminder, language: Language): string {
  if (reminder.kind === 'repeating') {
    return formatSchedule(reminder, language);
  }
  const date = formatDate(deviceTimeZone.getDate(reminder.dueAt), 'shortYear', language);
  const time = deviceTimeZone.getTime(reminder.dueAt);
  return getI18n(language).t('common.shortDateTime', { date, time });
}

/** Returns the values that were read from a row, so that the user can check them. */
export function formatRowDetail(row: AcceptedRow, language: Language): string {
  const { t } = getI18n(language);
  const { item, completions, isLifetime } = row;
  if (item.type === 'reminder') {
    return compact([
      formatReminderSchedule(item, language),
      completions.length > 0 && t('transfer.preview.history', { count: completions.length }),
    ]).join(SEPARATOR);
  }
  return compact([
    t(isLifetime ? 'transfer.preview.lifetime' : 'transfer.preview.warranty', {
      duration: formatDuration(item.lengthValue, item.lengthUnit, language),
      date: formatDate(item.purchaseDate, 'shortYear', language),
    }),
    item.price && formatPrice(item.price, language),
    item.store,
  ]).join(SEPARATOR);
}
