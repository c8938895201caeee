import { HOUR_MS, MINUTE_MS } from '../domain/dates/durations';
import type { TimeZone } from '../domain/dates/timeZone';
import { getDueTimestamp } from '../domain/items/dueDate';
import type { ItemSummary } from '../domain/items/status';
import { getWarrantyCountdown, isLongExpired } from '../domain/items/warrantyCountdown';
import type { Language } from '../domain/settings/settings';
import { formatDate } from './formatDate';
import { getI18n } from './getI18n';

interface LabelContext {
  language: Language;
  timeZone: TimeZone;
  /** Omitted for a label that must stay true all day, as in the widget. */
  now?: number;
}

function formatWarrantyLabel(summary: ItemSummary, language: Language): string {
  const { t } = getI18n(language);
  if (isLongExpired(summary)) {
    return t('status.expiredOn', { date: formatDate(summary.dueDate, 'shortYear', language) });
  }
  if (summary.daysLeft === -1) {
    return t('status.expiredYesterday');
  }
  if (summary.daysLeft < 0) {
    return t('status.expiredDaysAgo', { count: -summary.daysLeft });
  }
  if (summary.daysLeft === 0) {
    return t('status.expiresToday');
  }
  const { count, unit } = getWarrantyCountdown(summary);
  return t(`status.${unit}Left`, { count });
}

function formatDueTimeLabel(dueAt: number, { language, timeZone, now }: LabelContext): string {
  const { t } = getI18n(language);
  const time = timeZone.getTime(dueAt);
  if (now === undefined || dueAt - now >= HOUR_MS) {
    return t('status.dueAt', { time });
  }
  if (dueAt <= now) {
    return t('status.wasDueAt', { time });
  }
  // `now` advances once a minute, so the label compares clock minutes and ignores seconds.
  const minutes = Math.floor(dueAt / MINUTE_MS) - Math.floor(now / MINUTE_MS);
  return t('status.dueInMinutes', { minutes: Math.max(1, minutes) });
}

/** Returns the item's status in words, such as "due in 3 days" or "14 months left". */
export function formatStatusLabel(summary: ItemSummary, context: LabelContext): string {
  const { item, daysLeft, status } = summary;
  const { t } = getI18n(context.language);
  if (item.type === 'warranty') {
    return formatWarrantyLabel(summary, context.language);
  }
  if (status === 'done') {
    return t('status.done');
  }
  if (daysLeft < 0) {
    return t('status.overdue', { count: -daysLeft });
  }
  if (daysLeft === 0 && item.kind === 'oneTime') {
    return formatDueTimeLabel(getDueTimestamp(item, context.timeZone), context);
  }
  if (daysLeft === 0) {
    return t('status.dueToday');
  }
  return daysLeft === 1 ? t('status.dueTomorrow') : t('status.dueInDays', { count: daysLeft });
}
