import { buildItems } from '../../../scripts/benchmark/buildItems';
import { buildOneTimeReminder, buildWarranty, NOW, TODAY } from '../../../tests/support/builders';
import {
  buildReminderDueIn,
  STATUS_CONTEXT,
  summarizeOnDate,
} from '../../../tests/support/summaries';
import { addDays } from '../dates/calendarDate';
import { deviceTimeZone } from '../dates/timeZone';
import { getItemName } from '../items/item';
import { isInactive, sortSummaries } from '../list/sortSummaries';
import { getWidgetTimeline } from './getWidgetTimeline';

const CONTEXT = {
  ...STATUS_CONTEXT,
  addLabel: 'add',
  emptyMessage: 'empty',
  outdatedMessage: 'outdated',
  formatStatus: summary => `${summary.daysLeft} days`,
};

function getSortedSummaries(items, today) {
  const summaries = items.map(item => summarizeOnDate(item, today));
  return sortSummaries(summaries, 'urgency', deviceTimeZone);
}

function getTimeline(items) {
  return getWidgetTimeline(getSortedSummaries(items, TODAY), CONTEXT);
}

describe('getWidgetTimeline', () => {
  it('returns the link, name, status label and color of an item', () => {
    const [entry] = getTimeline([{ ...buildReminderDueIn(5), id: 'id-5' }]);

    expect(entry).toEqual({
      startsAt: Date.parse('2027-03-10T00:00:00+01:00'),
      rows: [
        { url: 'navreme://item/id-5', name: 'due in 5', statusLabel: '5 days', color: 'yellow' },
      ],
      message: null,
      addLabel: 'add',
    });
  });

  it('returns only the three most urgent items', () => {
    const [entry] = getTimeline([40, 2, 9, 1].map(daysLeft => buildReminderDueIn(daysLeft)));

    expect(entry.rows.map(row => row.name)).toEqual(['due in 1', 'due in 2', 'due in 9']);
  });

  it.each([
    [0, 'neutral'],
    [1, 'yellow'],
    [6, 'orange'],
    [9, 'red'],
  ])('colors an item that is due in 8 days, after %i days, %s', (dayOffset, color) => {
    const timeline = getTimeline([buildReminderDueIn(8)]);

    expect(timeline[dayOffset].rows[0].color).toBe(color);
  });

  it('starts each entry at local midnight across a clock change', () => {
    const startTimes = getTimeline([]).map(entry => entry.startsAt);

    expect(startTimes.slice(18, 20)).toEqual([
      Date.parse('2027-03-28T00:00:00+01:00'),
      Date.parse('2027-03-29T00:00:00+02:00'),
    ]);
  });

  it('returns emptyMessage when every reminder is completed', () => {
    const [entry] = getTimeline([buildOneTimeReminder({ completedAt: NOW })]);

    expect(entry).toMatchObject({ rows: [], message: 'empty' });
  });

  it('drops a warranty on the 31st day after its expiry', () => {
    const expiringToday = buildWarranty({ purchaseDate: '2025-03-10', lengthValue: 2 });

    const rowCounts = getTimeline([expiringToday]).map(entry => entry.rows.length);

    expect(rowCounts.indexOf(0)).toBe(31);
  });

  it('ends with outdatedMessage after 60 days', () => {
    const timeline = getTimeline([buildReminderDueIn(5)]);

    expect(timeline.slice(60)).toMatchObject([{ rows: [], message: 'outdated' }]);
  });

  it('matches the top of the list as it is recomputed on each day', () => {
    const items = buildItems(200);
    const dailyEntries = getTimeline(items).slice(0, -1);

    const expected = dailyEntries.map((_, dayOffset) =>
      getSortedSummaries(items, addDays(TODAY, dayOffset))
        .filter(summary => !isInactive(summary))
        .slice(0, 3)
        .map(summary => ({ name: getItemName(summary.item), color: summary.color })),
    );

    expect(dailyEntries.map(entry => entry.rows)).toMatchObject(expected);
  });
});
