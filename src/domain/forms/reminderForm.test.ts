import { buildOneTimeReminder, buildReminder, NOW } from '../../../tests/support/builders';
import { FORM_CONTEXT, getFieldErrors } from '../../../tests/support/formValidation';
import { getI18n } from '../../i18n/getI18n';
import { getChangedFields } from '../items/changedFields';
import { reminderFieldsSchema } from '../items/reminder';
import {
  createReminderFormSchema,
  getDraftReminderValues,
  getSavedReminderValues,
  getTextReminderValues,
  isReminderIncomplete,
} from './reminderForm';

const schema = createReminderFormSchema(undefined, FORM_CONTEXT);
const validValues = getDraftReminderValues({ name: 'Filter', intervalDays: 60 }, FORM_CONTEXT);
const calendarRule = { interval: 1, unit: 'months', startDate: '2027-01-31' };

describe('createReminderFormSchema', () => {
  it('returns fields that the record schema accepts unchanged', () => {
    const fields = schema.parse(validValues);

    expect(reminderFieldsSchema.parse(fields)).toEqual(fields);
  });

  it.each([
    ['name', '  Filter ', 'Filter'],
    ['name', 'a'.repeat(80), 'a'.repeat(80)],
    ['notes', ' \n', null],
    ['urgentDays', '', null],
    ['urgentDays', ' 60', 60],
  ])('reads %s %j as %j', (fieldName, text, expected) => {
    expect(schema.parse({ ...validValues, [fieldName]: text })[fieldName]).toBe(expected);
  });

  it.each([
    ['name', 'Please fill in', '  '],
    ['name', 'Use at most 80 characters. This has 81.', 'a'.repeat(81)],
    ['name', 'Use at most 80 characters. This has 82.', '😀'.repeat(82)],
    ['notes', 'Use at most 2,000 characters. This has 2,001.', 'a'.repeat(2001)],
    ['urgentDays', 'Enter a whole number from 1 to 60', '61'],
  ])('rejects %s with "%s"', (fieldName, expected, text) => {
    expect(getFieldErrors(schema, { ...validValues, [fieldName]: text })).toEqual({
      [fieldName]: expected,
    });
  });

  it('reports every invalid field at once, in the language of the context', () => {
    const serbianSchema = createReminderFormSchema(undefined, {
      ...FORM_CONTEXT,
      t: getI18n('sr').t,
    });

    expect(getFieldErrors(serbianSchema, getDraftReminderValues({}, FORM_CONTEXT))).toEqual({
      name: 'Popunite ovo polje',
      'schedule.intervalDays': 'Popunite ovo polje',
    });
  });
});

describe('getSavedReminderValues', () => {
  it.each([
    ['an interval reminder', buildReminder({ notes: ' Under the sink\n', urgentDays: 3 })],
    ['a calendar reminder', buildReminder({ calendarRule })],
    ['a quick reminder with seconds', buildOneTimeReminder({ dueAt: NOW + 312_345 })],
    ['an overdue one-time reminder', buildOneTimeReminder({ dueAt: NOW - 86_400_000 })],
    ['a completed reminder', buildOneTimeReminder({ completedAt: NOW, lastDoneAt: '2027-03-10' })],
  ])('changes no field of %s that is saved untouched', (_description, reminder) => {
    const values = getSavedReminderValues(reminder, FORM_CONTEXT);

    const fields = createReminderFormSchema(reminder, FORM_CONTEXT).parse(values);

    expect(getChangedFields(reminder, fields)).toEqual({});
  });
});

describe('getTextReminderValues', () => {
  it('uses a short text as the name, on one line', () => {
    expect(getTextReminderValues('call the\nplumber', FORM_CONTEXT)).toMatchObject({
      name: 'call the plumber',
      notes: '',
    });
  });

  it('keeps a text of over 80 characters whole in the notes', () => {
    const text = 'a'.repeat(81);

    expect(getTextReminderValues(text, FORM_CONTEXT)).toMatchObject({
      name: 'a'.repeat(80),
      notes: text,
    });
  });

  it('does not split a surrogate pair at the limit', () => {
    const name = `${'a'.repeat(79)}😀`;

    expect(getTextReminderValues(`${name}b`, FORM_CONTEXT).name).toBe(name);
  });
});

describe('isReminderIncomplete', () => {
  it.each([
    [{ intervalDays: 30 }, true],
    [{ name: 'Filter' }, true],
    [{ name: 'Dentist', kind: 'oneTime', dueTime: '17:00' }, true],
    [{ name: 'Filter', intervalDays: 30 }, false],
    [{ name: 'Rent', calendarRule }, false],
    [{ name: 'Dentist', kind: 'oneTime', dueDate: '2027-03-15' }, false],
  ])('for the draft %j returns %s', (fields, expected) => {
    expect(isReminderIncomplete(getDraftReminderValues(fields, FORM_CONTEXT))).toBe(expected);
  });
});
