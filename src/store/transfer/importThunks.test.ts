import times from 'lodash/times';
import { buildWarranty } from '../../../tests/support/builders';
import { createTestStore } from '../../../tests/support/createTestStore';
import { buildDocument } from '../../../tests/support/services/transferServices';
import {
  buildAccountRecords,
  buildSpreadsheet,
  readFixture,
} from '../../../tests/support/transferFixtures';
import { exportText, importText } from '../../../tests/support/transferPhone';
import { getItemName } from '../../domain/items/item';
import { MAX_ITEM_COUNT } from '../../domain/items/limits';
import { MAX_IMPORT_BYTES } from '../../domain/transfer/limits';
import { fetchAllCompletions } from '../history/historyThunks';
import { selectItems } from '../items/itemSelectors';
import { deleteItem, updateWarranty } from '../items/itemThunks';
import { previewImport, readDocument } from './importThunks';

jest.useFakeTimers({ doNotFake: ['setImmediate'] });

function getNames(store) {
  return selectItems(store.getState()).map(getItemName).sort();
}

describe('readDocument', () => {
  it('refuses a file over the limit without reading it', async () => {
    const readBytes = jest.fn();
    const document = { ...buildDocument(''), byteCount: MAX_IMPORT_BYTES + 1, readBytes };

    await expect(readDocument(document)).rejects.toMatchObject({ failure: { code: 'tooLarge' } });
    expect(readBytes).not.toHaveBeenCalled();
  });

  it.each(['text', Uint8Array.of(0xff)])('removes the copy of a file with %j', async content => {
    const removeCopy = jest.fn();

    await Promise.allSettled([readDocument({ ...buildDocument(content), removeCopy })]);

    expect(removeCopy).toHaveBeenCalledTimes(1);
  });
});

describe('previewImport', () => {
  it('saves nothing', async () => {
    const { store } = await createTestStore();

    store.dispatch(previewImport(buildSpreadsheet({})));

    expect(getNames(store)).toEqual([]);
  });

  it('counts the new rows that exceed the item limit', async () => {
    const { store } = await createTestStore({ items: [buildWarranty(), buildWarranty()] });
    const text = buildSpreadsheet(...times(MAX_ITEM_COUNT, () => ({})));

    expect(store.dispatch(previewImport(text)).excessCount).toBe(2);
  });
});

describe('a repeated import', () => {
  it.each(['export-v1.json', 'export-v1-sr.csv', 'spreadsheet-en.csv', 'warracker.csv'])(
    'adds nothing from %s',
    async fileName => {
      const { store } = await createTestStore();
      const { newRows } = await importText(store, readFixture(fileName));

      const plan = await importText(store, readFixture(fileName));

      expect(plan).toMatchObject({ newRows: [], existingRows: newRows });
    },
  );

  it('adds only the row that the file has gained', async () => {
    const { store } = await createTestStore();
    await importText(store, buildSpreadsheet({ Product: 'B' }, { Product: 'C' }));

    const plan = await importText(
      store,
      buildSpreadsheet({ Product: 'A' }, { Product: 'B' }, { Product: 'C' }),
    );

    expect(getNames(store)).toEqual(['A', 'B', 'C']);
    expect(plan.existingRows).toHaveLength(2);
  });

  it('recognises an imported item that was renamed', async () => {
    const { store } = await createTestStore();
    const { newRows } = await importText(store, buildSpreadsheet({}));
    await store.dispatch(updateWarranty(newRows[0].item.id, { product: 'Red kettle' }));

    await importText(store, buildSpreadsheet({}));

    expect(getNames(store)).toEqual(['Red kettle']);
  });
});

describe('equal rows', () => {
  it('are separate purchases, also on a second import', async () => {
    const { store } = await createTestStore();

    await importText(store, buildSpreadsheet({}, {}));
    await importText(store, buildSpreadsheet({}, {}));

    expect(getNames(store)).toEqual(['Kettle', 'Kettle']);
  });

  it('match a manually entered item once', async () => {
    const items = [buildWarranty({ product: 'kettle', purchaseDate: '2026-01-10' })];
    const { store } = await createTestStore({ items });

    await importText(store, buildSpreadsheet({}, {}));
    await importText(store, buildSpreadsheet({}, {}));

    expect(getNames(store)).toEqual(['Kettle', 'kettle']);
  });

  it('are matched by content when a copied row repeats an id', async () => {
    const items = [buildWarranty({ id: 'kettle', product: 'Kettle', purchaseDate: '2026-01-10' })];
    const { store } = await createTestStore({ items });
    const idCell = { 'Navreme ID': 'kettle' };

    await importText(store, buildSpreadsheet({ ...idCell, Product: 'Drill' }, idCell));

    expect(getNames(store)).toEqual(['Drill', 'Kettle']);
  });
});

describe('a deleted item', () => {
  async function exportThenDelete(format) {
    const phone = await createTestStore(buildAccountRecords());
    const { store } = phone;
    const exportedNames = getNames(store);
    const text = await exportText(phone, format);
    await store.dispatch(deleteItem('filter'));
    return { store, text, exportedNames };
  }

  it.each(['json', 'csv'])('returns once from three imports of %s', async format => {
    const { store, text, exportedNames } = await exportThenDelete(format);

    await importText(store, text);
    await importText(store, text);
    await importText(store, text);

    expect(getNames(store)).toEqual(exportedNames);
  });

  it('returns again after a second deletion', async () => {
    const { store, text, exportedNames } = await exportThenDelete('json');
    const { newRows } = await importText(store, text);
    await store.dispatch(deleteItem(newRows[0].item.id));

    await importText(store, text);

    expect(getNames(store)).toEqual(exportedNames);
  });

  it('returns with its history linked to its new id', async () => {
    const { store, text } = await exportThenDelete('json');

    const [{ item }] = (await importText(store, text)).newRows;

    expect(await store.dispatch(fetchAllCompletions())).toMatchObject([
      { reminderId: item.id, doneDate: '2027-02-20', id: item.doneEntries[0].completionId },
      { reminderId: item.id, doneDate: '2027-01-20' },
    ]);
  });
});
