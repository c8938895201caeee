import { buildSpreadsheet, parseText } from '../../../../tests/support/transferFixtures';

function parseDates(texts, notation = {}) {
  const rows = texts.map(text => ({ 'Purchase date': text }));
  const { items, problems } = parseText(buildSpreadsheet(...rows), notation);
  return { dates: items.map(item => item.purchaseDate), problems };
}

describe('a date cell', () => {
  it.each([
    '2026-03-05',
    '2026/3/5',
    '2026-03-05 00:00:00',
    '2026-03-05T00:00:00.000Z',
    '5.3.2026.',
    '5. 3. 2026.',
    '05.03.26',
    '5 March 2026',
    '5-Mar-26',
    'March 5th, 2026',
    '5. marta 2026.',
    '5. marta 2026. godine',
    '05.03.2026.god.',
    '5. март 2026.',
  ])('reads "%s"', text => {
    expect(parseDates([text]).dates).toEqual(['2026-03-05']);
  });

  it.each(['2026-02-30', '3.25.2026', '46086', 'March 2026', '26-03-05', '0001-01-01', 'spring'])(
    'rejects "%s"',
    value => {
      expect(parseDates([value]).problems).toMatchObject([{ code: 'invalidDate', value }]);
    },
  );

  it('rejects a purchase in the future', () => {
    expect(parseDates(['2027-03-11']).problems).toMatchObject([{ code: 'futureDate' }]);
  });

  it('rejects a date that has two readings, with its column and value', () => {
    expect(parseDates(['05/03/2026']).problems).toEqual([
      { code: 'ambiguousDate', column: 'Purchase date', value: '05/03/2026' },
    ]);
  });

  it('reads a date whose day equals its month', () => {
    expect(parseDates(['03/03/2026']).dates).toEqual(['2026-03-03']);
  });

  it.each([
    ['25/03/2026', '2026-03-05'],
    ['03/25/2026', '2026-05-03'],
  ])('applies the order that %s proves', (otherText, expected) => {
    expect(parseDates(['05/03/2026', otherText]).dates).toEqual([expected, '2026-03-25']);
  });

  it('applies no order when the file has both', () => {
    const { problems } = parseDates(['05/03/2026', '25/03/2026', '03/25/2026']);

    expect(problems).toMatchObject([{ code: 'ambiguousDate' }]);
  });

  it('applies the order that the user chose', () => {
    expect(parseDates(['05/03/2026'], { dateOrder: 'monthFirst' }).dates).toEqual(['2026-05-03']);
  });
});
