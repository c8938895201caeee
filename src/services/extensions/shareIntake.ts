import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Linking } from 'react-native';
import type { ShareIntake } from '../../types/extensions';
import { device } from '../device';

/** Returns the text that the native side holds, or an empty string, and clears it. */
function takeSharedText(): string {
  const payloads = getSharedPayloads();
  if (payloads.length > 0) {
    clearSharedPayloads();
  }
  return payloads
    .filter(({ shareType }) => shareType === 'text' || shareType === 'url')
    .map(({ value }) => value)
    .join('\n')
    .trim();
}

export const shareIntake: ShareIntake = {
  onSharedText(listener) {
    function reportSharedText(): void {
      const text = takeSharedText();
      if (text !== '') {
        listener(text);
      }
    }

    // expo-sharing announces a share with a link. iOS may not deliver it, so foreground reads too.
    const linkSubscription = Linking.addEventListener('url', reportSharedText);
    const unsubscribeForeground = device.onForeground(reportSharedText);
    reportSharedText();
    return () => {
      linkSubscription.remove();
      unsubscribeForeground();
    };
  },
};
