import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../types/sync';

/** Returns the connection state that the operating system reports. */
export function createNetwork(): Network {
  // By default NetInfo polls a Google address wherever the system reports no reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // An unknown state counts as online, since a request that fails is retried.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
