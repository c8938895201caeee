import { buildOneTimeReminder, TODAY } from '../../../tests/support/builders';
import { FORM_CONTEXT, getFieldErrors } from '../../../tests/support/formValidation';
import { createScheduleSchema } from './scheduleSchema';
import { getDraftScheduleValues } from './scheduleValues';

const schema = createScheduleSchema(undefined, FORM_CONTEXT);

function buildValues(overrides) {
  return { ...getDraftScheduleValues({ intervalDays: 30 }, FORM_CONTEXT), ...overrides };
}

describe('createScheduleSchema', () => {
  it.each(['1', '3650'])('accepts an interval of %s days', intervalDays => {
    expect(schema.parse(buildValues({ intervalDays })).intervalDays).toBe(Number(intervalDays));
  });

  it.each(['0', '3651', '1.5', '1.000', '-3', '1e2', 'ten'])(
    'rejects an interval of %s days',
    intervalDays => {
      expect(getFieldErrors(schema, buildValues({ intervalDays }))).toEqual({
        intervalDays: 'Enter a whole number from 1 to 3650',
      });
    },
  );

  it('rejects a lastDoneAt in the future', () => {
    expect(getFieldErrors(schema, buildValues({ lastDoneAt: '2027-03-11' }))).toEqual({
      lastDoneAt: 'Choose today or an earlier date',
    });
  });

  it('returns a calendar rule with its nominal interval', () => {
    const values = buildValues({
      hasFixedDates: true,
      calendarInterval: { count: '2', unit: 'weeks' },
    });

    expect(schema.parse(values)).toMatchObject({
      intervalDays: 14,
      calendarRule: { interval: 2, unit: 'weeks', startDate: TODAY },
    });
  });

  it('checks the calendar interval against the limit of its unit', () => {
    const values = buildValues({
      hasFixedDates: true,
      calendarInterval: { count: '11', unit: 'years' },
    });

    expect(getFieldErrors(schema, values)).toEqual({
      calendarInterval: 'Enter a whole number from 1 to 10',
    });
  });

  it('ignores the inputs of the schedules that are not selected', () => {
    const values = buildValues({
      kind: 'oneTime',
      dueDate: TODAY,
      dueTime: '14:31',
      intervalDays: '0',
      lastDoneAt: TODAY,
    });

    expect(schema.parse(values)).toEqual({
      kind: 'oneTime',
      dueAt: Date.parse('2027-03-10T14:31:00+01:00'),
      intervalDays: null,
      calendarRule: null,
      lastDoneAt: null,
    });
  });

  it.each([
    [null, '17:00', { dueDate: 'Please fill in' }],
    ['2027-03-09', '17:00', { dueDate: 'Choose today or a later date' }],
    [TODAY, '14:30', { dueTime: 'That time has passed. Choose a later one.' }],
  ])('rejects a one-time reminder on %s at %s', (dueDate, dueTime, expected) => {
    expect(getFieldErrors(schema, buildValues({ kind: 'oneTime', dueDate, dueTime }))).toEqual(
      expected,
    );
  });

  it('rejects moving an overdue reminder to another past time', () => {
    const saved = buildOneTimeReminder({ dueAt: Date.parse('2027-03-10T09:00:00+01:00') });
    const values = buildValues({ kind: 'oneTime', dueDate: TODAY, dueTime: '10:00' });

    expect(getFieldErrors(createScheduleSchema(saved, FORM_CONTEXT), values)).toHaveProperty(
      'dueTime',
    );
  });
});
