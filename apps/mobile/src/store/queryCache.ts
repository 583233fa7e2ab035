import { hydrate, QueryClient, type DehydratedState, type Query } from '@tanstack/react-query';

import { CIRCLE_LIST_KEY, getCircleKey } from '@/services/api/queryKeys';
import { readAllValues } from '@/services/storage/scopedStorage';
import type { KeyValueStorage } from '@/services/storage/types';

declare module '@tanstack/react-query' {
  interface Register {
    /** A persisted query is readable offline after a cold start. */
    queryMeta: { isPersisted?: boolean };
  }
}

type StoredQuery = DehydratedState['queries'][number];

export function createQueryClient(): QueryClient {
  // `useLiveUpdates` refetches on events, reconnection and foreground, so nothing pauses or polls.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: 60_000, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export async function restoreQueries(client: QueryClient, storage: KeyValueStorage): Promise<void> {
  hydrate(client, { queries: await readAllValues<StoredQuery>(storage), mutations: [] });
  await client.invalidateQueries({ refetchType: 'none' });
}

/**
 * Writes persisted queries to `storage` until the returned function is called. Each has its own
 * key, because AsyncStorage on Android cannot read a value over about 2 MB.
 */
export function persistQueries(client: QueryClient, storage: KeyValueStorage): () => void {
  return client.getQueryCache().subscribe((event) => {
    const { meta, queryHash, queryKey, state } = event.query as Query;
    if (event.type !== 'updated' || !meta?.isPersisted) {
      return;
    }
    if (event.action.type === 'success') {
      void storage.setItem(queryHash, JSON.stringify({ meta, queryHash, queryKey, state }));
    } else if (state.data === undefined) {
      void storage.removeItem(queryHash);
    }
  });
}

/** Refetches what a write to `circleId` may have changed. */
export async function invalidateCircle(client: QueryClient, circleId: string): Promise<void> {
  await Promise.all([
    client.invalidateQueries({ queryKey: getCircleKey(circleId) }),
    client.invalidateQueries({ queryKey: CIRCLE_LIST_KEY }),
  ]);
}
