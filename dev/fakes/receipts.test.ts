import { testReceiptStoreContract } from '../../tests/storage/receiptStoreContract';
import { createTestDevice } from '../../tests/support/testDevice';
import { createFakeReceiptServer } from './receipts';

testReceiptStoreContract(async () => {
  const device = createTestDevice();
  const server = createFakeReceiptServer(new Map(), device);
  const createStore = (userId: string | null) => server.createStore(async () => userId);
  const owner = createStore('owner');

  return {
    ownerId: 'owner',
    owner,
    secondClient: createStore('owner'),
    otherUser: createStore('other-user'),
    signedOut: createStore(null),
    getNow: device.getNow,
    fetchUrl: server.fetchUrl,
    async getAgedUrl(key, ageMs) {
      const { url } = await owner.getSignedUrl(key);
      device.now += ageMs;
      return url;
    },
  };
});
