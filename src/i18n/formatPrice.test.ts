import { formatPrice } from './formatPrice';

describe('formatPrice', () => {
  it.each([
    [1299.9, 'en', '1,299.90 EUR'],
    [1299.9, 'sr', '1.299,90 EUR'],
    [54990, 'sr', '54.990 EUR'],
  ])('formats %d in %s as %s', (amount, language, expected) => {
    expect(formatPrice({ amount, currency: 'EUR' }, language)).toBe(expected);
  });
});
