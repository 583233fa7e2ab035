import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useCircle } from '@/features/circles';
import { listInvites } from '@/services/api/endpoints/invites';
import { getResourceKey } from '@/services/api/queryKeys';
import type { InviteResponse } from '@/services/api/types';
import { useUserStores } from '@/store';

/** Returns the usable invites, which only the owner may read. Codes are never written to disk. */
export function useInvites(): UseQueryResult<InviteResponse[]> {
  const { apiClient } = useUserStores();
  const circleId = useCircle().id;
  return useQuery({
    queryKey: getResourceKey(circleId, 'invites'),
    queryFn: () => listInvites(apiClient, circleId),
  });
}
