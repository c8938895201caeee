// SCAFFOLD
import type { Unsubscribe } from '../../types/device';
import type { AppThunk } from '../types';

export function watchNotifications(): AppThunk<Unsubscribe> {
  return () => () => {};
}
