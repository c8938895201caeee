import { getLengthBetween } from './warranty';

describe('getLengthBetween', () => {
  it.each([
    ['2026-05-05', '2029-05-05', 3, 'years'],
    ['2024-02-29', '2026-02-28', 2, 'years'],
    ['2027-01-31', '2027-04-30', 3, 'months'],
    ['2027-02-28', '2027-03-31', 31, 'days'],
  ])('from %s to %s returns %i %s', (purchaseDate, expiryDate, lengthValue, lengthUnit) => {
    expect(getLengthBetween(purchaseDate, expiryDate)).toEqual({ lengthValue, lengthUnit });
  });
});
