import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { KeyValueStorage } from '@/services/storage/types';

/** Returns a store that is loaded from `storage` and writes every change back under `name`. */
export async function openPersistedStore<State>(
  storage: KeyValueStorage,
  name: string,
  initialState: State
): Promise<StoreApi<State>> {
  const store = createStore(
    persist(() => initialState, {
      name,
      version: 1,
      storage: createJSONStorage<State>(() => storage),
      skipHydration: true,
    })
  );
  await store.persist.rehydrate();
  return store;
}
