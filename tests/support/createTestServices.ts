import { createTestDevice } from './testDevice';

/** Returns a stand-in for every service except the `SyncServices`, which `createTestStore` adds. */
export function createTestServices() {
  return {
    device: createTestDevice(),
  };
}
