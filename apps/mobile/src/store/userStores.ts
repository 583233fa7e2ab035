import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand';

import { createAuthenticatedClient } from '@/services/api/client';
import type { ApiClient, SessionResponse } from '@/services/api/types';
import { clearDeviceData } from '@/services/clearDeviceData';
import {
  clearStorage,
  createScopedStorage,
  ignoreWriteFailures,
} from '@/services/storage/scopedStorage';
import type { KeyValueStorage } from '@/services/storage/types';
import type { AppServices } from '@/services/types';

import { Outbox } from './outbox/Outbox';
import { sendRequest } from './outbox/sendRequest';
import { openPersistedStore } from './persistedStore';
import { DEFAULT_PREFERENCES, type Preferences } from './preferences';
import { createQueryClient, invalidateCircle, persistQueries, restoreQueries } from './queryCache';
import type { SessionStore } from './sessionStore';
import { openUnsavedInput, type UnsavedInput } from './unsavedInput';

/** Everything that the phone holds for one user. Nothing in it is shared with another user. */
export interface UserStores {
  apiClient: ApiClient;
  queryClient: QueryClient;
  outbox: Outbox;
  preferences: StoreApi<Preferences>;
  unsavedInput: UnsavedInput;
  storage: KeyValueStorage;
  /** Storage for copies of a circle's data. It is cleared when the user's access changes. */
  getCircleCache: (circleId: string) => KeyValueStorage;
  /** Returns null once this user is signed out. */
  getSession: () => SessionResponse | null;
  close: () => void;
}

export async function openUserStores(
  services: AppServices,
  sessionStore: SessionStore,
  userId: string
): Promise<UserStores> {
  const storage = createScopedStorage(services.storage, `v1:${userId}`);
  // On a full disk, everything but the outbox goes on working from memory.
  const bestEffortStorage = ignoreWriteFailures(storage);
  const cacheStorage = createScopedStorage(bestEffortStorage, 'cache');
  const queryStorage = createScopedStorage(cacheStorage, 'queries');
  const queryClient = createQueryClient();

  function getSession(): SessionResponse | null {
    const { session } = sessionStore.getState();
    return session?.user.id === userId ? session : null;
  }

  const apiClient = createAuthenticatedClient(services.apiUrl, {
    getSession,
    onRefreshed: async (session) => {
      if (getSession()) {
        await sessionStore.getState().saveSession(session);
      }
    },
    // A forced sign-out drops every copy of the record, and keeps what exists only on this phone.
    onRefreshRejected: async () => {
      if (getSession()) {
        close();
        await Promise.all([
          sessionStore.getState().clearSession(),
          clearStorage(cacheStorage),
          clearDeviceData(services),
        ]);
      }
    },
  });

  // A response that arrived after `close` could write to storage that was just wiped.
  const requestController = new AbortController();
  apiClient.defaults.signal = requestController.signal;

  const [outbox, preferences, unsavedInput] = await Promise.all([
    Outbox.open(createScopedStorage(storage, 'outbox'), (item) => sendRequest(apiClient, item)),
    openPersistedStore(bestEffortStorage, 'preferences', DEFAULT_PREFERENCES),
    openUnsavedInput(bestEffortStorage),
    restoreQueries(queryClient, queryStorage),
  ]);
  const stopPersistingQueries = persistQueries(queryClient, queryStorage);
  outbox.subscribeToDeliveries(({ circleId }) => void invalidateCircle(queryClient, circleId));
  outbox.flush();

  function close(): void {
    requestController.abort();
    stopPersistingQueries();
    outbox.close();
    queryClient.clear();
  }

  return {
    apiClient,
    queryClient,
    outbox,
    preferences,
    unsavedInput,
    storage,
    getCircleCache: (circleId) => createScopedStorage(cacheStorage, circleId),
    getSession,
    close,
  };
}
