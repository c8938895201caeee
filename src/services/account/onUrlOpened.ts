import { Linking } from 'react-native';
import type { Unsubscribe } from '../../types/device';

export function onUrlOpened(listener: (url: string) => void): Unsubscribe {
  Linking.getInitialURL().then(url => url && listener(url));
  const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
  return () => subscription.remove();
}
