import { FunctionsError, httpsCallable } from 'firebase/functions';
import type { PushDevice } from '../domain/notifications/pushDevice';
import type { FirebaseClient } from './firebaseClient';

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
        if (error instanceof FunctionsError && error.code === 'functions/failed-precondition') {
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
