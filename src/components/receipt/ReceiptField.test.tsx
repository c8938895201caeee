import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildStoredReceipt } from '../../../tests/support/receiptFixtures';
import { renderReceiptForm } from '../../../tests/support/renderReceiptForm';
import { enterText, pressButton } from '../../../tests/support/userActions';
import { MAX_RECEIPT_BYTES } from '../../domain/receipts/limits';
import { ReceiptError } from '../../domain/receipts/ReceiptError';
import { selectItems } from '../../store/items/itemSelectors';
import { createTombstone } from '../../sync/mergeRecord';

type Form = Awaited<ReturnType<typeof renderReceiptForm>>;

async function renderFilledForm(options = {}) {
  const form = await renderReceiptForm(options);
  await enterText('Product', 'Kettle');
  await enterText('Warranty length', '2');
  return form;
}

async function renderFormWithPhoto() {
  const form = await renderFilledForm();
  await pressButton('Gallery');
  return form;
}

async function renderEditForm() {
  const { warranty, services, key } = buildStoredReceipt();
  const params = { mode: 'edit', itemId: warranty.id };
  return { ...(await renderReceiptForm({ items: [warranty], services, params })), warranty, key };
}

/** Presses Save and holds the upload at 40%. Returns a function that lets it finish. */
async function startPausedUpload({ services: { receiptStore } }: Form) {
  const { put } = receiptStore;
  let resumeUpload = () => {};
  receiptStore.put = async (itemId, photo, listeners) => {
    listeners?.onProgress?.(0.4);
    await new Promise<void>(resolve => (resumeUpload = resolve));
    return put(itemId, photo, listeners);
  };
  // `pressButton` would wait for the upload to finish.
  await act(async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  });
  return () => act(async () => resumeUpload());
}

function getSavedKeys({ store }: Form) {
  return selectItems(store.getState()).map(item => item.receiptKey);
}

function getObjectKeys({ services }: Form) {
  return [...services.receiptObjects.keys()];
}

function expectOneSavedReceipt(form: Form) {
  const [item] = selectItems(form.store.getState());
  expect(getObjectKeys(form)).toEqual([expect.stringContaining(`/${item.id}/`)]);
  expect(getSavedKeys(form)).toEqual(getObjectKeys(form));
}

describe('a new photo', () => {
  it('is uploaded on Save', async () => {
    const form = await renderFormWithPhoto();

    await pressButton('Save');

    expectOneSavedReceipt(form);
  });

  it('leaves no temporary file after it was replaced and saved', async () => {
    const { services } = await renderFormWithPhoto();
    await pressButton('Gallery');

    await pressButton('Save');
    await screen.unmountAsync();

    expect(services.photos.temporaryUris.size).toBe(0);
  });

  it('stores nothing when the form is discarded', async () => {
    const form = await renderReceiptForm();
    await pressButton('Gallery');

    await pressButton('Close');
    await pressButton('Discard');
    await screen.unmountAsync();

    expect(getObjectKeys(form)).toEqual([]);
    expect(form.services.photos.temporaryUris.size).toBe(0);
  });

  it('stays when the gallery is cancelled', async () => {
    const { services } = await renderFormWithPhoto();
    jest.spyOn(services.photos, 'pickFromGallery').mockResolvedValue(null);

    await pressButton('Gallery');

    expect(screen.getByText('New photo')).toBeOnTheScreen();
  });

  it('is refused when it exceeds 5 MB after compression', async () => {
    const { services } = await renderReceiptForm();
    const largePhoto = { uri: 'file:///large.jpg', byteCount: MAX_RECEIPT_BYTES + 1 };
    jest.spyOn(services.photos, 'compress').mockResolvedValue(largePhoto);

    await pressButton('Gallery');

    expect(screen.getByRole('alert', { name: /over 5 MB/ })).toBeOnTheScreen();
    expect(screen.queryByText('New photo')).toBeNull();
  });

  it('is refused when it cannot be decoded', async () => {
    const { services } = await renderReceiptForm();
    jest.spyOn(services.photos, 'compress').mockRejectedValue(new Error('decoding failed'));

    await pressButton('Gallery');

    expect(screen.getByRole('alert', { name: /couldn’t be opened/ })).toBeOnTheScreen();
  });

  it('links to the system settings when the gallery is denied', async () => {
    const { services } = await renderReceiptForm();
    const openSystemSettings = jest.spyOn(services.device, 'openSystemSettings');
    jest
      .spyOn(services.photos, 'pickFromGallery')
      .mockRejectedValue(new ReceiptError('galleryDenied', 'permission'));
    await pressButton('Gallery');

    await pressButton('Open Settings');

    expect(openSystemSettings).toHaveBeenCalled();
  });
});

