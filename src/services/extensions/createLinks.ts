import { Linking } from 'react-native';
import { APP_LINK_PREFIX } from '../../constants/appLinks';
import type { Links } from '../../types/extensions';
import { createBufferedEvent } from '../createBufferedEvent';

/**
 * Listens for the life of the process: a link can arrive before sign-in, or before the UI mounts
 * in a process that a notification button started.
 */
export function createLinks(): Links {
  const urlEvent = createBufferedEvent<string>();
  Linking.addEventListener('url', ({ url }) => {
    // The emailed sign-in link must not replace the link that waits for that sign-in.
    if (url.startsWith(APP_LINK_PREFIX)) {
      urlEvent.emit(url);
    }
  });
  return { getInitialUrl: () => Linking.getInitialURL(), onUrl: urlEvent.subscribe };
}
