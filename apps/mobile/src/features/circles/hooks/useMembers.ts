import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listMembers } from '@/services/api/endpoints/members';
import { getResourceKey } from '@/services/api/queryKeys';
import type { MemberResponse } from '@/services/api/types';
import { useUserStores } from '@/store';

import { useCircle } from '../components/CircleProvider';

export function useMembers(): UseQueryResult<MemberResponse[]> {
  const { apiClient } = useUserStores();
  const circleId = useCircle().id;
  return useQuery({
    queryKey: getResourceKey(circleId, 'members'),
    queryFn: () => listMembers(apiClient, circleId),
    meta: { isPersisted: true },
  });
}
