import { addDays } from '../../src/domain/dates/calendarDate';
import { deviceTimeZone } from '../../src/domain/dates/timeZone';
import type { Item } from '../../src/domain/items/item';
import type { RepeatingReminder } from '../../src/domain/items/reminder';
import { summarizeItem } from '../../src/domain/items/status';
import type { Warranty } from '../../src/domain/items/warranty';
import { createItemEvent } from '../../src/domain/notifications/notificationEvent';
import { formatNotification } from '../../src/i18n/formatNotification';
import { buildReminder, buildWarranty, NOW, TEST_USER_ID, TODAY } from './builders';
import { STATUS_CONTEXT } from './summaries';

/** Returns the timestamp of a `YYYY-MM-DD HH:mm` in the tests' zone, Europe/Belgrade. */
export function parseLocalTime(dateTime: string) {
  return new Date(dateTime.replace(' ', 'T')).getTime();
}

export function formatLocalTime(timestamp: number) {
  return `${deviceTimeZone.getDate(timestamp)} ${deviceTimeZone.getTime(timestamp)}`;
}

export function buildDueReminder(dueDate: string, overrides: Partial<RepeatingReminder> = {}) {
  const { intervalDays = 30 } = overrides;
  return buildReminder({ intervalDays, lastDoneAt: addDays(dueDate, -intervalDays), ...overrides });
}

export function buildExpiringWarranty(expiryDate: string, overrides: Partial<Warranty> = {}) {
  const purchaseDate = addDays(expiryDate, -730);
  return buildWarranty({ purchaseDate, lengthValue: 730, lengthUnit: 'days', ...overrides });
}

export function summarizeOnDate(item: Item, today = TODAY) {
  return summarizeItem(item, { ...STATUS_CONTEXT, today });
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
