import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useToast } from '@/components/ui';
import type { ApiClient } from '@/services/api/types';
import { invalidateCircle, useUserStores } from '@/store';

import { useCircle } from '../components/CircleProvider';

/**
 * Calls `endpoint` for the current circle. It needs a connection, shows a failure as a toast,
 * and succeeds only after the circle's queries are refetched.
 */
export function useCircleMutation<Variables = void, Result = void>(
  endpoint: (client: ApiClient, circleId: string, variables: Variables) => Promise<Result>
): UseMutationResult<Result, Error, Variables> {
  const { apiClient, queryClient } = useUserStores();
  const circle = useCircle();
  return useMutation({
    mutationFn: (variables) => endpoint(apiClient, circle.id, variables),
    onSuccess: () => invalidateCircle(queryClient, circle.id),
    onError: useToast().showError,
  });
}
