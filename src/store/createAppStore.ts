import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { createSerialQueue } from '../sync/createSerialQueue';
import type { Services } from '../types/services';
import { rootReducer } from './rootReducer';
import { startListeners } from './startListeners';
import type { AppDispatch, AppStore, RootState, StoreExtra } from './types';

/** Creates the store. The UI and the background handlers of one process must share it. */
export function createAppStore(services: Services): AppStore {
  const extra: StoreExtra = {
    ...services,
    storageQueue: createSerialQueue(),
    flushQueue: createSerialQueue(),
  };
  const listenerMiddleware = createListenerMiddleware<RootState, AppDispatch, StoreExtra>({
    extra,
  });
  startListeners(listenerMiddleware.startListening);

  return configureStore({
    reducer: rootReducer,
    preloadedState: {
      clock: { now: services.device.getNow() },
      deviceLocale: services.device.getLocale(),
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // Both development checks traverse every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listenerMiddleware.middleware),
  });
}
