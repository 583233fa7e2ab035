import {
  useQuery,
  type QueryFunctionContext,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useCircle } from '@/features/circles';
import { syncObservations } from '@/services/api/endpoints/observations';
import { getResourceKey } from '@/services/api/queryKeys';
import { useDeliveryListener, useUserStores, type UserStores } from '@/store';

import {
  applySyncResponse,
  buildLocalSyncResponse,
  buildSyncRequest,
  readRecordCache,
  writeSyncResponse,
  type RecordCache,
} from '../recordCache';

/** Returns the last 90 days of the record: from the phone at once, then as the server has them. */
export function useRecordCache(): UseQueryResult<RecordCache> {
  const stores = useUserStores();
  const circleId = useCircle().id;
  return useQuery({
    queryKey: getRecordCacheKey(circleId),
    queryFn: (context) => syncRecordCache(stores, circleId, context),
    // `applySyncResponse` already reuses unchanged observations.
    structuralSharing: false,
  });
}

/** Keeps the stored record current, whether or not Records is open. */
export function useRecordCacheSync(): void {
  const { queryClient, getCircleCache } = useUserStores();
  const circleId = useCircle().id;
  useRecordCache();

  // A delivered save leaves the outbox at once, and the connection can drop before the next sync.
  useDeliveryListener(circleId, (delivery) => {
    const cache = queryClient.getQueryData<RecordCache>(getRecordCacheKey(circleId));
    if (cache && delivery.kind === 'save') {
      const response = buildLocalSyncResponse(cache, delivery.response.observations);
      queryClient.setQueryData(getRecordCacheKey(circleId), applySyncResponse(cache, response));
      void writeSyncResponse(getCircleCache(circleId), response);
    }
  });
}

function getRecordCacheKey(circleId: string): QueryKey {
  return getResourceKey(circleId, 'observations', 'cache');
}

// A sync is aborted at sign-out and on loss of access, after which it must store nothing.
async function syncRecordCache(
  { apiClient, getCircleCache }: UserStores,
  circleId: string,
  { client, queryKey, signal }: QueryFunctionContext
): Promise<RecordCache> {
  const storage = getCircleCache(circleId);
  let cache = client.getQueryData<RecordCache>(queryKey);
  if (!cache) {
    cache = await readRecordCache(storage);
    if (!signal.aborted) {
      client.setQueryData(queryKey, cache);
    }
  }
  const response = await syncObservations(apiClient, circleId, buildSyncRequest(cache));
  if (!signal.aborted) {
    await writeSyncResponse(storage, response);
  }
  return applySyncResponse(cache, response);
}
