import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AdaptiveRow, Button, ConfirmSheet, useToast } from '@/components/ui';
import { useCircle } from '@/features/circles';
import { useReadingText, type Reading } from '@/features/observations';
import { deleteObservation } from '@/services/api/endpoints/observations';
import { invalidateCircle, useCurrentUser, useUserStores } from '@/store';

export function ReadingActions({ reading }: { reading: Reading }): ReactNode {
  const { t } = useTranslation(['records', 'common']);
  const navigation = useNavigation();
  const { apiClient, queryClient } = useUserStores();
  const { id: circleId, role } = useCircle();
  const { formatTitle } = useReadingText();
  const toast = useToast();
  const canEdit = useCurrentUser().id === reading.authorId && role !== 'viewer';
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

  if (!canEdit && role !== 'owner') {
    return null;
  }
  return (
    <>
      <AdaptiveRow>
        {canEdit && (
          <Button
            label={t('common:edit')}
            variant="secondary"
            icon="pencil-outline"
            onPress={() =>
              navigation.navigate('EditObservation', { circleId, observationId: reading.id })
            }
          />
        )}
        <Button
          label={t('common:delete')}
          variant="dangerLink"
          icon="trash-can-outline"
          onPress={() => setIsConfirming(true)}
        />
      </AdaptiveRow>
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
