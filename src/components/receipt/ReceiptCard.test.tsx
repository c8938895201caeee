import { screen } from '@testing-library/react-native';
import { buildWarranty } from '../../../tests/support/builders';
import { renderScreen } from '../../../tests/support/renderScreen';
import { pressButton } from '../../../tests/support/userActions';

describe('ReceiptCard of a warranty with no receipt', () => {
  it('opens the warranty form', async () => {
    const warranty = buildWarranty();
    await renderScreen('ItemDetail', { items: [warranty], params: { itemId: warranty.id } });

    await pressButton(/^Add the receipt/);

    expect(screen.getByRole('button', { name: 'Gallery' })).toBeOnTheScreen();
  });
});
