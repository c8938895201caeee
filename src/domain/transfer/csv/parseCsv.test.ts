import {
  buildSpreadsheet,
  parseText,
  readFixture,
} from '../../../../tests/support/transferFixtures';

describe('parseCsv', () => {
  it('reads an English spreadsheet', () => {
    expect(parseText(readFixture('spreadsheet-en.csv')).items).toMatchObject([
      {
        product: 'Washing machine',
        store: 'Home Center',
        purchaseDate: '2025-05-20',
        lengthValue: 24,
        lengthUnit: 'months',
        price: { amount: 1299.9, currency: 'EUR' },
        serialNumber: 'WM-4471-0926',
        notes: 'Motor: 10 years, parts only',
      },
      { product: 'Café espresso machine', serialNumber: '0045812', notes: null },
      { product: 'Monitor 27"', price: { amount: 279.5, currency: 'USD' } },
    ]);
  });

  it('reads a Serbian spreadsheet', () => {
    expect(parseText(readFixture('spreadsheet-sr.csv')).items).toMatchObject([
      {
        product: 'Šporet, beli',
        store: 'Kućni centar',
        purchaseDate: '2025-03-05',
        lengthValue: 2,
        lengthUnit: 'years',
        price: { amount: 54_990, currency: 'RSD' },
        notes: 'Račun je u fioci',
      },
      { product: 'Фрижидер', lengthValue: 60, lengthUnit: 'months' },
      { product: 'Tiganj', lengthValue: 50, lengthUnit: 'years' },
    ]);
  });

  it('reads a Warracker export', () => {
    expect(parseText(readFixture('warracker.csv')).items).toMatchObject([
      { product: 'Laptop', store: 'Pixel Shop', lengthValue: 30, serialNumber: 'LT-100, PSU-7' },
      { product: 'Drill', lengthValue: 531, lengthUnit: 'days', serialNumber: 'DR-1, DR-2' },
      { product: 'Cast-iron pan', lengthValue: 50, lengthUnit: 'years', serialNumber: null },
    ]);
  });

  it.each(['HB.purchase_date', 'HB.purchase_time'])('reads a Homebox export with %s', header => {
    const text = readFixture('homebox.csv').replace('HB.purchase_date', header);

    expect(parseText(text).rows).toMatchObject([
      {
        item: { product: 'Router', lengthValue: 3, lengthUnit: 'years' },
        hasDefaultCurrency: true,
      },
      { item: { product: 'Torque wrench', price: null }, isLifetime: true },
      { rowNumber: 4, name: 'Coat rack', problem: { code: 'missingLength' } },
    ]);
  });

  it.each([
    ['missingName', { Product: '' }],
    ['missingPurchaseDate', { 'Purchase date': '' }],
    ['tooLong', { Product: 'x'.repeat(81) }],
    ['tooLong', { Notes: 'x'.repeat(2001) }],
    ['roundedSerialNumber', { Serial: '3.56789E+14' }],
  ])('rejects a row with the code %s', (code, cells) => {
    expect(parseText(buildSpreadsheet(cells)).problems).toMatchObject([{ code }]);
  });

  it.each([
    ['missingSchedule', { 'Repeat every': '' }],
    ['missingSchedule', { 'Repeat every': '3 days', 'Once at': '2027-04-01 09:00' }],
    ['missingUnit', { 'Repeat every': '3' }],
    ['invalidValue', { 'Repeat every': '4000 days' }],
    ['invalidValue', { 'Repeat every': '3 days', 'Urgent days': '61' }],
    ['invalidValue', { 'Repeat every': '3 days', 'Navreme ID': 'a/b' }],
    ['invalidTime', { 'Repeat every': '', 'Once at': 'noon' }],
  ])('rejects a reminder with the code %s for %j', (code, cells) => {
    const { problems } = parseText(buildSpreadsheet({ Type: 'Reminder', ...cells }));

    expect(problems).toMatchObject([{ code }]);
  });
});
