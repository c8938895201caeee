import type { FirebaseClient } from '../../src/api/firebaseClient';
import type { ReceiptServices } from '../../src/types/receipts';
import { DEMO_RECEIPT_KEY } from '../demoAccount';
import { browserCamera } from './browserCamera';
import { browserDevice } from './browserDevice';
import { browserFileSharer } from './browserFileSharer';
import { browserPhotos } from './browserPhotos';
import { createBrowserFileMap } from './createBrowserFileMap';
import { drawSampleReceipt } from './drawSampleReceipt';
import { createFakeReceiptFiles, createFakeReceiptServer } from './receipts';
import { isReceiptScenario } from './receiptScenario';

async function simulateTransfer(): Promise<void> {
  if (isReceiptScenario('transferFails')) {
    throw new Error('receiptScenario is transferFails');
  }
  if (isReceiptScenario('transferStalls')) {
    await new Promise(() => {});
  }
}

export function createDevReceiptServices({ auth }: FirebaseClient): ReceiptServices {
  const objects = createBrowserFileMap('receipt-objects');
  const server = createFakeReceiptServer(
    { ...objects, get: key => (key === DEMO_RECEIPT_KEY ? drawSampleReceipt() : objects.get(key)) },
    browserDevice,
  );
  const store = server.createStore(async () => {
    await auth.authStateReady();
    return auth.currentUser?.uid ?? null;
  });

  return {
    camera: browserCamera,
    fileSharer: browserFileSharer,
    photos: browserPhotos,
    receiptFiles: createFakeReceiptFiles(createBrowserFileMap('receipt-files'), async url => {
      await simulateTransfer();
      return server.fetchUrl(url);
    }),
    receiptStore: {
      ...store,
      async put(itemId, photo, listeners) {
        listeners?.onProgress?.(0.6);
        await simulateTransfer();
        return store.put(itemId, photo, listeners);
      },
    },
  };
}
