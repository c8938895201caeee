import { createTestAccountServices } from './services/accountServices';
import { createTestExtensionServices } from './services/extensionServices';
import { createTestNotificationServices } from './services/notificationServices';
import { createTestReceiptServices } from './services/receiptServices';
import { createTestTransferServices } from './services/transferServices';
import { createTestDevice } from './testDevice';

/**
 * Returns stand-ins that run in plain Node, for tests and benchmarks. `createTestStore` adds the
 * `SyncServices`, and `renderScreen` a working date picker.
 */
export function createTestServices() {
  return {
    device: createTestDevice(),
    draftApi: { parseDraft: () => Promise.reject(new Error('the test provided no draftApi')) },
    DateTimePicker: () => null,
    ...createTestAccountServices(),
    ...createTestExtensionServices(),
    ...createTestNotificationServices(),
    ...createTestReceiptServices(),
    ...createTestTransferServices(),
  };
}
