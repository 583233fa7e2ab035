import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { ScreenHeader, useToast } from '@/components/ui';
import { createCircle } from '@/services/api/endpoints/circles';
import type { CircleFields } from '@/services/api/types';
import { useServices } from '@/services/ServicesContext';
import { invalidateCircle, useUserStores } from '@/store';

import { PersonForm } from '../components/PersonForm';
import { useOpenCircle } from '../hooks/useOpenCircle';

export function CreateCircleScreen(): ReactElement {
  const { t } = useTranslation('circles', { keyPrefix: 'setup' });
  const { timeZone } = useServices().locale;
  const { apiClient, queryClient } = useUserStores();
  const openCircle = useOpenCircle();
  // One id for all attempts, so that a retry after a lost response creates no second circle.
  const [circleId] = useState(() => createUuid());
  const creation = useMutation({
    mutationFn: (fields: CircleFields) => createCircle(apiClient, { id: circleId, ...fields }),
    onSuccess: async () => {
      await invalidateCircle(queryClient, circleId);
      openCircle(circleId);
    },
    onError: useToast().showError,
  });

  return (
    <PersonForm
      header={<ScreenHeader title={t('createTitle')} subtitle={t('createSubtitle')} />}
      initialFields={{ personName: '', conditions: [], timeZone }}
      isSaving={creation.isPending}
      onSave={(fields) => creation.mutate(fields)}
    />
  );
}
