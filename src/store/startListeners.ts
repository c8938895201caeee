import { startSyncListeners } from './sync/startSyncListeners';
import type { AppStartListening } from './types';

/** Registers the listeners of every subject. */
export function startListeners(startListening: AppStartListening): void {
  startSyncListeners(startListening);
}