describe('an upload', () => {
  it('shows its progress', async () => {
    const resumeUpload = await startPausedUpload(await renderFormWithPhoto());

    expect(screen.getByRole('progressbar', { value: { now: 40 } })).toBeOnTheScreen();
    await resumeUpload();
  });

  it('saves nothing when the form is discarded meanwhile', async () => {
    const form = await renderFormWithPhoto();
    const resumeUpload = await startPausedUpload(form);
    await pressButton('Close');
    await pressButton('Discard');

    await resumeUpload();

    expect([...getSavedKeys(form), ...getObjectKeys(form)]).toEqual([]);
  });

  it.each([
    [new Error('timeout'), /The photo didn’t upload/],
    [new ReceiptError('notConfigured', 'no bucket'), /Receipt storage is not set up/],
  ])('keeps the fields and the photo after %s', async (error, message) => {
    const form = await renderFormWithPhoto();
    jest.spyOn(form.services.receiptStore, 'put').mockRejectedValue(error);

    await pressButton('Save');

    expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen();
    expect(screen.getByLabelText('Product')).toHaveDisplayValue('Kettle');
    expect(screen.getByText('New photo')).toBeOnTheScreen();
    expect(getSavedKeys(form)).toEqual([]);
  });

  it('succeeds on Retry', async () => {
    const form = await renderFormWithPhoto();
    jest.spyOn(form.services.receiptStore, 'put').mockRejectedValueOnce(new Error('timeout'));
    await pressButton('Save');

    await pressButton('Retry');

    expectOneSavedReceipt(form);
  });
});

describe('offline', () => {
  it('disables both sources and explains why', async () => {
    await renderReceiptForm({ isOnline: false });

    expect(screen.getByRole('button', { name: 'Camera' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Gallery' })).toBeDisabled();
    expect(screen.getByText(/Adding a receipt needs a connection/)).toBeOnTheScreen();
  });

  it('saves the warranty without a receipt', async () => {
    const form = await renderFilledForm({ isOnline: false });

    await pressButton('Save');

    expect(getSavedKeys(form)).toEqual([null]);
  });

  it('does not drop a photo that was added before the connection was lost', async () => {
    const form = await renderFormWithPhoto();
    await act(async () => form.setOnline(false));

    await pressButton('Save');

    expect(screen.getByRole('alert', { name: /can’t upload offline/ })).toBeOnTheScreen();
    expect(getSavedKeys(form)).toEqual([]);
  });
});

describe('a stored receipt', () => {
  it('stays when another field is saved', async () => {
    const form = await renderEditForm();
    await enterText('Product', 'Dryer');

    await pressButton('Save');

    expect(getSavedKeys(form)).toEqual([form.key]);
  });

  it('is replaced under a new key', async () => {
    const form = await renderEditForm();
    await pressButton('Gallery');

    await pressButton('Save');

    expectOneSavedReceipt(form);
    expect(getSavedKeys(form)).not.toContain(form.key);
  });

  it('is removed on Save', async () => {
    const form = await renderEditForm();
    await pressButton('Remove receipt');

    await pressButton('Save');

    expect(getSavedKeys(form)).toEqual([null]);
  });

  it('is replaced under a new item when another phone deleted the warranty', async () => {
    const form = await renderEditForm();
    await pressButton('Gallery');
    await act(async () => form.server.writeRecords([createTombstone(form.warranty, Date.now())]));

    await pressButton('Save as new');

    expectOneSavedReceipt(form);
  });
});
