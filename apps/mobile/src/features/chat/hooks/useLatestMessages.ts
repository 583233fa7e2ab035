import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import { useCircle } from '@/features/circles';
import { listMessages } from '@/services/api/endpoints/messages';
import { getResourceKey } from '@/services/api/queryKeys';
import type { PageMessageResponse } from '@/services/api/types';
import { useDeliveryListener, useUserStores } from '@/store';

import { applyDelivery } from '../applyDelivery';

export const LATEST_EXCHANGE_COUNT = 30;

/** Returns the end of the thread, which is the part that the phone keeps for offline use. */
export function useLatestMessages(): UseQueryResult<PageMessageResponse> {
  const { apiClient } = useUserStores();
  const circleId = useCircle().id;
  return useQuery({
    queryKey: getLatestMessagesKey(circleId),
    queryFn: () => listMessages(apiClient, circleId, { limit: LATEST_EXCHANGE_COUNT }),
    meta: { isPersisted: true },
  });
}

/** Keeps the stored thread current, whether or not Chat is open. */
export function useLatestMessagesSync(): void {
  const { queryClient } = useUserStores();
  const circleId = useCircle().id;
  useLatestMessages();

  // A delivered item leaves the outbox before the refetch returns, and must not vanish meanwhile.
  useDeliveryListener(circleId, (delivery) => {
    queryClient.setQueryData<PageMessageResponse>(getLatestMessagesKey(circleId), (page) => ({
      items: applyDelivery(page?.items ?? [], delivery),
      nextCursor: page?.nextCursor ?? null,
    }));
  });
}

function getLatestMessagesKey(circleId: string): QueryKey {
  return getResourceKey(circleId, 'messages', 'latest');
}
