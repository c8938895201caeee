import {
  buildOneTimeReminder,
  buildReminder,
  buildWarranty,
  NOW,
} from '../../../tests/support/builders';
import { buildReminderDueIn, summarizeOnDate } from '../../../tests/support/summaries';
import { deviceTimeZone } from '../dates/timeZone';
import { getCycleProgress } from './status';

describe('summarizeItem', () => {
  it.each([
    [-1, 'overdue', 'red'],
    [0, 'urgent', 'orange'],
    [2, 'urgent', 'orange'],
    [3, 'urgent', 'yellow'],
    [7, 'urgent', 'yellow'],
    [8, 'ok', 'neutral'],
  ])('with %i days left is %s and %s', (daysLeft, status, color) => {
    expect(summarizeOnDate(buildReminderDueIn(daysLeft))).toMatchObject({
      daysLeft,
      status,
      color,
    });
  });

  it('returns expired for an overdue warranty', () => {
    const warranty = buildWarranty({ purchaseDate: '2025-03-09' });

    expect(summarizeOnDate(warranty)).toMatchObject({ status: 'expired', color: 'red' });
  });

  it('returns done for a completed one-time reminder', () => {
    expect(summarizeOnDate(buildOneTimeReminder({ completedAt: NOW })).status).toBe('done');
  });

  it.each([
    [30, 20, 'urgent'],
    [1, 2, 'ok'],
  ])(
    "with the item's own window of %i days and %i days left is %s",
    (urgentDays, daysLeft, status) => {
      expect(summarizeOnDate({ ...buildReminderDueIn(daysLeft), urgentDays }).status).toBe(status);
    },
  );

  it('counts the 23-hour day of a clock change as one day', () => {
    const reminder = buildReminder({ intervalDays: 7, lastDoneAt: '2027-03-22' });

    expect(summarizeOnDate(reminder, '2027-03-28').daysLeft).toBe(1);
  });
});

it.each([
  ['a reminder that was done today', buildReminderDueIn(30), 0],
  ['a reminder with a fifth of its interval left', buildReminderDueIn(6), 0.8],
  ['an overdue reminder', buildReminderDueIn(-5), 1],
  [
    'a warranty at half of its length',
    buildWarranty({ purchaseDate: '2027-03-05', lengthValue: 10, lengthUnit: 'days' }),
    0.5,
  ],
])('computes the cycle progress of %s', (_name, item, expected) => {
  expect(getCycleProgress(summarizeOnDate(item), deviceTimeZone)).toBe(expected);
});
