import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence } from 'firebase/auth';
import { createDraftApi } from '../src/api/createDraftApi';
import { createRemoteStore } from '../src/api/createRemoteStore';
import { createFirebaseClient } from '../src/api/firebaseClient';
import type { Services } from '../src/types/services';
import { EMULATOR_FIREBASE_OPTIONS, EMULATOR_HOST } from './emulatorConfig';
import { createDevAccountServices } from './fakes/accountServices';
import { BrowserDateTimePicker } from './fakes/BrowserDateTimePicker';
import { browserDevice } from './fakes/browserDevice';
import { browserNetwork } from './fakes/browserNetwork';
import { createDevExtensionServices } from './fakes/extensionServices';
import { createDevNotificationServices } from './fakes/notificationServices';
import { createDevReceiptServices } from './fakes/receiptServices';
import { createDevTransferServices } from './fakes/transferServices';

/** The real Firebase clients on the emulators, with a fake for each adapter that needs a phone. */
export function createDevServices(): Services {
  const firebaseClient = createFirebaseClient({
    options: EMULATOR_FIREBASE_OPTIONS,
    persistence: browserLocalPersistence,
    emulatorHost: EMULATOR_HOST,
  });
  return {
    device: browserDevice,
    network: browserNetwork,
    storage: AsyncStorage,
    remoteStore: createRemoteStore(firebaseClient),
    draftApi: createDraftApi(firebaseClient),
    DateTimePicker: BrowserDateTimePicker,
    ...createDevAccountServices(firebaseClient),
    ...createDevExtensionServices(),
    ...createDevNotificationServices(),
    ...createDevReceiptServices(firebaseClient),
    ...createDevTransferServices(),
  };
}
