import { createStore } from 'zustand';

import type { NetworkMonitor } from '@/services/network/types';

export interface FakeNetworkMonitor extends NetworkMonitor {
  setIsOnline: (isOnline: boolean) => void;
}

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const store = createStore<boolean>(() => true);
  return { getIsOnline: store.getState, setIsOnline: store.setState, subscribe: store.subscribe };
}
