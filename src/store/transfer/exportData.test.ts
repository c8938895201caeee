import keyBy from 'lodash/keyBy';
import omit from 'lodash/omit';
import Papa from 'papaparse';
import { buildSettings, buildWarranty, TEST_USER_ID } from '../../../tests/support/builders';
import { createTestStore } from '../../../tests/support/createTestStore';
import { buildAccountRecords } from '../../../tests/support/transferFixtures';
import { exportText, importText } from '../../../tests/support/transferPhone';
import { fetchAllCompletions } from '../history/historyThunks';
import { selectItems } from '../items/itemSelectors';

jest.useFakeTimers({ doNotFake: ['setImmediate'] });

const ESCAPED_TEXTS = ['=1+1', '+381 11 123', '-20%', '@home', "'=1+1", '007', '356789012345678'];

async function copyToEmptyAccount(options, format) {
  const text = await exportText(await createTestStore(options), format);
  const { store } = await createTestStore();
  await importText(store, text);
  const completions = await store.dispatch(fetchAllCompletions());
  return { items: selectItems(store.getState()), completions };
}

describe('exportData', () => {
  const records = buildAccountRecords();

  it.each([
    ['json', 'navreme-2027-03-10.json', 'application/json'],
    ['csv', 'navreme-2027-03-10.csv', 'text/csv'],
  ])('shares %s as %s', async (format, fileName, mimeType) => {
    const phone = await createTestStore(records);

    await exportText(phone, format);

    expect(phone.services.fileSharer.textFiles).toMatchObject([{ fileName, mimeType }]);
  });

  it('restores the same items from JSON', async () => {
    const { items } = await copyToEmptyAccount(records, 'json');

    expect(keyBy(items, 'id')).toEqual(keyBy(records.items, 'id'));
  });

  it('restores the same history from JSON', async () => {
    const { completions } = await copyToEmptyAccount(records, 'json');

    expect(completions).toEqual(records.completions);
  });

  it.each(['en', 'sr'])('restores the same items from CSV in language %s', async language => {
    const settings = buildSettings({ language, isLanguageChosen: true });
    const expected = records.items.map(item => omit(item, 'doneEntries'));

    const { items } = await copyToEmptyAccount({ ...records, settings }, 'csv');

    expect(keyBy(items, 'id')).toMatchObject(keyBy(expected, 'id'));
  });

  it.each([...ESCAPED_TEXTS, "'90s radio", "''", '"Smart" TV', 'N/A', '-', '12E45', '["a"]'])(
    'restores the text %j from CSV',
    async text => {
      const fields = { product: text, store: text, serialNumber: text, notes: text };

      const { items } = await copyToEmptyAccount({ items: [buildWarranty(fields)] }, 'csv');

      expect(items).toMatchObject([fields]);
    },
  );

  it.each([...ESCAPED_TEXTS, '=A1\n+B1'])('keeps %j as text for a spreadsheet', async notes => {
    const phone = await createTestStore({ items: [buildWarranty({ notes })] });

    const { data } = Papa.parse(await exportText(phone, 'csv'), { header: true });

    expect(data[0].Notes).toBe(`'${notes}`);
  });

  it('writes a byte-order mark, semicolons and decimal commas in Serbian', async () => {
    const settings = buildSettings({ language: 'sr', isLanguageChosen: true });

    const text = await exportText(await createTestStore({ ...records, settings }), 'csv');

    expect(text).toMatch(/^\uFEFFVrsta;Naziv;.*;54990,50;RSD;/s);
  });

  it.each(['json', 'csv'])('leaves the user id and receipt keys out of %s', async format => {
    const items = [buildWarranty({ receiptKey: `${TEST_USER_ID}/item/photo.jpg` })];

    expect(await exportText(await createTestStore({ items }), format)).not.toContain(TEST_USER_ID);
  });

  it('rejects JSON offline instead of omitting history', async () => {
    const phone = await createTestStore({ ...records, isOnline: false });

    await expect(exportText(phone, 'json')).rejects.toThrow('isOnline false');
  });
});
