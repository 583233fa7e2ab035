import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand';

import type { NetworkMonitor } from './types';

/** The phone is online while the server at `apiUrl` answers, so a captive portal is offline. */
export function createNativeNetworkMonitor(apiUrl: string): NetworkMonitor {
  const store = createStore<boolean>(() => true);
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: (response) => {
      // NetInfo still relays Android's own estimate, and an unchanged probe does not correct it.
      store.setState(response.ok);
      return Promise.resolve(response.ok);
    },
  });
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    store.setState(isConnected !== false && isInternetReachable !== false)
  );
  return { getIsOnline: store.getState, subscribe: store.subscribe };
}
