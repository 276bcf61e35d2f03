import NetInfo from '@react-native-community/netinfo';

import type { NetworkStatus } from '../platform/device';

export function createNetworkStatus(): NetworkStatus {
  // By default NetInfo polls a Google host to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    isOnline: async () => (await NetInfo.fetch()).isConnected === true,
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected === true)),
  };
}
