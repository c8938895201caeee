import {
  buildItemsInEveryStatus,
  getSummaryNames,
  summarizeItems,
} from '../../../tests/support/summaries';
import { filterSummaries } from './filterSummaries';

const summaries = summarizeItems(buildItemsInEveryStatus());

describe('filterSummaries', () => {
  it.each([
    ['reminders', ['Overdue reminder', 'Urgent reminder', 'Later reminder']],
    [
      'warranties',
      ['Expired warranty', 'Urgent warranty', 'Later warranty', 'Long-expired warranty'],
    ],
    ['urgent', ['Overdue reminder', 'Urgent reminder', 'Urgent warranty']],
    ['expired', ['Expired warranty', 'Long-expired warranty']],
    ['done', ['Done reminder']],
  ])('returns the items of the %s filter', (filter, expectedNames) => {
    expect(getSummaryNames(filterSummaries(summaries, filter))).toEqual(expectedNames);
  });

  it('leaves only completed reminders out of the all filter', () => {
    const expectedNames = getSummaryNames(summaries).filter(name => name !== 'Done reminder');

    expect(getSummaryNames(filterSummaries(summaries, 'all'))).toEqual(expectedNames);
  });
});
