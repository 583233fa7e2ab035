import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { useCircle } from '@/features/circles';
import { listMedications } from '@/services/api/endpoints/medications';
import { getResourceKey } from '@/services/api/queryKeys';
import type { ApiClient, MedicationResponse } from '@/services/api/types';
import { useUserStores } from '@/store';

export function buildMedicationsQuery(
  client: ApiClient,
  circleId: string
): UseQueryOptions<MedicationResponse[]> {
  return {
    queryKey: getResourceKey(circleId, 'medications', 'list'),
    queryFn: () => listMedications(client, circleId),
    meta: { isPersisted: true },
  };
}

export function useMedications(): UseQueryResult<MedicationResponse[]> {
  return useQuery(buildMedicationsQuery(useUserStores().apiClient, useCircle().id));
}
