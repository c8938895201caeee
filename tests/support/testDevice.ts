import { randomUUID } from 'node:crypto';
import type { DeviceLocale } from '../../src/domain/settings/settings';
import type { Device } from '../../src/types/device';
import { NOW } from './builders';

interface TestDevice extends Device {
  now: number;
  locale: DeviceLocale;
  emitForeground(): void;
}

/** A device in English and Europe/Belgrade, whose clock stands at `NOW`. */
export function createTestDevice(): TestDevice {
  const foregroundListeners = new Set<() => void>();
  const device: TestDevice = {
    now: NOW,
    locale: { language: 'en', timezone: 'Europe/Belgrade' },
    emitForeground: () => foregroundListeners.forEach(listener => listener()),
    getNow: () => device.now,
    createId: () => randomUUID(),
    getLocale: () => device.locale,
    onForeground(listener) {
      foregroundListeners.add(listener);
      return () => foregroundListeners.delete(listener);
    },
    openSystemSettings: async () => {},
    playHapticTick() {},
    setNativeTheme() {},
    hideSplashScreen() {},
  };
  return device;
}
