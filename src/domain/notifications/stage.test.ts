import {
  buildDueReminder,
  buildExpiringWarranty,
  buildOneTimeReminder,
  buildReminder,
  buildSettings,
  NOW,
  TODAY,
} from '../../../tests/support/builders';
import { parseLocalTime } from '../../../tests/support/notificationFixtures';
import { summarizeOnDate } from '../../../tests/support/summaries';
import { addDays } from '../dates/calendarDate';
import { deviceTimeZone } from '../dates/timeZone';
import { createSnooze } from '../items/dueDate';
import { getMorning } from './morning';
import { getStage } from './stage';

function getStageToday(item, settings = {}) {
  const context = { settings: buildSettings(settings), timeZone: deviceTimeZone };
  return getStage(summarizeOnDate(item), getMorning(TODAY, 8, deviceTimeZone), context);
}

describe('getStage', () => {
  describe.each([
    ['reminder', buildDueReminder],
    ['warranty', buildExpiringWarranty],
  ])('for a %s', (_type, buildItem) => {
    it.each([
      [null, 8],
      ['urgent', 7],
      ['urgent', 1],
      ['dueDay', 0],
      ['overdue', -1],
      ['overdue', -7],
    ])('returns %s when daysLeft is %i', (expectedStage, daysLeft) => {
      expect(getStageToday(buildItem(addDays(TODAY, daysLeft)))).toBe(expectedStage);
    });

    it.each([
      ['urgent', 20, 20],
      [null, 2, 1],
    ])(
      'returns %s when daysLeft is %i and its own window is %i',
      (expectedStage, daysLeft, urgentDays) => {
        expect(getStageToday(buildItem(addDays(TODAY, daysLeft), { urgentDays }))).toBe(
          expectedStage,
        );
      },
    );

    it('returns null when it was created after the morning', () => {
      expect(
        getStageToday(buildItem(TODAY, { createdAt: parseLocalTime(`${TODAY} 08:01`) })),
      ).toBeNull();
    });
  });

  it.each([
    ['notifyAll', null, null],
    ['notifyReminders', null, 'dueDay'],
    ['notifyWarranties', 'dueDay', null],
  ])(
    'with %s off returns %s for a reminder and %s for a warranty',
    (switchName, ...expectedStages) => {
      const items = [buildDueReminder(TODAY), buildExpiringWarranty(TODAY)];

      expect(items.map(item => getStageToday(item, { [switchName]: false }))).toEqual(
        expectedStages,
      );
    },
  );

  it.each([
    [null, 7],
    ['urgent', 8],
  ])('returns %s in a 7-day window when intervalDays is %i', (expectedStage, intervalDays) => {
    expect(getStageToday(buildDueReminder('2027-03-12', { intervalDays }))).toBe(expectedStage);
  });

  it.each([
    [null, '08:00'],
    ['dueDay', '08:01'],
  ])('returns %s for a one-time reminder due today at %s', (expectedStage, time) => {
    expect(getStageToday(buildOneTimeReminder({ dueAt: parseLocalTime(`${TODAY} ${time}`) }))).toBe(
      expectedStage,
    );
  });

  it.each([
    ['a completed reminder', buildOneTimeReminder({ completedAt: NOW })],
    [
      'a warranty that had expired when it was added',
      buildExpiringWarranty('2027-03-08', { createdAt: parseLocalTime('2027-03-09 00:30') }),
    ],
    ['a warranty that expired over a week ago', buildExpiringWarranty('2027-03-02')],
  ])('returns null for %s', (_case, item) => {
    expect(getStageToday(item)).toBeNull();
  });

  it.each([
    [null, '2027-03-13'],
    ['dueDay', TODAY],
    ['overdue', '2027-03-09'],
  ])('returns %s for a reminder snoozed until %s', (expectedStage, untilDate) => {
    const reminder = buildDueReminder('2027-03-08');
    const snooze = createSnooze(reminder, untilDate, deviceTimeZone);

    expect(getStageToday({ ...reminder, snooze })).toBe(expectedStage);
  });

  it('follows the calendar rule instead of intervalDays', () => {
    const calendarRule = { interval: 1, unit: 'months', startDate: '2027-01-10' };

    expect(getStageToday(buildReminder({ calendarRule, lastDoneAt: '2027-02-10' }))).toBe('dueDay');
  });
});
