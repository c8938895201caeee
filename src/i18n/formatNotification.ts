import { countDaysBetween } from '../domain/dates/calendarDate';
import type { TimeZone } from '../domain/dates/timeZone';
import { getDueTimestamp } from '../domain/items/dueDate';
import { getItemName } from '../domain/items/item';
import type { ItemSummary } from '../domain/items/status';
import type {
  AppNotification,
  NotificationCategory,
} from '../domain/notifications/appNotification';
import { createCycle } from '../domain/notifications/cycle';
import type { NotificationEvent } from '../domain/notifications/notificationEvent';
import type { Language } from '../domain/settings/settings';
import { getI18n } from './getI18n';

const MAX_SUMMARY_NAME_COUNT = 3;

interface Recipient {
  userId: string;
  language: Language;
  timeZone: TimeZone;
}

function getCategory({ item, daysLeft }: ItemSummary): NotificationCategory {
  if (item.type === 'warranty') {
    return 'warranty';
  }
  return daysLeft > 0 ? 'upcomingReminder' : 'dueReminder';
}

function formatDueSentence(
  { item, daysLeft }: ItemSummary,
  { language, timeZone }: Recipient,
): string {
  const { t } = getI18n(language);
  if (item.type === 'warranty' && daysLeft === -1) {
    return t('notifications.warranty.expiredYesterday');
  }
  if (daysLeft < 0) {
    return t(`notifications.${item.type}.overdue`, { count: -daysLeft });
  }
  if (daysLeft > 1) {
    return t(`notifications.${item.type}.dueInDays`, { count: daysLeft });
  }
  if (daysLeft === 1) {
    return t(`notifications.${item.type}.dueTomorrow`);
  }
  if (item.type === 'reminder' && item.kind === 'oneTime') {
    return t('notifications.dueAt', { time: timeZone.getTime(getDueTimestamp(item, timeZone)) });
  }
  return t(`notifications.${item.type}.dueToday`);
}

function formatItemBody(summary: ItemSummary, recipient: Recipient): string {
  const { item, dueDate, daysLeft } = summary;
  const dueSentence = formatDueSentence(summary, recipient);
  if (item.type === 'warranty' || item.kind === 'oneTime' || item.lastDoneAt === null) {
    return dueSentence;
  }
  const count = countDaysBetween(item.lastDoneAt, dueDate) - daysLeft;
  const { t } = getI18n(recipient.language);
  if (count === 1) {
    return `${dueSentence} ${t('notifications.lastDoneYesterday')}`;
  }
  return count > 0 ? `${dueSentence} ${t('notifications.lastDone', { count })}` : dueSentence;
}

function formatNames(summaries: ItemSummary[], language: Language): string {
  const names = summaries
    .slice(0, MAX_SUMMARY_NAME_COUNT)
    .map(({ item }) => getItemName(item))
    .join(', ');
  const remainingCount = summaries.length - MAX_SUMMARY_NAME_COUNT;
  return remainingCount > 0
    ? `${names} ${getI18n(language).t('notifications.summaryOverflow', { remainingCount })}`
    : names;
}

/** Translates `event`. Pushes and local notifications both use it. */
export function formatNotification(
  event: NotificationEvent,
  recipient: Recipient,
): AppNotification {
  const { userId, language } = recipient;
  const commonFields = { id: event.id, userId, language };
  if (event.kind === 'overdueSummary') {
    return {
      ...commonFields,
      category: 'overdueSummary',
      title: getI18n(language).t('notifications.summaryTitle', { count: event.summaries.length }),
      body: formatNames(event.summaries, language),
      cycle: null,
    };
  }
  return {
    ...commonFields,
    category: getCategory(event.summary),
    title: getItemName(event.summary.item),
    body: formatItemBody(event.summary, recipient),
    cycle: createCycle(event.summary),
  };
}
