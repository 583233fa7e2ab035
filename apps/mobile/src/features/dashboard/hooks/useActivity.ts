import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useCircle } from '@/features/circles';
import { getActivity, markActivitySeen } from '@/services/api/endpoints/dashboard';
import { getResourceKey } from '@/services/api/queryKeys';
import type { ActivityResponse } from '@/services/api/types';
import { useUserStores } from '@/store';

export function useActivity(): UseQueryResult<ActivityResponse> {
  const { apiClient } = useUserStores();
  const circleId = useCircle().id;
  return useQuery({
    queryKey: getResourceKey(circleId, 'dashboard', 'activity'),
    queryFn: () => getActivity(apiClient, circleId),
    gcTime: 0,
  });
}

/**
 * Waits for the unmount, because an earlier mark would empty the list on its next refetch.
 * A failure is not reported: the activity stays unseen and is offered again.
 */
export function useMarkSeenOnUnmount(seenUntil: string | null | undefined): void {
  const { apiClient, queryClient } = useUserStores();
  const circleId = useCircle().id;
  const { mutate } = useMutation({
    mutationFn: (instant: string) => markActivitySeen(apiClient, circleId, instant),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: getResourceKey(circleId, 'dashboard') }),
  });
  const markSeen = useEffectEvent(() => {
    if (seenUntil) {
      mutate(seenUntil);
    }
  });
  useEffect(() => () => markSeen(), []);
}
