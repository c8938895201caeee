import { Platform } from 'react-native';
import type { ExtensionServices } from '../../types/extensions';
import { androidWidget } from './androidWidget';
import { createLinks } from './createLinks';
import { iosWidget } from './iosWidget';
import { shareIntake } from './shareIntake';

export function createExtensionServices(): ExtensionServices {
  return {
    shareIntake,
    widget: Platform.OS === 'ios' ? iosWidget : androidWidget,
    links: createLinks(),
  };
}
