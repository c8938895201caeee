import omit from 'lodash/omit';
import {
  createTestPhone,
  createTestStore,
  startSyncedSession,
} from '../../../tests/support/createTestStore';
import { createMemoryStorage } from '../../../tests/support/memoryStorage';
import { buildStoredReceipt, replaceReceipt } from '../../../tests/support/receiptFixtures';
import { createTestReceiptServices } from '../../../tests/support/services/receiptServices';
import { NOW, TEST_USER_ID } from '../../../tests/support/builders';
import {
  flushMicrotasks,
  reconnectPhones,
  type TestPhone,
} from '../../../tests/support/testPhones';
import type { Warranty } from '../../domain/items/warranty';
import { removeUserData } from '../../sync/sessionStorage';
import { deleteItem, updateWarranty } from '../items/itemThunks';
import { endSession, restoreSession } from '../session/sessionThunks';
import { loadReceipt } from './loadReceipt';
import { readReceiptIndex } from './receiptIndex';
import { shareProof } from './shareProof';

jest.useFakeTimers({ doNotFake: ['setImmediate'] });

let phone: TestPhone;
let warranty: Warranty;
let originalKey: string;

async function getRemainingKeys() {
  await flushMicrotasks();
  const { receiptObjects, localReceipts, storage } = phone.services;
  return {
    objects: new Set(receiptObjects.keys()),
    files: new Set(localReceipts.keys()),
    index: new Set(await readReceiptIndex(storage, TEST_USER_ID)),
  };
}

function buildExpectedKeys(...keys: string[]) {
  return { objects: new Set(keys), files: new Set(keys), index: new Set(keys) };
}

function queueReplacement() {
  return replaceReceipt(phone.store, warranty.id, { beforeSave: () => phone.setOnline(false) });
}

/** Replaces `phone` with a new process over the same files, before its session is restored. */
function restartApp() {
  const storage = createMemoryStorage(phone.services.storage.entries);
  const services = omit(phone.services, 'device', 'network', 'remoteStore');
  phone = createTestPhone(phone.server, { ...services, storage });
}

beforeEach(async () => {
  const { services, ...receipt } = buildStoredReceipt();
  ({ warranty, key: originalKey } = receipt);
  phone = await createTestStore({ items: [warranty], services });
  await phone.store.dispatch(loadReceipt(originalKey));
});

// Ending the session cancels the retry timer of a change that was not sent.
afterEach(() => phone.store.dispatch(endSession({ clearLocalData: true })));

describe('an unused receipt', () => {
  it('is removed after it was replaced', async () => {
    const newKey = await replaceReceipt(phone.store, warranty.id);

    expect(await getRemainingKeys()).toEqual(buildExpectedKeys(newKey));
  });

  it('is removed after another phone removed it from the warranty', async () => {
    phone.server.writeRecords([{ ...warranty, receiptKey: null, updatedAt: NOW }]);

    expect(await getRemainingKeys()).toEqual(buildExpectedKeys());
  });

  it('is removed on reconnect after its warranty was deleted offline', async () => {
    phone.setOnline(false);
    await phone.store.dispatch(deleteItem(warranty.id));

    await reconnectPhones(phone);

    expect(await getRemainingKeys()).toEqual(buildExpectedKeys());
  });

  it('is removed when the save after its upload fails', async () => {
    const beforeSave = () => Promise.reject(new Error('storage is full'));

    await expect(replaceReceipt(phone.store, warranty.id, { beforeSave })).rejects.toThrow('full');

    expect(await getRemainingKeys()).toEqual(buildExpectedKeys(originalKey));
  });

  it('is removed when the response to its upload was lost', async () => {
    const { receiptStore } = phone.services;
    const { put } = receiptStore;
    receiptStore.put = (...args) => put(...args).then(() => Promise.reject(new Error('timeout')));

    await expect(replaceReceipt(phone.store, warranty.id)).rejects.toThrow('timeout');

    expect(await getRemainingKeys()).toEqual(buildExpectedKeys(originalKey));
  });

  it('is removed when the rules refuse its change', async () => {
    phone.services.remoteStore.refuseWrites(record => record.type === 'warranty');

    await replaceReceipt(phone.store, warranty.id);

    expect(await getRemainingKeys()).toEqual(buildExpectedKeys(originalKey));
  });

  it('is removed on the next launch when the app was killed before the save', async () => {
    replaceReceipt(phone.store, warranty.id, { beforeSave: () => new Promise(() => {}) });
    await flushMicrotasks();

    restartApp();
    await startSyncedSession(phone.store);

    expect(await getRemainingKeys()).toEqual(buildExpectedKeys(originalKey));
  });

  it("is removed when its change loses to another phone's later one", async () => {
    const { receiptObjects } = phone.services;
    const otherPhone = createTestPhone(phone.server, createTestReceiptServices(receiptObjects));
    await startSyncedSession(otherPhone.store);
    await queueReplacement();
    otherPhone.setNow(NOW + 1000);
    const winningKey = await replaceReceipt(otherPhone.store, warranty.id);

    await reconnectPhones(otherPhone, phone);

    expect((await getRemainingKeys()).objects).toEqual(new Set([winningKey]));
  });

  it('is removed on foreground when the first attempt failed', async () => {
    const remove = jest.spyOn(phone.services.receiptStore, 'remove');
    remove.mockRejectedValue(new Error('unavailable'));
    await phone.store.dispatch(deleteItem(warranty.id));
    await flushMicrotasks();
    remove.mockRestore();

    phone.triggerForeground();

    expect(await getRemainingKeys()).toEqual(buildExpectedKeys());
  });
});

describe('a receipt that is still needed', () => {
  it('stays while its removal has not reached the server', async () => {
    phone.services.remoteStore.setReachable(false);
    await phone.store.dispatch(updateWarranty(warranty.id, { receiptKey: null }));

    phone.triggerForeground();

    expect(await getRemainingKeys()).toEqual(buildExpectedKeys(originalKey));
  });

  it('stays while its change is queued', async () => {
    const queuedKey = await queueReplacement();

    phone.triggerForeground();

    expect(await getRemainingKeys()).toEqual(buildExpectedKeys(originalKey, queuedKey));
  });

  it('stays when a cleanup runs between its upload and the save', async () => {
    const beforeSave = () => reconnectPhones(phone);

    const newKey = await replaceReceipt(phone.store, warranty.id, { beforeSave });

    expect(await getRemainingKeys()).toEqual(buildExpectedKeys(newKey));
  });

  it('stays on a launch that has no cached warranties', async () => {
    await removeUserData(phone.services.storage, TEST_USER_ID);
    restartApp();
    await phone.store.dispatch(restoreSession());

    phone.triggerForeground();

    expect(await getRemainingKeys()).toEqual(buildExpectedKeys(originalKey));
  });
});

describe('the end of a session', () => {
  it('removes only the local copies at sign-out', async () => {
    await phone.store.dispatch(endSession({ clearLocalData: true }));

    expect(await getRemainingKeys()).toEqual({
      ...buildExpectedKeys(),
      objects: new Set([originalKey]),
    });
  });

  it('removes shared files at sign-out', async () => {
    await phone.store.dispatch(shareProof(warranty));

    await phone.store.dispatch(endSession({ clearLocalData: true }));

    expect(phone.services.fileSharer.documents).toEqual([]);
  });

  it('keeps the local copies when the session expired', async () => {
    await phone.store.dispatch(endSession({ clearLocalData: false }));

    expect(await getRemainingKeys()).toEqual(buildExpectedKeys(originalKey));
  });
});
