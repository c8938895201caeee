import { addDays } from '../../src/domain/dates/calendarDate';
import { deviceTimeZone } from '../../src/domain/dates/timeZone';
import { getItemName, type Item } from '../../src/domain/items/item';
import { type ItemSummary, summarizeItem } from '../../src/domain/items/status';
import {
  buildDueReminder,
  buildExpiringWarranty,
  buildOneTimeReminder,
  NOW,
  TODAY,
} from './builders';

export const STATUS_CONTEXT = { today: TODAY, timeZone: deviceTimeZone, urgentDays: 7 };

/** Returns a 30-day reminder that has `daysLeft` on `TODAY`. */
export function buildReminderDueIn(daysLeft: number, name = `due in ${daysLeft}`) {
  return buildDueReminder(addDays(TODAY, daysLeft), { name });
}

export function buildWarrantyExpiringIn(daysLeft: number, product: string) {
  return buildExpiringWarranty(addDays(TODAY, daysLeft), { product });
}

/** Returns one item for each combination of type and status, named after it, in urgency order. */
export function buildItemsInEveryStatus() {
  return [
    buildReminderDueIn(-3, 'Overdue reminder'),
    buildWarrantyExpiringIn(-1, 'Expired warranty'),
    buildReminderDueIn(2, 'Urgent reminder'),
    buildWarrantyExpiringIn(6, 'Urgent warranty'),
    buildReminderDueIn(20, 'Later reminder'),
    buildWarrantyExpiringIn(45, 'Later warranty'),
    buildOneTimeReminder({ name: 'Done reminder', completedAt: NOW }),
    buildWarrantyExpiringIn(-90, 'Long-expired warranty'),
  ];
}

export function summarizeOnDate(item: Item, today = TODAY) {
  return summarizeItem(item, { ...STATUS_CONTEXT, today });
}

export function summarizeItems(items: Item[]) {
  return items.map(item => summarizeOnDate(item));
}

export function getSummaryNames(summaries: ItemSummary[]) {
  return summaries.map(({ item }) => getItemName(item));
}
