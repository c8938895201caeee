import { act, screen } from '@testing-library/react-native';
import { buildWarranty, NOW, TODAY } from '../../tests/support/builders';
import { renderScreen } from '../../tests/support/renderScreen';
import {
  confirmPickerValue,
  enterText,
  pressButton,
  pressControl,
} from '../../tests/support/userActions';
import { createRecordMetadata } from '../domain/records/syncedRecord';
import { selectItems } from '../store/items/itemSelectors';

const PURCHASE_DATE_HINT = 'Change this if you bought it earlier';

describe('WarrantyFormScreen', () => {
  async function renderFilledForm() {
    const context = await renderScreen('WarrantyForm');
    await enterText('Product', 'Kettle');
    await pressControl('radio', '2 years');
    return context;
  }

  it('saves a warranty that was bought today', async () => {
    const { store } = await renderFilledForm();
    await enterText('Store', 'Home Center');

    await pressButton('Save');

    expect(selectItems(store.getState())).toMatchObject([
      {
        product: 'Kettle',
        store: 'Home Center',
        purchaseDate: TODAY,
        lengthValue: 2,
        lengthUnit: 'years',
        price: null,
      },
    ]);
  });

  it('previews the expiry of a length in days', async () => {
    await renderScreen('WarrantyForm');

    await enterText('Warranty length', '90');
    await pressControl('radio', 'Days');

    expect(screen.getByText('Expires 8 June 2027, in 90 days')).toBeOnTheScreen();
  });

  it('saves the fields under More options', async () => {
    const { store } = await renderFilledForm();
    await pressButton('More options');
    await enterText('Serial number', 'K-100');
    await enterText('Price', '4.299,90');
    await enterText('Currency', 'rsd');
    await enterText('Urgent window', '30');

    await pressButton('Save');

    expect(selectItems(store.getState())).toMatchObject([
      { serialNumber: 'K-100', price: { amount: 4299.9, currency: 'RSD' }, urgentDays: 30 },
    ]);
  });

  it('names the limit of the selected unit', async () => {
    await renderFilledForm();
    await enterText('Warranty length', '700');
    await pressButton('Save');

    await pressControl('radio', 'Months');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 1 to 600');
  });
});

describe('WarrantyFormScreen in review mode', () => {
  function renderReview() {
    const draft = {
      type: 'warranty',
      fields: { product: 'Kettle' },
      missing: ['purchaseDate', 'lengthValue'],
      sourceText: 'bought a kettle',
      language: 'en',
    };
    return renderScreen('WarrantyForm', { params: { mode: 'review', draft } });
  }

  it('marks the missing length and blocks Confirm', async () => {
    await renderReview();

    expect(screen.getByHintText('Please fill in')).toHaveAccessibleName('Warranty length');
    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  });

  it('shows a missing purchase date as today, with a hint', async () => {
    await renderReview();

    expect(
      screen.getByRole('button', { name: 'Purchase date, Today, 10 March 2027' }),
    ).toBeOnTheScreen();
    expect(screen.getByText(PURCHASE_DATE_HINT)).toBeOnTheScreen();
  });

  it('removes the hint once a date is picked, even today', async () => {
    await renderReview();

    await pressButton(/^Purchase date/);
    await confirmPickerValue(TODAY);

    expect(screen.queryByText(PURCHASE_DATE_HINT)).not.toBeOnTheScreen();
  });

  it('saves without a picked purchase date once the length is filled', async () => {
    const { store } = await renderReview();
    await pressControl('radio', '3 years');

    await pressButton('Confirm');

    expect(selectItems(store.getState())).toMatchObject([{ purchaseDate: TODAY, lengthValue: 3 }]);
  });

  it('switches to a reminder and keeps the name', async () => {
    await renderReview();

    await pressButton('Make it a reminder');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Kettle');
  });
});

describe('WarrantyFormScreen in edit mode', () => {
  const warranty = buildWarranty({ serialNumber: 'WM-1' });

  async function editDuringRemoteWrite(remoteRecord) {
    const context = await renderScreen('WarrantyForm', {
      params: { mode: 'edit', itemId: warranty.id },
      items: [warranty],
    });
    await enterText('Serial number', 'WM-2');
    await act(async () => context.server.writeRecords([remoteRecord]));
    return context;
  }

  it('saves only the fields that the user changed', async () => {
    const { store } = await editDuringRemoteWrite({
      ...warranty,
      store: 'Gigatron',
      updatedAt: NOW,
    });

    await pressButton('Save');

    expect(selectItems(store.getState())).toMatchObject([
      { serialNumber: 'WM-2', store: 'Gigatron' },
    ]);
  });

  it('saves the input of a deleted warranty as a new one', async () => {
    const metadata = createRecordMetadata(warranty.id, warranty.userId, NOW);
    const { store } = await editDuringRemoteWrite({ ...metadata, type: 'warranty', deleted: true });

    await pressButton('Save as new');

    expect(selectItems(store.getState())).toMatchObject([
      { product: warranty.product, serialNumber: 'WM-2' },
    ]);
  });
});
