import { createTestStore } from '../../../tests/support/createTestStore';
import {
  buildPhoto,
  buildStoredReceipt,
  replaceReceipt,
} from '../../../tests/support/receiptFixtures';
import { flushMicrotasks } from '../../../tests/support/testPhones';
import { ReceiptError } from '../../domain/receipts/ReceiptError';
import { endSession } from '../session/sessionThunks';
import { loadReceipt } from './loadReceipt';

jest.useFakeTimers({ doNotFake: ['setImmediate'] });

const LINK_REFUSED = new ReceiptError('linkRefused', 'the download returned status 403');

async function createPhone() {
  const receipt = buildStoredReceipt();
  const options = { items: [receipt.warranty], services: receipt.services };
  const relaunchOffline = () => createTestStore({ ...options, isOnline: false });
  return { ...receipt, ...(await createTestStore(options)), relaunchOffline };
}

it('downloads a receipt that another phone added', async () => {
  const { store, key, photo } = await createPhone();

  expect(await store.dispatch(loadReceipt(key))).toBe(photo.uri);
});

it('opens a viewed receipt offline after a restart', async () => {
  const { store, key, photo, relaunchOffline } = await createPhone();
  await store.dispatch(loadReceipt(key));

  const relaunched = await relaunchOffline();

  expect(await relaunched.store.dispatch(loadReceipt(key))).toBe(photo.uri);
});

it('opens an uploaded receipt offline after a restart', async () => {
  const { store, warranty, relaunchOffline } = await createPhone();
  const photo = buildPhoto();
  const key = await replaceReceipt(store, warranty.id, { photo });

  const relaunched = await relaunchOffline();

  expect(await relaunched.store.dispatch(loadReceipt(key))).toBe(photo.uri);
});

it('rejects with the code offline when the phone has no copy and no connection', async () => {
  const { store, key, setOnline } = await createPhone();
  setOnline(false);

  await expect(store.dispatch(loadReceipt(key))).rejects.toMatchObject({ code: 'offline' });
});

it('requests a new link when the first has expired', async () => {
  const { store, key, photo, services } = await createPhone();
  const expiredLink = { url: 'https://receipts.invalid/expired', expiresAt: 0 };
  jest.spyOn(services.receiptStore, 'getSignedUrl').mockResolvedValueOnce(expiredLink);

  expect(await store.dispatch(loadReceipt(key))).toBe(photo.uri);
});

it('stops after a second refused link', async () => {
  const { store, key, services } = await createPhone();
  const download = jest.spyOn(services.receiptFiles, 'download').mockRejectedValue(LINK_REFUSED);

  await expect(store.dispatch(loadReceipt(key))).rejects.toMatchObject({ code: 'downloadFailed' });

  expect(download).toHaveBeenCalledTimes(2);
});

it('keeps no file from a download that finishes after sign-out', async () => {
  const { store, key, services } = await createPhone();
  const { download } = services.receiptFiles;
  services.receiptFiles.download = async (...args) => {
    await store.dispatch(endSession({ clearLocalData: true }));
    await flushMicrotasks();
    return download(...args);
  };

  await expect(store.dispatch(loadReceipt(key))).rejects.toThrow('no longer referenced');

  expect(services.localReceipts.size).toBe(0);
});
