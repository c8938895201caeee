import { fireEvent, screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { buildWarranty } from '../../tests/support/builders';
import { renderScreen } from '../../tests/support/renderScreen';
import { buildDocument } from '../../tests/support/services/transferServices';
import { buildSpreadsheet, readFixture } from '../../tests/support/transferFixtures';
import { pressButton, pressControl } from '../../tests/support/userActions';
import { MAX_ITEM_COUNT } from '../domain/items/limits';
import { selectItems } from '../store/items/itemSelectors';

async function openDocument(document, options = {}) {
  const context = await renderScreen('Import', options);
  context.services.documentPicker.document = document;
  await pressButton('Choose a file');
  return context;
}

function openRows(rows, options = {}) {
  return openDocument(buildDocument(buildSpreadsheet(...rows)), options);
}

describe('choosing a file', () => {
  it('returns to the accepted formats when the user cancels', async () => {
    await openDocument(null);

    expect(screen.getByText('Warracker or Homebox')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeEnabled();
  });

  it('shows that the file is being read', async () => {
    const { services } = await renderScreen('Import');
    services.documentPicker.document = {
      ...buildDocument(''),
      readBytes: () => new Promise(() => {}),
    };

    fireEvent.press(screen.getByRole('button', { name: 'Choose a file' }));

    expect(await screen.findByRole('heading', { name: 'Reading the file…' })).toBeOnTheScreen();
  });

  it.each([
    [/isn’t UTF-8/, buildDocument(Uint8Array.of(0x8a))],
    [/newer version of Navreme/, buildDocument('{ "format": "navreme", "version": 2 }')],
    [/larger than 10 MB/, { ...buildDocument(''), byteCount: 11_000_000 }],
    [
      /couldn’t be opened/,
      { ...buildDocument(''), readBytes: () => Promise.reject(new Error('EIO')) },
    ],
  ])('explains a refusal with %s', async (expectedText, document) => {
    await openDocument(document);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('the preview', () => {
  it.each([
    /3 years from 18 Apr 2025 · 129.95 EUR · Pixel Shop/,
    /A lifetime warranty is saved as 50 years/,
    /without a currency is saved in EUR/,
    /Columns not imported: HB.location, HB.quantity/,
  ])('shows %s', async expectedText => {
    await openDocument(buildDocument(readFixture('homebox.csv')));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('names the row, the value and the fix of a rejected row', async () => {
    await openRows([{}, { Product: 'Drill', Warranty: '24' }]);

    await pressControl('radio', 'Rejected: 1');

    expect(screen.getByText('Row 3: Drill')).toBeOnTheScreen();
    expect(screen.getByText(/^Warranty: “24” has no unit. Add/)).toBeOnTheScreen();
  });

  it('offers another file when every row is already there', async () => {
    await openRows([{}], {
      items: [buildWarranty({ product: 'Kettle', purchaseDate: '2026-01-10' })],
    });

    expect(screen.getByRole('radio', { name: 'Already there: 1' })).toBeChecked();
    expect(screen.getByRole('button', { name: 'Choose another file' })).toBeOnTheScreen();
  });

  it('reads ambiguous values as the user answers', async () => {
    await openRows([{ 'Purchase date': '05/03/2026', Price: '54.990' }]);

    await pressControl('radio', '3 May');
    await pressControl('radio', '54990');

    expect(screen.getByText('2 years from 3 May 2026 · 54,990 EUR')).toBeOnTheScreen();
  });

  it('names the item limit and blocks the import', async () => {
    await openRows(times(MAX_ITEM_COUNT + 1, () => ({})));

    expect(screen.getByRole('alert', { name: /10,000 items.* 1 too many/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add 10,001 items' })).toBeDisabled();
  });

  it('mounts only the visible rows', async () => {
    await openRows(times(1000, () => ({})));

    expect(screen.getAllByText('Kettle').length).toBeLessThan(50);
  });

  it('saves nothing when it is closed', async () => {
    const { store } = await openRows([{}]);

    await pressButton('Close');

    expect(selectItems(store.getState())).toEqual([]);
  });
});

describe('confirming', () => {
  it('adds the items to the list, also offline', async () => {
    await openRows([{}], { isOnline: false });

    await pressButton('Add 1 item');
    await pressButton('Show my list');

    expect(await screen.findByText('Kettle')).toBeOnTheScreen();
  });

  it('reports the rows that were left out', async () => {
    await openRows([{}, { Product: '' }]);

    await pressButton('Add 1 item');

    expect(await screen.findByText(/^1 row was left out/)).toBeOnTheScreen();
  });

  it('shows the progress of a long import', async () => {
    const { services } = await openRows(times(1000, () => ({})));
    jest
      .spyOn(services.storage, 'multiSet')
      .mockResolvedValueOnce()
      .mockReturnValue(new Promise(() => {}));

    fireEvent.press(screen.getByRole('button', { name: 'Add 1,000 items' }));

    expect(await screen.findByRole('progressbar', { value: { now: 50 } })).toBeOnTheScreen();
  });

  it('returns to the preview when storage refuses the items', async () => {
    const { services } = await openRows([{}]);
    services.storage.isFull = true;

    await pressButton('Add 1 item');

    expect(await screen.findByText(/That change wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add 1 item' })).toBeEnabled();
  });
});
