import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui';
import { deleteAccount } from '@/services/api/endpoints/account';
import { useUserStores } from '@/store';

import { useWipePhone } from './useWipePhone';

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation('settings', { keyPrefix: 'deletion' });
  const { apiClient, getSession } = useUserStores();
  const toast = useToast();
  const wipePhone = useWipePhone();
  const deletion = useMutation({
    mutationFn: async () => {
      await deleteAccount(apiClient);
      await wipePhone();
    },
    onSuccess: () => toast.showSuccess(t('success')),
    onError: toast.showError,
  });

  // A deletion whose response is lost ends in a forced sign-out, which would keep unsent input.
  const handleUnmount = useEffectEvent(() => {
    if (!deletion.isIdle && !getSession()) {
      void wipePhone();
    }
  });
  useEffect(() => () => handleUnmount(), []);

  return deletion;
}
