import { buildWarranty, TODAY } from '../../../tests/support/builders';
import { FORM_CONTEXT, getFieldErrors } from '../../../tests/support/formValidation';
import { getIanaTimeZone } from '../dates/ianaTimeZone';
import { getChangedFields } from '../items/changedFields';
import { warrantyFieldsSchema } from '../items/warranty';
import {
  createWarrantyFormSchema,
  getDraftWarrantyValues,
  getSavedWarrantyValues,
  previewExpiryDate,
} from './warrantyForm';

const schema = createWarrantyFormSchema(undefined, FORM_CONTEXT);
const validValues = getDraftWarrantyValues({ product: 'Kettle', lengthValue: 2 }, TODAY, 'EUR');

function saveUntouched(warranty, context = FORM_CONTEXT) {
  const values = getSavedWarrantyValues(warranty, 'EUR');
  return { ...warranty, ...createWarrantyFormSchema(warranty, context).parse(values) };
}

describe('createWarrantyFormSchema', () => {
  it('returns fields that the record schema accepts unchanged', () => {
    const fields = { ...schema.parse(validValues), receiptKey: null };

    expect(warrantyFieldsSchema.parse(fields)).toEqual(fields);
  });

  it.each([
    ['days', 18_250],
    ['months', 600],
    ['years', 50],
  ])('limits a length in %s to %i', (unit, limit) => {
    const values = { ...validValues, duration: { count: String(limit + 1), unit } };

    expect(getFieldErrors(schema, values)).toEqual({
      duration: `Enter a whole number from 1 to ${limit}`,
    });
  });

  it.each(['product', 'store', 'serialNumber'])('limits %s to 80 characters', fieldName => {
    expect(getFieldErrors(schema, { ...validValues, [fieldName]: 'a'.repeat(81) })).toEqual({
      [fieldName]: 'Use at most 80 characters. This has 81.',
    });
  });

  it('rejects a purchase date in the future', () => {
    expect(getFieldErrors(schema, { ...validValues, purchaseDate: '2027-03-11' })).toEqual({
      purchaseDate: 'Choose today or an earlier date',
    });
  });
});

describe('getSavedWarrantyValues', () => {
  it.each([
    {},
    { store: 'Gigatron', serialNumber: 'WM-1', notes: 'Motor', urgentDays: 30 },
    { price: { amount: 1299.9, currency: 'USD' }, lengthValue: 90, lengthUnit: 'days' },
    { price: { amount: 0, currency: 'RSD' } },
  ])('changes no field of a warranty with %j that is saved untouched', overrides => {
    const warranty = buildWarranty(overrides);

    expect(getChangedFields(warranty, saveUntouched(warranty))).toEqual({});
  });

  it.each([
    ['a past purchase date', '2024-03-23'],
    ['a purchase date that is still tomorrow in Honolulu', '2027-03-11'],
  ])('keeps %s when saved in Honolulu, then in Auckland', (_description, purchaseDate) => {
    const warranty = ['Pacific/Honolulu', 'Pacific/Auckland'].reduce(
      (saved, zoneName) =>
        saveUntouched(saved, { ...FORM_CONTEXT, timeZone: getIanaTimeZone(zoneName) }),
      buildWarranty({ purchaseDate }),
    );

    expect(warranty.purchaseDate).toBe(purchaseDate);
  });
});

describe('previewExpiryDate', () => {
  it.each([
    ['1', '2024-02-29'],
    ['', null],
    ['601', null],
  ])('for "%s" months from 2024-01-31 returns %s', (count, expected) => {
    expect(previewExpiryDate('2024-01-31', { count, unit: 'months' }, FORM_CONTEXT.t)).toBe(
      expected,
    );
  });
});
