import type { Device } from './device';
import type { SyncServices } from './sync';

/** Everything outside the JavaScript runtime. Each entry hands the app its own implementations. */
export interface Services extends SyncServices {
  device: Device;
}
