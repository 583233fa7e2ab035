import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useCircle } from '@/features/circles';
import { useCurrentTime } from '@/localization';
import { getDashboard } from '@/services/api/endpoints/dashboard';
import { getResourceKey } from '@/services/api/queryKeys';
import type { DashboardResponse } from '@/services/api/types';
import { usePreference, useUserStores } from '@/store';

/**
 * All trend ranges share one key. A copy cached for a range that is not selected would never be
 * refetched, and would keep resolved concerns and deleted entries on the phone.
 */
export function useDashboard(): UseQueryResult<DashboardResponse> {
  const { apiClient, preferences } = useUserStores();
  const circleId = useCircle().id;
  return useQuery({
    queryKey: getResourceKey(circleId, 'dashboard'),
    queryFn: () => getDashboard(apiClient, circleId, preferences.getState().trendRangeDays),
    meta: { isPersisted: true },
  });
}

export function hasDayEnded({ today }: DashboardResponse, now: Date): boolean {
  return new Date(today.endsAt) <= now;
}

/** Keeps the dashboard cached, and refetches it when its day ends or the selected range changes. */
export function useDashboardSync(): void {
  const { data, refetch } = useDashboard();
  const [selectedDays] = usePreference('trendRangeDays');
  const now = useCurrentTime();
  const isOutdated = data && (data.rangeDays !== selectedDays || hasDayEnded(data, now));

  // `now` repeats the refetch, because the phone's clock may reach midnight before the server's.
  useEffect(() => {
    if (isOutdated) {
      void refetch();
    }
  }, [isOutdated, selectedDays, now, refetch]);
}
