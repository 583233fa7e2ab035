import { useQuery, type QueryFunctionContext, type UseQueryResult } from '@tanstack/react-query';

import { useCircle } from '@/features/circles';
import { syncObservations } from '@/services/api/endpoints/observations';
import { getResourceKey } from '@/services/api/queryKeys';
import { useUserStores, type UserStores } from '@/store';

import {
  applySyncResponse,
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
    queryKey: getResourceKey(circleId, 'observations', 'cache'),
    queryFn: (context) => syncRecordCache(stores, circleId, context),
    // `applySyncResponse` already reuses unchanged observations.
    structuralSharing: false,
  });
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
