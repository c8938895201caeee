import range from 'lodash/range';
import times from 'lodash/times';
import {
  buildCompletion,
  buildOneTimeReminder,
  buildReminder,
} from '../../../tests/support/builders';
import { deviceTimeZone } from '../dates/timeZone';
import {
  applyCompletion,
  getCompletedOccurrence,
  resetStaleDoneState,
  revertCompletion,
} from './doneState';
import { getDueDate } from './dueDate';
import { MAX_DONE_ENTRY_COUNT } from './limits';
import type { Reminder } from './reminder';

/** Due on 2027-04-01. */
const monthlyReminder = buildReminder({
  calendarRule: { interval: 1, unit: 'months', startDate: '2027-01-01' },
  lastDoneAt: '2027-03-01',
});

function completeReminder(reminder: Reminder, doneDate: string) {
  const occurrenceDate = getCompletedOccurrence(reminder, doneDate, deviceTimeZone);
  const completion = buildCompletion({ reminderId: reminder.id, doneDate, occurrenceDate });
  return { completion, reminder: applyCompletion(reminder, completion) };
}

describe('applyCompletion', () => {
  it('never moves lastDoneAt back', () => {
    const { reminder } = completeReminder(
      buildReminder({ lastDoneAt: '2027-03-05' }),
      '2027-03-01',
    );

    expect(reminder.lastDoneAt).toBe('2027-03-05');
  });

  it.each([
    ['early', '2027-03-20', '2027-05-01'],
    ['on its day', '2027-04-01', '2027-05-01'],
    ['after missed occurrences', '2027-06-15', '2027-07-01'],
    ['before lastDoneAt', '2027-02-01', '2027-04-01'],
  ])('makes a calendar rule that is done %s (%s) due on %s', (_timing, doneDate, expected) => {
    const { reminder } = completeReminder(monthlyReminder, doneDate);

    expect(getDueDate(reminder, deviceTimeZone)).toBe(expected);
  });

  it('completes no occurrence with a doneDate before the creation of the reminder', () => {
    const { reminder } = completeReminder({ ...monthlyReminder, lastDoneAt: null }, '2026-12-01');

    expect(getDueDate(reminder, deviceTimeZone)).toBe('2027-01-01');
  });

  it('bounds doneEntries', () => {
    const reminder = range(10, 20).reduce<Reminder>(
      (previous, day) => completeReminder(previous, `2027-03-${day}`).reminder,
      buildReminder(),
    );

    expect(reminder.doneEntries).toHaveLength(MAX_DONE_ENTRY_COUNT);
  });
});

describe('revertCompletion', () => {
  it.each(['2027-02-01', null])('restores the entered lastDoneAt %s', lastDoneAt => {
    const { reminder, completion } = completeReminder(buildReminder({ lastDoneAt }), '2027-03-10');

    expect(revertCompletion(reminder, completion, null).lastDoneAt).toBe(lastDoneAt);
  });

  it('keeps lastDoneAt when an older completion is removed', () => {
    const first = completeReminder(buildReminder({ lastDoneAt: null }), '2027-03-01');
    const second = completeReminder(first.reminder, '2027-03-10');

    expect(revertCompletion(second.reminder, first.completion, null).lastDoneAt).toBe('2027-03-10');
  });

  it('falls back to latestRemaining for a reminder without doneEntries', () => {
    const reminder = buildReminder({ lastDoneAt: '2027-03-10' });
    const latest = buildCompletion({ reminderId: reminder.id, doneDate: '2027-03-10' });
    const previous = buildCompletion({ reminderId: reminder.id, doneDate: '2027-02-08' });

    expect(revertCompletion(reminder, latest, previous).lastDoneAt).toBe('2027-02-08');
  });

  it('keeps a lastDoneAt that the form has cleared', () => {
    const reminder = buildReminder({ lastDoneAt: null });
    const [removed, remaining] = times(2, () => buildCompletion({ reminderId: reminder.id }));

    expect(revertCompletion(reminder, removed, remaining).lastDoneAt).toBeNull();
  });

  it('moves a calendar rule back by the occurrence that was done early', () => {
    const april = completeReminder(monthlyReminder, '2027-03-20');
    const may = completeReminder(april.reminder, '2027-03-21');

    const reverted = revertCompletion(may.reminder, may.completion, april.completion);

    expect(getDueDate(reverted, deviceTimeZone)).toBe('2027-05-01');
  });

  it('moves a calendar rule back when the first of two completions on one date is removed', () => {
    const first = completeReminder(monthlyReminder, '2027-04-01');
    const second = completeReminder(first.reminder, '2027-04-01');

    const reverted = revertCompletion(second.reminder, first.completion, second.completion);

    expect(getDueDate(reverted, deviceTimeZone)).toBe('2027-05-01');
  });

  it('reopens a one-time reminder', () => {
    const { reminder, completion } = completeReminder(buildOneTimeReminder(), '2027-03-10');

    expect(revertCompletion(reminder, completion, null).completedAt).toBeNull();
  });

  it('keeps a one-time reminder completed while a second completion remains', () => {
    const first = completeReminder(buildOneTimeReminder(), '2027-03-10');
    const second = completeReminder(first.reminder, '2027-03-10');

    expect(revertCompletion(second.reminder, second.completion, null)).toEqual(first.reminder);
  });
});

describe('resetStaleDoneState', () => {
  const { reminder } = completeReminder(monthlyReminder, '2027-03-20');

  it('keeps the done state after a rename', () => {
    const edited = { ...reminder, name: 'Renamed' };

    expect(resetStaleDoneState(reminder, edited)).toBe(edited);
  });

  it('does not skip occurrences of a new rule', () => {
    const calendarRule = { interval: 1, unit: 'weeks', startDate: '2027-03-23' };

    const edited = resetStaleDoneState(reminder, { ...reminder, calendarRule });

    expect(getDueDate(edited, deviceTimeZone)).toBe('2027-03-23');
  });

  it('keeps an occurrence that was done early when the new rule also has it next', () => {
    const calendarRule = { interval: 3, unit: 'months', startDate: '2027-01-01' };

    const edited = resetStaleDoneState(reminder, { ...reminder, calendarRule });

    expect(getDueDate(edited, deviceTimeZone)).toBe('2027-07-01');
  });

  it('clears completedAt when dueAt changes', () => {
    const completed = completeReminder(buildOneTimeReminder(), '2027-03-10').reminder;
    const edited = { ...completed, dueAt: Date.parse('2027-09-10T09:30+02:00') };

    expect(resetStaleDoneState(completed, edited).completedAt).toBeNull();
  });

  it('clears completedAt when the kind changes', () => {
    const completed = completeReminder(buildOneTimeReminder(), '2027-03-10').reminder;
    const edited = { ...completed, kind: 'repeating', intervalDays: 7, dueAt: null } as const;

    expect(resetStaleDoneState(completed, edited).completedAt).toBeNull();
  });
});
