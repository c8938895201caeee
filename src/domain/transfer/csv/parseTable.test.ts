import { parseText } from '../../../../tests/support/transferFixtures';
import { MAX_IMPORT_ROW_COUNT } from '../limits';

const HEADER = 'Product,Purchase date,Warranty';
const KETTLE = 'Kettle,2026-01-10,2 years';
const DRILL = 'Drill,2025-03-05,90 days';
const CLEAN_TEXT = `${HEADER}\n${KETTLE}\n${DRILL}\n`;

describe('the layout of a CSV file', () => {
  it.each([
    ['no irregularity', CLEAN_TEXT],
    ['semicolons', CLEAN_TEXT.replaceAll(',', ';')],
    ['tabs', CLEAN_TEXT.replaceAll(',', '\t')],
    ['a sep= line', `sep=;\n${CLEAN_TEXT.replaceAll(',', ';')}`],
    ['a title with a comma', `Warranties, 2026\n\n${CLEAN_TEXT.replaceAll(',', ';')}`],
    ['mixed line endings', `${HEADER}\r\n${KETTLE}\r${DRILL}\n`],
    ['empty rows', `\n${HEADER}\n,,\n${KETTLE}\n \n${DRILL}\n,,\n`],
    ['a repeated header', `${HEADER}\n${KETTLE}\n${HEADER}\n${DRILL}`],
    ['spaces around cells', CLEAN_TEXT.replaceAll(',', ' , ')],
    ['a delimiter after each data row', `${HEADER}\n${KETTLE},\n${DRILL},`],
    ['upper-case headers', CLEAN_TEXT.replace(HEADER, 'PRODUCT,PURCHASE_DATE,WARRANTY')],
    ['Cyrillic headers', CLEAN_TEXT.replace(HEADER, 'Производ,Датум куповине,Гаранција')],
    ['full-width letters in a header', CLEAN_TEXT.replace('Product', 'Ｐｒｏｄｕｃｔ')],
    ['a NUL after a name', CLEAN_TEXT.replace('Kettle', 'Kettle\0')],
    ['placeholders', `${HEADER},Price,Expires\n${KETTLE},N/A,-\n${DRILL},/,NULL`],
  ])('reads a file with %s', (_variant, text) => {
    expect(parseText(text).items).toMatchObject([
      { product: 'Kettle', purchaseDate: '2026-01-10', lengthValue: 2, lengthUnit: 'years' },
      { product: 'Drill', purchaseDate: '2025-03-05', lengthValue: 90, lengthUnit: 'days' },
    ]);
  });

  it('joins the lines of a name', () => {
    const { items } = parseText(CLEAN_TEXT.replace('Kettle', '"Red\nkettle"'));

    expect(items[0].product).toBe('Red kettle');
  });

  it('numbers rows as a spreadsheet does', () => {
    const { rows } = parseText(`Title\n\n${HEADER},Notes\n${KETTLE},"two\nlines"\n\n${DRILL},`);

    expect(rows.map(row => row.rowNumber)).toEqual([4, 6]);
  });

  it('rejects a row that an unquoted decimal comma shifts', () => {
    const { problems } = parseText(`${HEADER},Price,Notes\n${KETTLE},12,50,\n${DRILL},80,`);

    expect(problems).toMatchObject([{ code: 'extraCells' }]);
  });

  it('lists the unread columns that hold data', () => {
    const text = `${HEADER},Type,ID,Room,,Name\n${KETTLE},Appliance,7,,boxed,Kitchen kettle`;

    expect(parseText(text).unreadColumns).toEqual(['Type', 'ID', '#7', 'Name']);
  });

  it.each([
    [{ code: 'noRows' }, ' \n'],
    [{ code: 'noRows' }, HEADER],
    [{ code: 'noHeader' }, `${KETTLE}\n${DRILL}`],
    [{ code: 'unbalancedQuote', rowNumber: 2 }, `${HEADER}\n"${KETTLE}\n${DRILL}`],
    [
      { code: 'tooManyRows', limit: MAX_IMPORT_ROW_COUNT },
      HEADER + '\nx'.repeat(MAX_IMPORT_ROW_COUNT + 1),
    ],
  ])('refuses a file with %j', (failure, text) => {
    expect(() => parseText(text)).toThrow(expect.objectContaining({ failure }));
  });
});
