import fc from 'fast-check';
import {
  buildOneTimeReminder,
  buildReminder,
  buildWarranty,
  NOW,
  TODAY,
} from '../../../tests/support/builders';
import {
  buildReminderDueIn,
  STATUS_CONTEXT,
  summarizeItems,
} from '../../../tests/support/summaries';
import { addDays, addToDate } from '../dates/calendarDate';
import { deviceTimeZone } from '../dates/timeZone';
import { CALENDAR_RULE_UNITS } from '../items/calendarRule';
import { createSnooze, getDueDate } from '../items/dueDate';
import { buildMonthEntries } from './buildMonthEntries';

const MARCH = '2027-03-01';

function getEntries(items, monthStart) {
  return [...buildMonthEntries(summarizeItems(items), monthStart, STATUS_CONTEXT).values()].flat();
}

function getEntryDays(item, monthStart) {
  return getEntries([item], monthStart).map(entry => Number(entry.dueDate.slice(-2)));
}

function buildRuleReminder(interval, unit, startDate) {
  return buildReminder({ calendarRule: { interval, unit, startDate }, lastDoneAt: null });
}

function snoozeUntil(reminder, untilDate) {
  return { ...reminder, snooze: createSnooze(reminder, untilDate, deviceTimeZone) };
}

/** Returns the due dates before `endDate` that `reminder` has when each is done on the day. */
function simulateDueDates(reminder, endDate) {
  const dueDates = [];
  let dueDate = getDueDate(reminder, deviceTimeZone);
  while (dueDate < endDate) {
    dueDates.push(dueDate);
    dueDate = getDueDate({ ...reminder, lastDoneAt: dueDate }, deviceTimeZone);
  }
  return dueDates;
}

describe('buildMonthEntries', () => {
  const every7Days = buildReminder({ intervalDays: 7, lastDoneAt: '2027-03-05' });
  const everyFriday = buildRuleReminder(1, 'weeks', '2027-03-12');
  const every31st = buildRuleReminder(1, 'months', '2027-03-31');

  it.each([
    ['an expiry', buildWarranty({ purchaseDate: '2025-03-31' }), MARCH, [31]],
    ['no expiry of another month', buildWarranty({ purchaseDate: '2025-02-28' }), MARCH, []],
    ['a one-time reminder', buildOneTimeReminder(), MARCH, [15]],
    ['no completed reminder', buildOneTimeReminder({ completedAt: NOW }), MARCH, []],
    ['the repeats of an interval', every7Days, MARCH, [12, 19, 26]],
    ['the repeats in a later month', every7Days, '2027-04-01', [2, 9, 16, 23, 30]],
    ['no repeat in a past month', every7Days, '2027-02-01', []],
    [
      'overdue repeats from today',
      { ...every7Days, lastDoneAt: '2027-02-22' },
      MARCH,
      [1, 17, 24, 31],
    ],
    [
      'snoozed repeats from the snoozed date',
      snoozeUntil(every7Days, '2027-03-20'),
      MARCH,
      [20, 27],
    ],
    ['every second week', buildRuleReminder(2, 'weeks', '2027-03-12'), '2027-04-01', [9, 23]],
    ['no missed occurrence', buildRuleReminder(1, 'weeks', MARCH), MARCH, [1, 15, 22, 29]],
    [
      'an occurrence today after a missed one',
      buildRuleReminder(1, 'weeks', '2027-03-03'),
      MARCH,
      [3, 10, 17, 24, 31],
    ],
    ['the fixed dates after a snooze', snoozeUntil(everyFriday, '2027-03-20'), MARCH, [20, 26]],
    ['a cycle snoozed to an earlier day once', snoozeUntil(every31st, '2027-03-11'), MARCH, [11]],
    ['the 31st clamped in a short month', every31st, '2028-02-01', [29]],
    ['the 31st after a short month', every31st, '2028-03-01', [31]],
    ['a yearly date', buildRuleReminder(1, 'years', '2027-06-05'), '2030-06-01', [5]],
    [
      'no yearly date in another month',
      buildRuleReminder(1, 'years', '2027-06-05'),
      '2030-05-01',
      [],
    ],
  ])('lists %s', (_description, item, monthStart, expectedDays) => {
    expect(getEntryDays(item, monthStart)).toEqual(expectedDays);
  });

  it('gives the current cycle its status color and each repeat the neutral one', () => {
    const colors = getEntries([every7Days], MARCH).map(entry => entry.color);

    expect(colors).toEqual(['orange', 'neutral', 'neutral']);
  });

  it('lists the due items of a day before its projected repeats', () => {
    const dueReminder = buildReminderDueIn(9, 'Due');

    const entries = buildMonthEntries(
      summarizeItems([every7Days, dueReminder]),
      MARCH,
      STATUS_CONTEXT,
    );

    expect(entries.get('2027-03-19')).toMatchObject([
      { item: dueReminder },
      { item: every7Days, isProjected: true },
    ]);
  });

  it('projects the dates that getDueDate gives when each cycle is done on time', () => {
    const calendarRule = fc.record({
      interval: fc.integer({ min: 1, max: 3 }),
      unit: fc.constantFrom(...CALENDAR_RULE_UNITS),
      startDate: fc.integer({ min: -400, max: 60 }).map(offset => addDays(TODAY, offset)),
    });
    const schedules = fc.record({
      intervalDays: fc.integer({ min: 1, max: 90 }),
      calendarRule: fc.oneof(fc.constant(null), calendarRule),
    });

    fc.assert(
      fc.property(schedules, fc.nat(24), (schedule, monthOffset) => {
        const reminder = buildReminder(schedule);
        const monthStart = addToDate(MARCH, monthOffset, 'months');
        const dueDates = simulateDueDates(reminder, addToDate(monthStart, 1, 'months'));

        expect(getEntries([reminder], monthStart).map(entry => entry.dueDate)).toEqual(
          dueDates.filter(date => date >= monthStart),
        );
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
