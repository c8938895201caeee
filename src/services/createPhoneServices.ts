import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { createDraftApi } from '../api/createDraftApi';
import { createRemoteStore } from '../api/createRemoteStore';
import type { Services } from '../types/services';
import { createAccountServices } from './account/createAccountServices';
import { createPhoneFirebaseClient } from './createPhoneFirebaseClient';
import { AndroidDateTimePicker } from './dateTimePicker/AndroidDateTimePicker';
import { IosDateTimePicker } from './dateTimePicker/IosDateTimePicker';
import { device } from './device';
import { createExtensionServices } from './extensions/createExtensionServices';
import { createNetwork } from './network';
import { createNotificationServices } from './notifications/createNotificationServices';
import { createReceiptServices } from './receipts/createReceiptServices';
import { createTransferServices } from './transfer/createTransferServices';

export function createPhoneServices(): Services {
  const firebaseClient = createPhoneFirebaseClient();
  return {
    device,
    network: createNetwork(),
    storage: AsyncStorage,
    remoteStore: createRemoteStore(firebaseClient),
    draftApi: createDraftApi(firebaseClient),
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
    ...createAccountServices(firebaseClient),
    ...createExtensionServices(),
    ...createNotificationServices(firebaseClient),
    ...createReceiptServices(firebaseClient),
    ...createTransferServices(),
  };
}
