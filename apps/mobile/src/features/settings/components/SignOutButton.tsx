import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button, ConfirmSheet, useToast } from '@/components/ui';
import { deleteSession } from '@/services/api/endpoints/auth';
import { useUserStores } from '@/store';

import { useWipePhone } from '../hooks/useWipePhone';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'signOut' });
  const { apiClient, outbox } = useUserStores();
  const wipePhone = useWipePhone();
  const [isConfirming, setIsConfirming] = useState(false);
  const unsentCount = useStore(
    outbox.store,
    ({ items }) => items.filter(({ kind }) => kind !== 'discard').length
  );
  const signOut = useMutation({
    mutationFn: async () => {
      // A borrowed phone must be wiped offline too. That deletes the only copy of the tokens.
      await deleteSession(apiClient).catch(() => {});
      await wipePhone();
    },
    onError: useToast().showError,
  });

  return (
    <>
      <Button
        label={t('action')}
        variant="secondary"
        icon="logout"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('title', { count: unsentCount })}
          message={t('message', { count: unsentCount })}
          confirmLabel={t('confirm', { count: unsentCount })}
          confirmVariant={unsentCount > 0 ? 'danger' : 'primary'}
          isLoading={signOut.isPending}
          onConfirm={() => signOut.mutate()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
