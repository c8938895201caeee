import { buildSpreadsheet, parseText } from '../../../../tests/support/transferFixtures';

describe('a price cell', () => {
  it.each([
    [{ Price: '1299.90' }, 1299.9, 'EUR'],
    [{ Price: '1.299,90 din.' }, 1299.9, 'RSD'],
    [{ Price: '1\u00a0299,90\u00a0€' }, 1299.9, 'EUR'],
    [{ Price: '£1,299.90' }, 1299.9, 'GBP'],
    [{ Price: '$20', Currency: 'cad' }, 20, 'CAD'],
    [{ Price: '300 evr' }, 300, 'EUR'],
    [{ Price: '20', Currency: 'ISK' }, 20, 'ISK'],
    [{ 'Cena u RSD': '500' }, 500, 'RSD'],
    [{ 'Price ($)': '0' }, 0, 'USD'],
  ])('reads %j as %d %s', (cells, amount, currency) => {
    expect(parseText(buildSpreadsheet(cells)).items).toMatchObject([
      { price: { amount, currency } },
    ]);
  });

  it.each([
    [{ Price: '1.299' }, 'ambiguousPrice'],
    [{ Price: '1,299 EUR' }, 'ambiguousPrice'],
    [{ Price: '-5' }, 'invalidPrice'],
    [{ Price: '(5.00)' }, 'invalidPrice'],
    [{ Price: '.99' }, 'invalidPrice'],
    [{ Price: '12k' }, 'invalidPrice'],
    [{ Price: 'gift' }, 'invalidPrice'],
    [{ Price: 'oko 5000' }, 'invalidPrice'],
    [{ Price: '1000000000' }, 'invalidPrice'],
    [{ Price: '5', Currency: 'coins' }, 'invalidCurrency'],
    [{ Price: '5 €', Currency: 'RSD' }, 'conflictingCurrency'],
  ])('rejects %j with the code %s', (cells, code) => {
    expect(parseText(buildSpreadsheet(cells)).problems).toMatchObject([{ code }]);
  });

  it.each(['Cena (PDV)', 'Price (net)'])('reads no currency from the header %s', header => {
    expect(parseText(buildSpreadsheet({ [header]: '500' })).unreadColumns).toEqual([header]);
  });

  it('reads thousands when another price proves the other decimal separator', () => {
    const { items } = parseText(buildSpreadsheet({ Price: '54.990' }, { Price: '12,50' }));

    expect(items.map(item => item.price.amount)).toEqual([54_990, 12.5]);
  });

  it('never infers three decimals from another price', () => {
    const { problems } = parseText(buildSpreadsheet({ Price: '54.990' }, { Price: '12.50' }));

    expect(problems).toMatchObject([{ code: 'ambiguousPrice', value: '54.990' }]);
  });

  it.each([
    [',', 54_990],
    ['.', 54.99],
  ])('applies the decimal separator "%s" that the user chose', (decimalSeparator, amount) => {
    const { items } = parseText(buildSpreadsheet({ Price: '54.990' }), { decimalSeparator });

    expect(items).toMatchObject([{ price: { amount } }]);
  });
});
