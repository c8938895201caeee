import fc from 'fast-check';
import {
  buildAccountRecords,
  parseText,
  readFixture,
} from '../../../tests/support/transferFixtures';
import { syncedRecordSchema } from '../records/syncedRecord';
import { ImportError } from './ImportError';
import { decodeFile } from './parseFile';

function parseItemsOrNone(text) {
  try {
    return parseText(text).items;
  } catch (error) {
    if (error instanceof ImportError) {
      return [];
    }
    throw error;
  }
}

describe('decodeFile', () => {
  it('reads a quoted product after a byte-order mark, with CRLF', () => {
    const text = '\uFEFFProduct,Purchase date,Warranty\r\n"Šporet, beli",2026-01-10,2 years\r\n';

    const { items } = parseText(decodeFile(Buffer.from(text)));

    expect(items).toMatchObject([{ type: 'warranty', product: 'Šporet, beli' }]);
  });

  it.each([
    ['Windows-1250', Buffer.from('\x8aporet', 'latin1')],
    ['UTF-16', Buffer.from('\uFEFFŠporet', 'utf16le')],
  ])('refuses %s', (_encoding, bytes) => {
    expect(() => decodeFile(bytes)).toThrow(
      expect.objectContaining({ failure: { code: 'notUtf8' } }),
    );
  });
});

describe('parseFile', () => {
  const { items, completions } = buildAccountRecords();

  // Users keep their exports, so the export-v1 fixtures must never be regenerated.
  it('reads a version 1 JSON export', () => {
    const { rows } = parseText(readFixture('export-v1.json'));

    expect({
      items: rows.map(row => row.item),
      completions: rows.flatMap(row => row.completions),
    }).toEqual({ items, completions });
  });

  it.each(['export-v1-en.csv', 'export-v1-sr.csv'])('reads %s', fileName => {
    const expected = items.map(item =>
      item.type === 'reminder' ? { ...item, doneEntries: [] } : item,
    );

    expect(parseText(readFixture(fileName)).items).toEqual(expected);
  });

  it.each(['export-v1-en.csv', 'spreadsheet-sr.csv', 'warracker.csv', 'export-v1.json'])(
    'returns only valid items from a damaged %s',
    fileName => {
      const text = readFixture(fileName);
      const insertions = fc.string({ unit: fc.constantFrom(...'09,.;"\'-/ \nx'), maxLength: 6 });

      fc.assert(
        fc.property(
          fc.nat(text.length),
          fc.nat(5),
          insertions,
          (index, removedCount, insertion) => {
            const damagedText = text.slice(0, index) + insertion + text.slice(index + removedCount);
            const invalidItems = parseItemsOrNone(damagedText).filter(
              item => !syncedRecordSchema.safeParse({ ...item, id: 'id' }).success,
            );
            expect(invalidItems).toEqual([]);
          },
        ),
        { seed: 1 },
      );
    },
  );
});
