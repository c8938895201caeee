import { parseText, readFixture } from '../../../../tests/support/transferFixtures';

const exportedFile = JSON.parse(readFixture('export-v1.json'));
const reminder = exportedFile.items[0];
const warranty = exportedFile.items.at(-1);

function parseItems(items) {
  return parseText(JSON.stringify({ ...exportedFile, items }));
}

describe('parseJson', () => {
  it.each([
    ['newerVersion', '{ "format": "navreme", "version": 2 }'],
    ['unknownJson', '{ "format": "navreme", "version": 1 }'],
    ['unknownJson', '[{ "product": "Kettle" }]'],
    ['invalidJson', '{ "format": "navreme", "vers'],
    ['noRows', '{ "format": "navreme", "version": 1, "items": [] }'],
  ])('refuses with the code %s: %s', (code, text) => {
    expect(() => parseText(text)).toThrow(expect.objectContaining({ failure: { code } }));
  });

  it.each([
    ['intervalDays', { ...reminder, intervalDays: 0 }],
    ['history.0.doneDate', { ...reminder, history: [{ ...reminder.history[0], doneDate: 'x' }] }],
    ['type', null],
  ])('rejects only the item whose %s is invalid', (column, invalidItem) => {
    expect(parseItems([warranty, invalidItem]).rows).toMatchObject([
      { item: { id: warranty.id } },
      { rowNumber: 2, problem: { code: 'invalidField', column } },
    ]);
  });

  it('replaces a lone surrogate that the file escapes', () => {
    expect(parseItems([{ ...warranty, product: 'Kettle \uD83D' }]).items).toMatchObject([
      { product: 'Kettle \uFFFD' },
    ]);
  });

  it('ignores an owner, a receipt key and unknown fields in the file', () => {
    const { items } = parseItems([{ ...warranty, userId: 'other', receiptKey: 'a/b', role: 'x' }]);

    expect(items).toEqual(parseItems([warranty]).items);
  });
});
