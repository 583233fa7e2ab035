import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useToast } from '@/components/ui';
import { getProfile, updateProfile } from '@/services/api/endpoints/profile';
import { PROFILE_KEY } from '@/services/api/queryKeys';
import type { UserResponse, UserUpdate } from '@/services/api/types';
import { useSessionStore, useUserStores } from '@/store';

export function useUpdateProfile(): UseMutationResult<UserResponse, Error, UserUpdate> {
  const { apiClient, queryClient } = useUserStores();
  const { saveUser } = useSessionStore().getState();
  return useMutation({
    mutationFn: (update) => updateProfile(apiClient, update),
    onSuccess: async (user) => {
      // Responses contain the user's name, and values in the user's units.
      void queryClient.invalidateQueries();
      await saveUser(user);
    },
    onError: useToast().showError,
  });
}

/** Applies profile changes that the user made on another phone. */
export function useProfileSync(): void {
  const { apiClient } = useUserStores();
  const { saveUser } = useSessionStore().getState();
  const { data: user } = useQuery({ queryKey: PROFILE_KEY, queryFn: () => getProfile(apiClient) });
  useEffect(() => {
    if (user) {
      void saveUser(user);
    }
  }, [user, saveUser]);
}
