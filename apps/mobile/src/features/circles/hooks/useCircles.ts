import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listCircles } from '@/services/api/endpoints/circles';
import { CIRCLE_LIST_KEY, getCircleKey } from '@/services/api/queryKeys';
import type { CircleSummary } from '@/services/api/types';
import { clearStorage } from '@/services/storage/scopedStorage';
import { useUserStores, type UserStores } from '@/store';

export function useCircles(): UseQueryResult<CircleSummary[]> {
  const stores = useUserStores();
  return useQuery({
    queryKey: CIRCLE_LIST_KEY,
    queryFn: async () => {
      const circles = await listCircles(stores.apiClient);
      await clearRevokedData(stores, circles);
      return circles;
    },
    meta: { isPersisted: true },
  });
}

/** Deletes the phone's copy of each circle that the user left or may now see less of. */
async function clearRevokedData(stores: UserStores, circles: CircleSummary[]): Promise<void> {
  const previousCircles = stores.queryClient.getQueryData<CircleSummary[]>(CIRCLE_LIST_KEY) ?? [];
  for (const previous of previousCircles) {
    const current = circles.find(({ id }) => id === previous.id);
    if (!current || (previous.sensitiveAccess && !current.sensitiveAccess)) {
      const filter = { queryKey: getCircleKey(previous.id) };
      await stores.queryClient.cancelQueries(filter);
      await clearStorage(stores.getCircleCache(previous.id));
      void stores.queryClient.resetQueries(filter);
    }
  }
}
