import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listCircles } from '@/services/api/endpoints/circles';
import { CIRCLE_LIST_KEY } from '@/services/api/queryKeys';
import type { CircleSummary } from '@/services/api/types';
import { useServices } from '@/services/ServicesContext';
import { useUserStores } from '@/store';

import { clearRevokedData } from '../revokedData';

export function useCircles(): UseQueryResult<CircleSummary[]> {
  const stores = useUserStores();
  const { sharing } = useServices();
  return useQuery({
    queryKey: CIRCLE_LIST_KEY,
    queryFn: async ({ signal }) => {
      const circles = await listCircles(stores.apiClient);
      // A superseded response can lack a circle that the user has joined since.
      if (!signal.aborted) {
        await clearRevokedData(circles, stores, sharing);
      }
      return circles;
    },
    meta: { isPersisted: true },
  });
}
