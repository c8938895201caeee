import { DEVICE_DATE } from '../../../tests/support/draftFixtures';
import { validateDraft } from './validateDraft';

const REPEATING = { type: 'reminder', name: 'Filter', kind: 'repeating', intervalDays: 30 };
const ONE_TIME = { type: 'reminder', name: 'Dentist', kind: 'oneTime', dueDate: '2027-03-10' };
const WARRANTY = {
  type: 'warranty',
  product: 'Kettle',
  purchaseDate: '2027-03-10',
  lengthValue: 2,
  lengthUnit: 'years',
};

describe('validateDraft', () => {
  it.each([REPEATING, ONE_TIME, WARRANTY])(
    'keeps the valid fields of %j',
    ({ type, ...fields }) => {
      expect(validateDraft({ type, ...fields }, DEVICE_DATE)).toStrictEqual({
        type,
        fields,
        missing: [],
      });
    },
  );

  it.each([
    ['name', { name: ' \n' }, REPEATING],
    ['intervalDays', { intervalDays: 0 }, REPEATING],
    ['intervalDays', { intervalDays: 3.5 }, REPEATING],
    ['intervalDays', { intervalDays: 3651 }, REPEATING],
    ['dueDate', { dueDate: '2027-03-09' }, ONE_TIME],
    ['dueDate', { dueDate: '2027-04-31' }, ONE_TIME],
    ['dueDate', { dueTime: '14:30' }, ONE_TIME],
    ['product', { product: null }, WARRANTY],
    ['purchaseDate', { purchaseDate: '2027-03-11' }, WARRANTY],
    ['lengthValue', { lengthValue: 51 }, WARRANTY],
    ['lengthValue', { lengthValue: 18_251, lengthUnit: 'days' }, WARRANTY],
    ['lengthValue', { lengthUnit: null }, WARRANTY],
  ])('moves %s to missing for %j', (field, overrides, extracted) => {
    const draft = validateDraft({ ...extracted, ...overrides }, DEVICE_DATE);

    expect(draft.missing).toEqual([field]);
    expect(draft.fields).not.toHaveProperty(field);
  });

  it.each([
    [{ lastDoneAt: '2027-03-11' }, REPEATING],
    [{ calendarRule: { interval: 11, unit: 'years', startDate: '2027-04-01' } }, REPEATING],
    [{ dueDate: '2027-04-01', product: 'Kettle' }, REPEATING],
    [{ dueTime: '25:00' }, ONE_TIME],
  ])('drops the invalid optional fields %j', (overrides, extracted) => {
    expect(validateDraft({ ...extracted, ...overrides }, DEVICE_DATE)).toStrictEqual(
      validateDraft(extracted, DEVICE_DATE),
    );
  });

  it('derives intervalDays from calendarRule', () => {
    const calendarRule = { interval: 2, unit: 'weeks', startDate: '2027-03-16' };

    const { fields } = validateDraft(
      { ...REPEATING, intervalDays: null, calendarRule },
      DEVICE_DATE,
    );

    expect(fields).toMatchObject({ intervalDays: 14, calendarRule });
  });

  it("compares dates with the device's local date, not the UTC date", () => {
    expect(validateDraft(WARRANTY, '2027-03-10T00:30:00+01:00').missing).toEqual([]);
  });

  it.each([
    ['between words', 'filter '.repeat(20), 'filter '.repeat(11).trim()],
    ['between code points', `a${'🙂'.repeat(50)}`, `a${'🙂'.repeat(39)}`],
  ])('truncates a long name %s', (_description, name, expected) => {
    expect(validateDraft({ ...REPEATING, name }, DEVICE_DATE).fields.name).toBe(expected);
  });
});
