import { buildOneTimeReminder, buildReminder } from '../../../tests/support/builders';
import {
  buildItemsInEveryStatus,
  buildReminderDueIn,
  buildWarrantyExpiringIn,
  getSummaryNames,
  summarizeItems,
} from '../../../tests/support/summaries';
import { deviceTimeZone } from '../dates/timeZone';
import { getItemName } from '../items/item';
import { SORT_ORDERS, sortSummaries } from './sortSummaries';

function getSortedNames(items, sortOrder) {
  return getSummaryNames(sortSummaries(summarizeItems(items), sortOrder, deviceTimeZone));
}

describe('sortSummaries by urgency', () => {
  it('puts the most overdue item first, then ascending daysLeft', () => {
    const items = buildItemsInEveryStatus();

    expect(getSortedNames(items.toReversed(), 'urgency')).toEqual(items.map(getItemName));
  });

  it('moves a warranty to the bottom 31 days after its expiry, the most recent first', () => {
    const items = [-400, -31, -30, 500].map(days => buildWarrantyExpiringIn(days, String(days)));

    expect(getSortedNames(items, 'urgency')).toEqual(['-30', '500', '-31', '-400']);
  });

  it('keeps a long-overdue reminder at the top', () => {
    const items = [buildReminderDueIn(0, 'Today'), buildReminderDueIn(-90, 'Overdue')];

    expect(getSortedNames(items, 'urgency')).toEqual(['Overdue', 'Today']);
  });

  it('orders one day by due time, with untimed items last', () => {
    const timedItems = ['17:00', '09:30'].map(time =>
      buildOneTimeReminder({ name: time, dueAt: deviceTimeZone.getTimestamp('2027-03-15', time) }),
    );
    const items = [buildReminderDueIn(5, 'Untimed'), ...timedItems];

    expect(getSortedNames(items, 'urgency')).toEqual(['09:30', '17:00', 'Untimed']);
  });
});

describe('sortSummaries', () => {
  it.each([
    ['ignoring case', ['apple', 'Boiler', 'car']],
    ['in the Serbian alphabet', ['Cvet', 'Čaj', 'Ćebe', 'Dom', 'Đak', 'Ekran', 'Zid', 'Žica']],
    ['with numbers by value', ['Filter 2', 'Filter 10']],
  ])('orders names %s', (_description, names) => {
    const items = names.toReversed().map(name => buildReminder({ name }));

    expect(getSortedNames(items, 'name')).toEqual(names);
  });

  it('puts the newest item first by date added', () => {
    const items = [2, 3, 1].map(createdAt => buildReminder({ name: String(createdAt), createdAt }));

    expect(getSortedNames(items, 'dateAdded')).toEqual(['3', '2', '1']);
  });

  it.each(SORT_ORDERS)('orders ties by %s independently of the input order', sortOrder => {
    const summaries = summarizeItems([buildReminder(), buildReminder(), buildReminder()]);

    expect(sortSummaries(summaries.toReversed(), sortOrder, deviceTimeZone)).toEqual(
      sortSummaries(summaries, sortOrder, deviceTimeZone),
    );
  });
});
