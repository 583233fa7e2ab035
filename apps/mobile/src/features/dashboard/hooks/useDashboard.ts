import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useCircle } from '@/features/circles';
import { getDashboard } from '@/services/api/endpoints/dashboard';
import { getResourceKey } from '@/services/api/queryKeys';
import type { DashboardResponse } from '@/services/api/types';
import { usePreference, useUserStores } from '@/store';

import { useHasPassed } from './useHasPassed';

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

/** Keeps the dashboard cached, and refetches it when its day ends or the selected range changes. */
export function useDashboardSync(): void {
  const { data, refetch } = useDashboard();
  const [selectedDays] = usePreference('trendRangeDays');
  const isOtherRange = data !== undefined && data.rangeDays !== selectedDays;
  const hasDayEnded = useHasPassed(data?.today.endsAt);
  useEffect(() => {
    if (isOtherRange || hasDayEnded) {
      void refetch();
    }
  }, [isOtherRange, selectedDays, hasDayEnded, refetch]);
}
