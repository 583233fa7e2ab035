import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet, useToast } from '@/components/ui';
import { useCircle } from '@/features/circles';
import { useReadingText, type Reading } from '@/features/observations';
import { deleteObservation } from '@/services/api/endpoints/observations';
import { invalidateCircle, useUserStores } from '@/store';

export function DeleteReadingButton({ reading }: { reading: Reading }): ReactElement {
  const { t } = useTranslation(['records', 'common']);
  const navigation = useNavigation();
  const { apiClient, queryClient } = useUserStores();
  const circleId = useCircle().id;
  const { formatTitle } = useReadingText();
  const toast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  // The screen closes before the refetch, which would report its entry as missing.
  const deletion = useMutation({
    mutationFn: () => deleteObservation(apiClient, circleId, reading.id),
    onSuccess: () => {
      navigation.goBack();
      toast.showSuccess(t('detail.deleted'));
      void invalidateCircle(queryClient, circleId);
    },
    onError: toast.showError,
  });

  return (
    <>
      <Button
        label={t('common:delete')}
        variant="dangerLink"
        icon="trash-can-outline"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('detail.deleteTitle')}
          message={t('detail.deleteMessage', { title: formatTitle(reading) })}
          confirmLabel={t('detail.deleteConfirm')}
          isLoading={deletion.isPending}
          onConfirm={() => deletion.mutate()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
