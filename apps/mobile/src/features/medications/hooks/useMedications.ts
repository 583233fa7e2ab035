import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { useCircle } from '@/features/circles';
import { listAllergies, listMedications } from '@/services/api/endpoints/medications';
import { getResourceKey } from '@/services/api/queryKeys';
import type { AllergyResponse, ApiClient, MedicationResponse } from '@/services/api/types';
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

export function useAllergies(): UseQueryResult<AllergyResponse[]> {
  const { apiClient } = useUserStores();
  const circle = useCircle();
  return useQuery({
    queryKey: getResourceKey(circle.id, 'medications', 'allergies'),
    queryFn: () => listAllergies(apiClient, circle.id),
    meta: { isPersisted: true },
  });
}
