import { buildOneTimeReminder, buildReminder, NOW, TODAY } from '../../../tests/support/builders';
import { FORM_CONTEXT } from '../../../tests/support/formValidation';
import { previewDueDate } from './previewDueDate';
import { createScheduleSchema } from './scheduleSchema';
import { getDraftScheduleValues, getSavedScheduleValues } from './scheduleValues';

function previewValues(values, saved?) {
  const schedule = createScheduleSchema(saved, FORM_CONTEXT).parse(values);
  return previewDueDate(schedule, saved, FORM_CONTEXT);
}

describe('previewDueDate', () => {
  it.each([
    [{ intervalDays: 60, lastDoneAt: '2027-03-01' }, '2027-04-30'],
    [{ intervalDays: 7 }, '2027-03-17'],
    [{ calendarRule: { interval: 1, unit: 'months', startDate: '2027-01-01' } }, '2027-04-01'],
    [{ kind: 'oneTime', dueDate: '2027-03-15' }, '2027-03-15'],
  ])('for the new reminder %j returns %s', (fields, expected) => {
    const values = getDraftScheduleValues(fields, FORM_CONTEXT);

    expect(previewValues(values)).toBe(expected);
  });

  const snooze = { untilDate: '2027-04-20', scheduledDate: '2027-04-09', lastDoneAt: TODAY };

  it.each([
    [
      'counts from the creation when never done',
      buildReminder({ lastDoneAt: null }),
      {},
      '2027-01-31',
    ],
    ['keeps the snooze of an unchanged schedule', buildReminder({ snooze }), {}, '2027-04-20'],
    [
      'drops the snooze of a changed schedule',
      buildReminder({ snooze }),
      { intervalDays: '7' },
      '2027-03-17',
    ],
    [
      'drops the snooze of a one-time reminder whose time changes',
      buildOneTimeReminder({
        snooze: { ...snooze, scheduledDate: '2027-03-15', lastDoneAt: null },
      }),
      { dueTime: '18:00' },
      '2027-03-15',
    ],
    ['returns null for a completed reminder', buildOneTimeReminder({ completedAt: NOW }), {}, null],
  ])('%s', (_description, saved, changes, expected) => {
    const values = { ...getSavedScheduleValues(saved, FORM_CONTEXT), ...changes };

    expect(previewValues(values, saved)).toBe(expected);
  });
});
