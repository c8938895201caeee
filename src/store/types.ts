import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { SerialQueue } from '../sync/createSerialQueue';
import type { Services } from '../types/services';
import type { rootReducer } from './rootReducer';

/** The `extra` argument of thunks and listeners. */
export interface StoreExtra extends Services {
  /** Keeps the records in the store and in storage changing in the same order. */
  storageQueue: SerialQueue;
  /** Allows one flush of the PendingOps at a time. */
  flushQueue: SerialQueue;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, StoreExtra, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
/** `Result` is what `dispatch` returns, so an async thunk is an `AppThunk<Promise<…>>`. */
export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreExtra, UnknownAction>;
export type AppStartListening = TypedStartListening<RootState, AppDispatch, StoreExtra>;
