import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Connectivity } from './connectivity';

/** An unknown state counts as online, so that the request is attempted. */
function isStateOnline({ isConnected, isInternetReachable }: NetworkState): boolean {
  return isConnected !== false && isInternetReachable !== false;
}

export const nativeConnectivity: Connectivity = {
  isOnline: async () => isStateOnline(await getNetworkStateAsync()),

  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(isStateOnline(state)));
    return () => subscription.remove();
  },
};
