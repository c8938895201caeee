import { showToast } from '../../src/components/common';
import { device } from '../../src/services/device';
import type { Device } from '../../src/types/device';

export const browserDevice: Device = {
  ...device,
  openSystemSettings: async () => showToast('A phone opens its system settings here.'),
  setNativeTheme(theme) {
    document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
  },
};
