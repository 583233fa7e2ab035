import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useCircle } from '@/features/circles';
import { getObservation } from '@/services/api/endpoints/observations';
import { getResourceKey } from '@/services/api/queryKeys';
import type { ObservationResponse } from '@/services/api/types';
import { useUserStores } from '@/store';

import { groupReadings, type Reading } from '../readings';
import { useRecordCache } from './useRecordCache';

export interface ReadingDetail {
  reading: Reading;
  sourceMessageText: string | null | undefined;
}

type ObservationQuery = Pick<UseQueryResult, 'error' | 'refetch'> & {
  data: ReadingDetail | undefined;
};

/** Returns the reading that contains an observation, from the record cache while offline. */
export function useObservation(observationId: string): ObservationQuery {
  const { apiClient } = useUserStores();
  const circleId = useCircle().id;
  const cachedDays = useRecordCache().data?.days;
  const {
    data: detail,
    error,
    refetch,
  } = useQuery({
    queryKey: getResourceKey(circleId, 'observations', 'detail', observationId),
    queryFn: () => getObservation(apiClient, circleId, observationId),
    // The record cache stays current after this screen closes, and this query would not.
    gcTime: 0,
  });

  const isRequested = (row?: ObservationResponse): boolean => row?.id === observationId;
  const source = detail ?? cachedDays?.find((day) => day.observations.some(isRequested));
  const reading = groupReadings(source?.observations ?? []).find(
    (row) => isRequested(row) || isRequested(row.diastolic)
  );
  return {
    data: reading && { reading, sourceMessageText: detail?.sourceMessageText },
    error,
    refetch,
  };
}
