import { act, screen } from '@testing-library/react-native';
import { NOW } from '../../tests/support/builders';
import { buildStoredReceipt } from '../../tests/support/receiptFixtures';
import { renderScreen } from '../../tests/support/renderScreen';
import { pressButton } from '../../tests/support/userActions';

let receipt: ReturnType<typeof buildStoredReceipt>;

function renderRoute(name: 'ReceiptViewer' | 'ItemDetail', isOnline = true) {
  const { warranty, services } = receipt;
  return renderScreen(name, {
    params: { itemId: warranty.id },
    items: [warranty],
    services,
    isOnline,
  });
}

function getShownUri() {
  return screen.getByLabelText('Receipt photo').props.source[0].uri;
}

beforeEach(() => {
  receipt = buildStoredReceipt();
});

it("opens from the detail screen's receipt card", async () => {
  await renderRoute('ItemDetail');

  await pressButton('Receipt, Only you can see it, Available offline');

  expect(getShownUri()).toBe(receipt.photo.uri);
});

it('shows a loading indicator during the download', async () => {
  jest.spyOn(receipt.services.receiptFiles, 'download').mockReturnValue(new Promise(() => {}));

  await renderRoute('ReceiptViewer');

  expect(screen.getByLabelText('Loading…')).toBeOnTheScreen();
});

it('shows the photo on Retry after a failed download', async () => {
  jest.spyOn(receipt.services.receiptFiles, 'download').mockRejectedValueOnce(new Error('timeout'));
  await renderRoute('ReceiptViewer');

  await pressButton('Retry');

  expect(getShownUri()).toBe(receipt.photo.uri);
});

it('says that a receipt with no local copy is not available offline', async () => {
  await renderRoute('ReceiptViewer', false);

  expect(screen.getByRole('heading', { name: 'Not available offline' })).toBeOnTheScreen();
});

it('downloads the photo when the connection returns', async () => {
  const { setOnline } = await renderRoute('ReceiptViewer', false);

  await act(async () => setOnline(true));

  expect(getShownUri()).toBe(receipt.photo.uri);
});

it('says that another phone removed the receipt', async () => {
  const { server } = await renderRoute('ReceiptViewer');

  await act(async () =>
    server.writeRecords([{ ...receipt.warranty, receiptKey: null, updatedAt: NOW }]),
  );

  expect(screen.getByRole('heading', { name: 'This receipt is gone' })).toBeOnTheScreen();
});
