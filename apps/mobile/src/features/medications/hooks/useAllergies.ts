import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useCircle } from '@/features/circles';
import { listAllergies } from '@/services/api/endpoints/medications';
import { getResourceKey } from '@/services/api/queryKeys';
import type { AllergyResponse } from '@/services/api/types';
import { useUserStores } from '@/store';

export function useAllergies(): UseQueryResult<AllergyResponse[]> {
  const { apiClient } = useUserStores();
  const circle = useCircle();
  return useQuery({
    queryKey: getResourceKey(circle.id, 'medications', 'allergies'),
    queryFn: () => listAllergies(apiClient, circle.id),
    meta: { isPersisted: true },
  });
}
