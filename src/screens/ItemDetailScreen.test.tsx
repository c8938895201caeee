import { screen } from '@testing-library/react-native';
import {
  buildOneTimeReminder,
  buildReminder,
  buildWarranty,
  NOW,
} from '../../tests/support/builders';
import { renderItemDetail } from '../../tests/support/renderItemDetail';
import { renderScreen } from '../../tests/support/renderScreen';
import { pressButton } from '../../tests/support/userActions';
import { selectItems } from '../store/items/itemSelectors';

describe('ItemDetailScreen', () => {
  it.each([
    ['Repeats, every 30 days', buildReminder()],
    ['Last done, 28 days ago', buildReminder({ lastDoneAt: '2027-02-10' })],
    ['Added, 68 days ago', buildReminder({ lastDoneAt: null })],
    ['Kind, one-time', buildOneTimeReminder()],
    ['Urgent window, 1 day ahead', buildReminder({ urgentDays: 1 })],
    ['Purchased, 20 May 2026', buildWarranty()],
    ['Warranty length, 2 years', buildWarranty()],
    ['Store, Gigatron', buildWarranty({ store: 'Gigatron' })],
    ['Serial number, WM-1', buildWarranty({ serialNumber: 'WM-1' })],
    ['Price, 1,299.90 EUR', buildWarranty({ price: { amount: 1299.9, currency: 'EUR' } })],
  ])('shows the row "%s"', async (label, item) => {
    await renderItemDetail(item);

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  it.each([buildReminder, buildWarranty])('shows the notes of %p', async buildItem => {
    await renderItemDetail(buildItem({ notes: 'In the top drawer' }));

    expect(screen.getByText('In the top drawer')).toBeOnTheScreen();
  });

  it('reopens a completed one-time reminder', async () => {
    await renderItemDetail(buildOneTimeReminder({ completedAt: NOW }));

    await pressButton('Reopen');

    expect(screen.getByText('due in 5 days')).toBeOnTheScreen();
  });

  it('opens the warranty form on Edit', async () => {
    await renderItemDetail(buildWarranty());

    await pressButton('Edit');

    expect(screen.getByLabelText('Product')).toHaveDisplayValue('Washing machine');
  });

  it.each([
    ['Delete reminder', 0, 'Home'],
    ['Cancel', 1, 'ItemDetail'],
  ])(
    'after Delete and "%s" has %i items and shows %s',
    async (buttonName, itemCount, routeName) => {
      const { store, navigation } = await renderItemDetail(buildReminder());

      await pressButton('Delete');
      await pressButton(buttonName);

      expect(selectItems(store.getState())).toHaveLength(itemCount);
      expect(navigation.getCurrentRoute().name).toBe(routeName);
    },
  );

  it('stays open when storage refuses the delete', async () => {
    const { services } = await renderItemDetail(buildWarranty());
    services.storage.isFull = true;

    await pressButton('Delete');
    await pressButton('Delete warranty');

    expect(screen.getByRole('heading', { name: 'Washing machine' })).toBeOnTheScreen();
  });

  it('leads from a link to an unknown item back to Home', async () => {
    const { navigation } = await renderScreen('ItemDetail', { params: { itemId: 'unknown' } });

    await pressButton('Back to Home');

    expect(navigation.getCurrentRoute().name).toBe('Home');
  });
});
