import { TODAY } from '../../../tests/support/builders';
import { FORM_CONTEXT } from '../../../tests/support/formValidation';
import { getDefaultDueTime, getDraftScheduleValues } from './scheduleValues';

describe('getDefaultDueTime', () => {
  it.each([
    ['2027-03-11', '14:30', '08:00'],
    [TODAY, '07:59', '08:00'],
    [TODAY, '08:00', '09:00'],
    [TODAY, '14:30', '15:00'],
    [TODAY, '23:10', '23:59'],
  ])('for %s at %s today returns %s', (dueDate, currentTime, expected) => {
    const now = Date.parse(`${TODAY}T${currentTime}:00+01:00`);

    expect(getDefaultDueTime(dueDate, { ...FORM_CONTEXT, now })).toBe(expected);
  });
});

describe('getDraftScheduleValues', () => {
  it.each([
    [{ dueDate: '2027-03-15' }, { dueDate: '2027-03-15', dueTime: '08:00' }],
    [
      { dueDate: '2027-03-15', dueTime: '17:00' },
      { dueDate: '2027-03-15', dueTime: '17:00' },
    ],
    [{ dueTime: '17:00' }, { dueDate: null, dueTime: '17:00' }],
    [{}, { dueDate: null, dueTime: null }],
  ])('reads the one-time draft %j as %j', (fields, expected) => {
    expect(getDraftScheduleValues({ kind: 'oneTime', ...fields }, FORM_CONTEXT)).toMatchObject(
      expected,
    );
  });
});
