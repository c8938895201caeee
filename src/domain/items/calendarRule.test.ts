import fc from 'fast-check';
import { buildCompletion, buildReminder } from '../../../tests/support/builders';
import { addDays } from '../dates/calendarDate';
import { deviceTimeZone } from '../dates/timeZone';
import { CALENDAR_RULE_UNITS, type CalendarRule, getFirstOccurrenceFrom } from './calendarRule';
import { applyCompletion, getCompletedOccurrence } from './doneState';
import { getDueDate } from './dueDate';
import type { Reminder } from './reminder';

/** Computes an occurrence with `Date` alone, independently of moment. */
function getExpectedOccurrence({ interval, unit, startDate }: CalendarRule, index: number) {
  const [year, month, day] = startDate.split('-').map(Number);
  const unitCount = index * interval;
  const monthIndex = month - 1 + { weeks: 0, months: unitCount, years: 12 * unitCount }[unit];
  const daysInMonth = new Date(Date.UTC(year, monthIndex + 1, 0)).getUTCDate();
  const dayOfMonth = unit === 'weeks' ? day + 7 * unitCount : Math.min(day, daysInMonth);
  return new Date(Date.UTC(year, monthIndex, dayOfMonth)).toISOString().slice(0, 10);
}

it.each([
  [1, 'months', '2027-01-31', '2026-06-01', '2027-01-31'],
  [1, 'months', '2027-01-31', '2027-02-01', '2027-02-28'],
  [1, 'months', '2027-01-31', '2027-02-28', '2027-02-28'],
  [1, 'months', '2027-01-31', '2027-03-01', '2027-03-31'],
  [1, 'years', '2024-02-29', '2027-03-01', '2028-02-29'],
  [2, 'weeks', '2027-03-09', '2027-03-24', '2027-04-06'],
] as const)(
  'every %i %s from %s first occurs from %s on %s',
  (interval, unit, startDate, minDate, expected) => {
    expect(getFirstOccurrenceFrom({ interval, unit, startDate }, minDate)).toBe(expected);
  },
);

it('never drifts over 50 years of early and late completions', () => {
  const ruleArbitrary = fc.record({
    interval: fc.integer({ min: 1, max: 10 }),
    unit: fc.constantFrom(...CALENDAR_RULE_UNITS),
    startDate: fc.oneof(
      fc.constantFrom('2028-01-29', '2028-01-30', '2028-01-31', '2028-02-29'),
      fc.nat(365).map(dayCount => addDays('2028-01-01', dayCount)),
    ),
  });
  const delaysArbitrary = fc.array(fc.integer({ min: -3, max: 3 }), { minLength: 1 });

  function completeEveryOccurrence(calendarRule: CalendarRule, delayDays: number[]) {
    let reminder: Reminder = buildReminder({ calendarRule, lastDoneAt: null });
    for (let index = 0; getExpectedOccurrence(calendarRule, index) < '2079-01-01'; index++) {
      const dueDate = getDueDate(reminder, deviceTimeZone);
      expect(dueDate).toBe(getExpectedOccurrence(calendarRule, index));
      const doneDate = addDays(dueDate, delayDays[index % delayDays.length]);
      const occurrenceDate = getCompletedOccurrence(reminder, doneDate, deviceTimeZone);
      reminder = applyCompletion(
        reminder,
        buildCompletion({ reminderId: reminder.id, doneDate, occurrenceDate }),
      );
    }
  }

  fc.assert(fc.property(ruleArbitrary, delaysArbitrary, completeEveryOccurrence), {
    seed: 1,
    numRuns: 12,
    examples: [
      [{ interval: 1, unit: 'months', startDate: '2028-01-31' }, [-3, 3]],
      [{ interval: 1, unit: 'years', startDate: '2028-02-29' }, [-3, 3]],
    ],
  });
});
