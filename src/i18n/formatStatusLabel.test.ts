import { buildOneTimeReminder, buildWarranty, NOW, TODAY } from '../../tests/support/builders';
import { buildReminderDueIn, summarizeOnDate } from '../../tests/support/summaries';
import { addDays } from '../domain/dates/calendarDate';
import { deviceTimeZone as timeZone } from '../domain/dates/timeZone';
import { formatStatusLabel } from './formatStatusLabel';

function formatItem(item, context = {}) {
  const summary = summarizeOnDate(item);
  return formatStatusLabel(summary, { language: 'en', timeZone, now: NOW, ...context });
}

describe('formatStatusLabel', () => {
  it.each([
    [-3, 'en', '3 days overdue'],
    [-1, 'en', '1 day overdue'],
    [0, 'en', 'due today'],
    [1, 'en', 'due tomorrow'],
    [30, 'en', 'due in 30 days'],
    [-1, 'sr', 'kasni 1 dan'],
    [21, 'sr', 'za 21 dan'],
  ])('labels a reminder with %i days left in %s', (daysLeft, language, expected) => {
    expect(formatItem(buildReminderDueIn(daysLeft), { language })).toBe(expected);
  });

  it.each([
    ['14:42', 'due in 12 min'],
    ['15:30', 'due at 15:30'],
    ['14:30', 'was due at 14:30'],
  ])('labels a one-time reminder at %s when it is 14:30', (time, expected) => {
    const reminder = buildOneTimeReminder({ dueAt: timeZone.getTimestamp(TODAY, time) });

    expect(formatItem(reminder)).toBe(expected);
  });

  it('gives the time of a one-time reminder when now is omitted', () => {
    const reminder = buildOneTimeReminder({ dueAt: timeZone.getTimestamp(TODAY, '14:42') });

    expect(formatItem(reminder, { now: undefined })).toBe('due at 14:42');
  });

  it('labels a completed one-time reminder as done', () => {
    expect(formatItem(buildOneTimeReminder({ completedAt: NOW }))).toBe('done');
  });

  it.each([
    [437, 'en', '14 months left'],
    [61, 'en', '2 months left'],
    [60, 'en', '60 days left'],
    [0, 'en', 'expires today'],
    [-1, 'en', 'expired yesterday'],
    [-30, 'en', 'expired 30 days ago'],
    [-31, 'en', 'expired 7 Feb 2027'],
    [437, 'sr', 'još 14 meseci'],
    [-31, 'sr', 'istekla 7. 2. 2027.'],
  ])('labels a warranty with %i days left in %s', (daysLeft, language, expected) => {
    const purchaseDate = addDays(TODAY, daysLeft - 500);
    const warranty = buildWarranty({ purchaseDate, lengthValue: 500, lengthUnit: 'days' });

    expect(formatItem(warranty, { language })).toBe(expected);
  });

  it('counts in days when 61 days are fewer than two whole months', () => {
    const warranty = buildWarranty({ purchaseDate: '2025-08-31' });
    const summary = summarizeOnDate(warranty, '2027-07-01');

    expect(formatStatusLabel(summary, { language: 'en', timeZone })).toBe('61 days left');
  });
});
