import { screen } from '@testing-library/react-native';
import { buildSettings } from '../../../tests/support/builders';
import { buildStoredReceipt } from '../../../tests/support/receiptFixtures';
import { renderComponent } from '../../../tests/support/renderScreen';
import { pressButton } from '../../../tests/support/userActions';
import { ShareProofButton } from './ShareProofButton';

async function renderButton(options = {}) {
  const { warranty, services, photo } = buildStoredReceipt();
  await renderComponent(<ShareProofButton warranty={warranty} />, {
    items: [warranty],
    services,
    ...options,
  });
  return { ...services, photo };
}

it('shares a PDF with the receipt photo in one tap', async () => {
  const { fileSharer, photo } = await renderButton();

  await pressButton('Share proof of purchase');

  expect(fileSharer.documents).toEqual([
    { fileName: 'proof-of-purchase-washing-machine.pdf', html: expect.stringContaining(photo.uri) },
  ]);
});

it("writes the PDF in the user's language", async () => {
  const settings = buildSettings({ language: 'sr', isLanguageChosen: true });
  const { fileSharer } = await renderButton({ settings });

  await pressButton('Podeli dokaz o kupovini');

  expect(fileSharer.documents[0].html).toContain('Datum kupovine');
});

it('asks before it omits a photo that is not available offline', async () => {
  const { fileSharer } = await renderButton({ isOnline: false });

  await pressButton('Share proof of purchase');

  expect(screen.getByText(/can’t be downloaded right now/)).toBeOnTheScreen();
  expect(fileSharer.documents).toEqual([]);
});

it('shares without the photo on request after a failed download', async () => {
  const { fileSharer, receiptFiles } = await renderButton();
  jest.spyOn(receiptFiles, 'download').mockRejectedValue(new Error('timeout'));
  await pressButton('Share proof of purchase');

  await pressButton('Share without it');

  expect(fileSharer.documents[0].html).not.toContain('<img');
});

it('reports a failure to print the PDF', async () => {
  const { fileSharer } = await renderButton();
  jest.spyOn(fileSharer, 'sharePdf').mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Share proof of purchase');

  expect(screen.getByText('The PDF couldn’t be made. Try again.')).toBeOnTheScreen();
});
