import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { encodeFiscalQrCode } from '../../../../dev/fakes/encodeFiscalQrCode';
import { buildWarranty } from '../../../../tests/support/builders';
import { capturePhoto, renderReceiptForm } from '../../../../tests/support/renderReceiptForm';
import {
  confirmPickerValue,
  enterText,
  pressButton,
  pressControl,
} from '../../../../tests/support/userActions';
import { selectItems } from '../../../store/items/itemSelectors';

type Form = Awaited<ReturnType<typeof renderReceiptForm>>;

const QR_CODE = encodeFiscalQrCode({ total: 4599.9, timestamp: Date.parse('2027-03-05T11:00Z') });

async function openCamera(status?: object) {
  const form = await renderReceiptForm();
  if (status) {
    jest.spyOn(form.services.camera, 'requestAccess').mockResolvedValue(status);
  }
  await pressButton('Camera');
  return form;
}

function pressAndroidBack() {
  const title = screen.getByRole('heading', { name: 'Photograph the receipt' });
  return fireEventAsync(title, 'requestClose');
}

describe('taking a photo', () => {
  it('attaches the photo that the user accepts', async () => {
    await openCamera();

    await capturePhoto();

    expect(screen.getByText('New photo')).toBeOnTheScreen();
  });

  it('discards the photo on Retake', async () => {
    const { services } = await openCamera();
    await pressButton('Take photo');

    await pressButton('Retake');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
    expect(services.photos.temporaryUris.size).toBe(0);
  });

  it('discards the photo when the camera is closed', async () => {
    const { services } = await openCamera();
    await pressButton('Take photo');

    await pressAndroidBack();

    expect(services.photos.temporaryUris.size).toBe(0);
  });

  it('reports a failed capture and allows another', async () => {
    const { services } = await openCamera();
    jest.spyOn(services.photos, 'createTemporaryFile').mockRejectedValue(new Error('not ready'));

    await pressButton('Take photo');

    expect(screen.getByRole('alert', { name: /ran into a problem/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  it('turns the torch on', async () => {
    const { getViewfinderProps } = await openCamera();

    await pressControl('switch', 'Torch');

    expect(getViewfinderProps().isTorchOn).toBe(true);
  });

  it('offers no torch on a camera that has none', async () => {
    await openCamera({ access: 'granted', hasTorch: false });

    expect(screen.queryByRole('switch', { name: 'Torch' })).toBeNull();
  });
});

describe('access', () => {
  it('says that the phone has no camera', async () => {
    await openCamera({ access: 'noCamera' });

    expect(screen.getByRole('heading', { name: 'No camera found' })).toBeOnTheScreen();
  });

  it('links to the system settings when the permission is denied', async () => {
    const { services } = await renderReceiptForm();
    const openSystemSettings = jest.spyOn(services.device, 'openSystemSettings');
    jest.spyOn(services.camera, 'requestAccess').mockResolvedValue({ access: 'denied' });
    await pressButton('Camera');

    await pressButton('Open Settings');

    expect(openSystemSettings).toHaveBeenCalled();
  });

  it('starts the camera when the user returns with the permission granted', async () => {
    const { triggerForeground } = await openCamera({ access: 'denied' });

    await act(async () => triggerForeground());

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });
});

describe('a fiscal QR code', () => {
  async function scanAndSave({ showQrCode, store }: Form) {
    await enterText('Product', 'Kettle');
    await enterText('Warranty length', '2');
    await pressButton('Camera');
    await showQrCode(QR_CODE);
    await capturePhoto();
    await pressButton('Save');
    return selectItems(store.getState())[0];
  }

  it('shows its date and total in the camera', async () => {
    const { showQrCode } = await openCamera();

    await showQrCode(QR_CODE);

    expect(screen.getByText(/5 March 2027 · 4,599.90\sRSD/)).toBeOnTheScreen();
  });

  it('gives one haptic tick for many frames', async () => {
    const { showQrCode, services } = await openCamera();
    const playHapticTick = jest.spyOn(services.device, 'playHapticTick');

    await showQrCode(QR_CODE);
    await showQrCode(QR_CODE);

    expect(playHapticTick).toHaveBeenCalledTimes(1);
  });

  it('stays when the camera then sees another QR code', async () => {
    const { showQrCode } = await openCamera();
    await showQrCode(QR_CODE);

    await showQrCode('https://example.com/prize-draw');

    expect(screen.getByText(/5 March 2027 ·/)).toBeOnTheScreen();
  });

  it('fills the date and the price of a new warranty', async () => {
    expect(await scanAndSave(await renderReceiptForm())).toMatchObject({
      purchaseDate: '2027-03-05',
      price: { amount: 4599.9, currency: 'RSD' },
    });
  });

  it('replaces the date and the price that an earlier scan filled', async () => {
    const form = await openCamera();
    await form.showQrCode(encodeFiscalQrCode({ total: 250, timestamp: Date.parse('2027-01-15') }));
    await capturePhoto();

    expect(await scanAndSave(form)).toMatchObject({
      purchaseDate: '2027-03-05',
      price: { amount: 4599.9 },
    });
  });

  it('keeps a date that the user chose', async () => {
    const form = await renderReceiptForm();
    await pressButton(/^Purchase date/);
    await confirmPickerValue('2027-02-01');

    expect(await scanAndSave(form)).toMatchObject({ purchaseDate: '2027-02-01' });
  });

  it('keeps a price that the user typed', async () => {
    const form = await renderReceiptForm();
    await pressButton('More options');
    await enterText('Price', '2999');

    expect(await scanAndSave(form)).toMatchObject({ price: { amount: 2999 } });
  });

  it('keeps the date of a saved warranty', async () => {
    const warranty = buildWarranty({ purchaseDate: '2026-05-20' });
    const params = { mode: 'edit', itemId: warranty.id };
    const form = await renderReceiptForm({ items: [warranty], params });

    expect(await scanAndSave(form)).toMatchObject({ purchaseDate: '2026-05-20' });
  });
});
