import type { LinkingOptions } from '@react-navigation/native';
import { APP_LINK_PREFIX, getItemLink } from '../constants/appLinks';
import type { RootStackParamList } from '../types/navigation';
import type { Services } from '../types/services';

const LINK_CONFIG: LinkingOptions<RootStackParamList>['config'] = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: {
        Home: {
          path: '',
          // The path "add" becomes the parameter `shouldFocusEntry: true`.
          alias: [{ path: ':shouldFocusEntry(add)', parse: { shouldFocusEntry: Boolean } }],
        },
      },
    },
    ItemDetail: 'item/:itemId',
  },
};

/**
 * Routes `navreme://` links and notification taps. Pass `canNavigate` once the signed-in screens
 * are mounted; until then nothing subscribes, and both services keep their last event.
 */
export function createLinking(
  { links, localNotifications }: Services,
  canNavigate: boolean,
): LinkingOptions<RootStackParamList> {
  return {
    prefixes: [APP_LINK_PREFIX],
    config: LINK_CONFIG,
    async getInitialURL() {
      const [url, itemId] = await Promise.all([
        links.getInitialUrl(),
        localNotifications.getInitialItemId(),
      ]);
      return url ?? (itemId === null ? null : getItemLink(itemId));
    },
    subscribe(listener) {
      if (!canNavigate) {
        return undefined;
      }
      const subscriptions = [
        links.onUrl(listener),
        localNotifications.onItemOpen(itemId => listener(getItemLink(itemId))),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}
