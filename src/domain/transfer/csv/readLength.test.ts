import { buildSpreadsheet, parseText } from '../../../../tests/support/transferFixtures';
import { getExpiryDate } from '../../items/warranty';

function parseLengthCells(cells) {
  return parseText(buildSpreadsheet({ 'Purchase date': '2026-01-10', Warranty: '', ...cells }));
}

describe('readLength', () => {
  it.each([
    [{ Warranty: '24 Months' }, 24, 'months'],
    [{ Warranty: '2 god.' }, 2, 'years'],
    [{ Warranty: '1,5 godina' }, 18, 'months'],
    [{ Warranty: '2 weeks' }, 14, 'days'],
    [{ Warranty: '90', Unit: 'days' }, 90, 'days'],
    [{ 'Garancija u mesecima': '25' }, 25, 'months'],
    [{ 'Гаранција (године)': '3' }, 3, 'years'],
    [{ WARRANTYDURATIONYEARS: '2.0' }, 2, 'years'],
    [{ 'Warranty (months)': '5 years' }, 5, 'years'],
    [{ 'Warranty years': '1', 'Warranty days': '10' }, 375, 'days'],
    [{ Warranty: 'Lifetime' }, 50, 'years'],
    [{ Lifetime: 'TRUE' }, 50, 'years'],
    [{ Expires: 'Lifetime' }, 50, 'years'],
    [{ Expires: '2026-07-10' }, 6, 'months'],
    [{ 'Warranty Expiration Date': '2026-07-10' }, 6, 'months'],
    [{ 'Datum isteka garancije': '10.7.2026.' }, 6, 'months'],
  ])('reads %j as %d %s', (cells, lengthValue, lengthUnit) => {
    expect(parseLengthCells(cells).items).toMatchObject([{ lengthValue, lengthUnit }]);
  });

  it('ends exactly on the expiry date when there is no duration', () => {
    const { items } = parseLengthCells({ Expires: '2027-06-25' });

    expect(items.map(getExpiryDate)).toEqual(['2027-06-25']);
  });

  it('keeps an expiry date that is one day short of the duration', () => {
    const { items } = parseLengthCells({ Warranty: '2 years', Expires: '2028-01-09' });

    expect(items.map(getExpiryDate)).toEqual(['2028-01-09']);
  });

  it.each([
    [{}, 'missingLength'],
    [{ Warranty: '24' }, 'missingUnit'],
    [{ Warranty: '51 years' }, 'invalidLength'],
    [{ Warranty: '1.5 months' }, 'invalidLength'],
    [{ Warranty: '2+3 years' }, 'invalidLength'],
    [{ 'Days of warranty': '1.000' }, 'invalidLength'],
    [{ 'Warranty years': '2', 'Warranty months': '24' }, 'conflictingLengths'],
    [{ Month: '3' }, 'missingLength'],
    [{ Lifetime: 'maybe' }, 'invalidValue'],
    [{ Expires: '2026-01-10' }, 'invalidExpiry'],
    [{ Warranty: '2 years', Expires: '2031-01-10' }, 'conflictingExpiry'],
  ])('rejects %j with the code %s', (cells, code) => {
    expect(parseLengthCells(cells).problems).toMatchObject([{ code }]);
  });
});
