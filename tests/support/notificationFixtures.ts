import { deviceTimeZone } from '../../src/domain/dates/timeZone';
import type { Item } from '../../src/domain/items/item';
import { createItemEvent } from '../../src/domain/notifications/notificationEvent';
import { formatNotification } from '../../src/i18n/formatNotification';
import { buildDueReminder, NOW, TEST_USER_ID, TODAY } from './builders';
import { summarizeOnDate } from './summaries';

/** Returns the timestamp of a `YYYY-MM-DD HH:mm` in the tests' zone, Europe/Belgrade. */
export function parseLocalTime(dateTime: string) {
  return new Date(dateTime.replace(' ', 'T')).getTime();
}

export function formatLocalTime(timestamp: number) {
  return `${deviceTimeZone.getDate(timestamp)} ${deviceTimeZone.getTime(timestamp)}`;
}

/** Returns a notification of `item` as it is on `TODAY`. */
export function buildNotification(item: Item = buildDueReminder(TODAY)) {
  const event = createItemEvent(summarizeOnDate(item), 'dueDay', NOW);
  return formatNotification(event, {
    userId: TEST_USER_ID,
    language: 'en',
    timeZone: deviceTimeZone,
  });
}

/** Returns the stage or other kind that ends the id of an event or a notification. */
export function getEventKind({ id }: { id: string }) {
  return id.split('_').at(-1);
}
