import { httpsCallable } from 'firebase/functions';
import type { PushDevice } from '../domain/notifications/pushDevice';
import type { FirebaseClient } from './firebaseClient';
import { isFunctionsError } from './isFunctionsError';

export interface PushApi {
  /** Resolves to false when the server has no push gateway. */
  registerDevice(device: PushDevice): Promise<boolean>;
  unregisterDevice(device: PushDevice): Promise<void>;
}

export function createPushApi({ functions }: FirebaseClient): PushApi {
  return {
    async registerDevice(device) {
      try {
        await httpsCallable(functions, 'registerPushDevice')(device);
        return true;
      } catch (error) {
        if (isFunctionsError(error, 'functions/failed-precondition')) {
          return false;
        }
        throw error;
      }
    },
    async unregisterDevice(device) {
      await httpsCallable(functions, 'unregisterPushDevice')(device);
    },
  };
}
