import { addDays } from '../../src/domain/dates/calendarDate';
import { deviceTimeZone } from '../../src/domain/dates/timeZone';
import { getItemName, type Item } from '../../src/domain/items/item';
import { type ItemSummary, summarizeItem } from '../../src/domain/items/status';
import { buildOneTimeReminder, buildReminder, buildWarranty, NOW, TODAY } from './builders';

export const STATUS_CONTEXT = { today: TODAY, timeZone: deviceTimeZone, urgentDays: 7 };

/** Returns a 30-day reminder that has `daysLeft` on `TODAY`. */
export function buildReminderDueIn(daysLeft: number, name: string) {
  return buildReminder({ name, intervalDays: 30, lastDoneAt: addDays(TODAY, daysLeft - 30) });
}

export function buildWarrantyExpiringIn(daysLeft: number, product: string) {
  const purchaseDate = addDays(TODAY, daysLeft - 730);
  return buildWarranty({ product, purchaseDate, lengthValue: 730, lengthUnit: 'days' });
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

export function summarizeItems(items: Item[]) {
  return items.map(item => summarizeItem(item, STATUS_CONTEXT));
}

export function getSummaryNames(summaries: ItemSummary[]) {
  return summaries.map(({ item }) => getItemName(item));
}
