import { httpsCallable } from 'firebase/functions';
import { createFakeReceiptFiles } from '../../dev/fakes/receipts';
import { seedRecords } from '../../dev/seedRecords';
import type { FirebaseClient } from '../../src/api/firebaseClient';
import { deleteItem, updateWarranty } from '../../src/store/items/itemThunks';
import { loadReceipt } from '../../src/store/receipts/loadReceipt';
import { selectPendingOpCount } from '../../src/store/records/recordsSlice';
import { endSession } from '../../src/store/session/sessionThunks';
import type { ReceiptStore } from '../../src/types/receipts';
import { buildWarranty, NOW } from '../support/builders';
import { createSignedInClient, deleteClients } from '../support/emulatorClient';
import { createEmulatorPhone } from '../support/emulatorPhone';
import { buildPhoto, replaceReceipt } from '../support/receiptFixtures';
import { getShownItem } from '../support/testPhones';
import { createTestUser, type TestUser } from '../support/testUser';
import { waitForState } from '../support/waitForState';
import { bucket, createMinioReceiptStore, fetchUrl, waitForObjectRemoval } from './minioClient';

type Phone = Awaited<ReturnType<typeof createEmulatorPhone>>;

const ITEM_ID = 'kettle';

let user: TestUser;
let client: FirebaseClient;
let receiptStore: ReceiptStore;
/** No phone has this key in its index, so only the server can remove its object. */
let originalKey: string;
let phones: Phone[];

async function launchPhone() {
  const phone = await createEmulatorPhone(user);
  Object.assign(phone.services.receiptStore, createMinioReceiptStore(phone.client));
  Object.assign(phone.services.receiptFiles, createFakeReceiptFiles(new Map(), fetchUrl));
  phones.push(phone);
  await phone.launchApp();
  return phone;
}

/** Uploads `photo`, and loses the connection before the warranty's change is sent. */
function queueReplacement(phone: Phone, photo = buildPhoto()) {
  return replaceReceipt(phone.store, ITEM_ID, { photo, beforeSave: () => phone.setOnline(false) });
}

function reconnectPhone(phone: Phone) {
  phone.setOnline(true);
  return waitForState(phone.store, state => selectPendingOpCount(state) === 0);
}

beforeEach(async () => {
  phones = [];
  user = await createTestUser();
  client = await createSignedInClient(user);
  receiptStore = createMinioReceiptStore(client);
  originalKey = await receiptStore.put(ITEM_ID, buildPhoto());
  await seedRecords(user.uid, { items: [buildWarranty({ id: ITEM_ID, receiptKey: originalKey })] });
});

afterEach(async () => {
  await Promise.all(
    phones.map(({ store }) => store.dispatch(endSession({ clearLocalData: true }))),
  );
  await deleteClients();
});

it('deletes a replaced receipt', async () => {
  const { store } = await launchPhone();

  const newKey = await replaceReceipt(store, ITEM_ID);
  await waitForObjectRemoval(originalKey);

  expect(await bucket.listKeys(user.uid)).toEqual([newKey]);
});

it('deletes a removed receipt, and keeps an upload that is queued on another phone', async () => {
  const [phone, offlinePhone] = await Promise.all([launchPhone(), launchPhone()]);
  const queuedKey = await queueReplacement(offlinePhone);

  await phone.store.dispatch(updateWarranty(ITEM_ID, { receiptKey: null }));
  await waitForObjectRemoval(originalKey);

  expect(await bucket.listKeys(user.uid)).toEqual([queuedKey]);
});

it('deletes every object of a warranty that was deleted offline, and no other', async () => {
  const unusedKey = await receiptStore.put(ITEM_ID, buildPhoto());
  const otherItemKey = await receiptStore.put(`${ITEM_ID}2`, buildPhoto());
  const phone = await launchPhone();
  phone.setOnline(false);
  await phone.store.dispatch(deleteItem(ITEM_ID));

  await reconnectPhone(phone);
  await Promise.all([originalKey, unusedKey].map(waitForObjectRemoval));

  expect(await bucket.listKeys(user.uid)).toEqual([otherItemKey]);
});

it('deletes an upload whose change reaches a deleted warranty', async () => {
  const [phone, offlinePhone] = await Promise.all([launchPhone(), launchPhone()]);
  const queuedKey = await queueReplacement(offlinePhone);
  await phone.store.dispatch(deleteItem(ITEM_ID));

  await reconnectPhone(offlinePhone);
  await Promise.all([originalKey, queuedKey].map(waitForObjectRemoval));

  expect(await bucket.listKeys(user.uid)).toEqual([]);
});

it.each(['first', 'last'])(
  'keeps only the later of two replacements when it arrives %s',
  async arrival => {
    const [losingPhone, winningPhone] = await Promise.all([launchPhone(), launchPhone()]);
    const winningPhoto = buildPhoto();
    const losingKey = await queueReplacement(losingPhone);
    winningPhone.setNow(NOW + 1000);
    const winningKey = await queueReplacement(winningPhone, winningPhoto);

    await reconnectPhone(arrival === 'first' ? winningPhone : losingPhone);
    await reconnectPhone(arrival === 'first' ? losingPhone : winningPhone);
    await Promise.all([originalKey, losingKey].map(waitForObjectRemoval));

    expect(await bucket.listKeys(user.uid)).toEqual([winningKey]);
    for (const phone of phones) {
      await waitForState(phone.store, () => getShownItem(phone, ITEM_ID).receiptKey === winningKey);
      expect(await phone.store.dispatch(loadReceipt(winningKey))).toBe(winningPhoto.uri);
    }
  },
);

it('ignores the removal of an object that its warranty names', async () => {
  await receiptStore.remove(originalKey);

  expect(await bucket.listKeys(user.uid)).toEqual([originalKey]);
});

it('leaves no object of a deleted account', async () => {
  await receiptStore.put('unsaved-item', buildPhoto());

  await httpsCallable(client.functions, 'deleteAccount')({});

  expect(await bucket.listKeys(user.uid)).toEqual([]);
});
