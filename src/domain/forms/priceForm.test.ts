import { buildReminder, buildWarranty } from '../../../tests/support/builders';
import { FORM_CONTEXT, getFieldErrors } from '../../../tests/support/formValidation';
import { createPriceSchema, getDefaultCurrency } from './priceForm';

const schema = createPriceSchema(FORM_CONTEXT.t);

describe('createPriceSchema', () => {
  it('reads the amount and normalizes the currency', () => {
    expect(schema.parse({ amount: '54.990,50', currency: ' rsd' })).toEqual({
      amount: 54_990.5,
      currency: 'RSD',
    });
  });

  it('reads a blank amount as no price, whatever the currency', () => {
    expect(schema.parse({ amount: ' ', currency: '?' })).toBeNull();
  });

  it.each([
    ['1,2,3', 'EUR', { amount: 'Enter an amount, such as 1,299.90' }],
    ['1000000000', 'EUR', { amount: 'Enter at most 999,999,999' }],
    ['10', '€', { currency: 'Enter a three-letter currency, such as EUR' }],
  ])('rejects %s %s', (amount, currency, expected) => {
    expect(getFieldErrors(schema, { amount, currency })).toEqual(expected);
  });
});

describe('getDefaultCurrency', () => {
  it.each([
    ['sr', 'RSD'],
    ['en', 'EUR'],
  ])('follows the language %s while no item has a price', (language, expected) => {
    expect(getDefaultCurrency([buildReminder(), buildWarranty()], language)).toBe(expected);
  });

  it('returns the currency of the newest warranty with a price', () => {
    const items = [
      buildWarranty({ createdAt: 2, price: { amount: 1, currency: 'CHF' } }),
      buildWarranty({ createdAt: 1, price: { amount: 1, currency: 'USD' } }),
      buildWarranty({ createdAt: 3 }),
    ];

    expect(getDefaultCurrency(items, 'en')).toBe('CHF');
  });
});
