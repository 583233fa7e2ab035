import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AdaptiveRow, BottomSheet, Button, Text } from '@/components/ui';
import { useCircle, useCircleMutation } from '@/features/circles';
import { acknowledgeConcerns } from '@/services/api/endpoints/concerns';
import type { ConcernResponse } from '@/services/api/types';

import { CareContacts } from './CareContacts';
import { ConcernCard } from './ConcernCard';
import { ConcernHeader } from './ConcernHeader';

interface NewConcernsSheetProps {
  concerns: ConcernResponse[];
  onClose: () => void;
}

export function NewConcernsSheet({ concerns, onClose }: NewConcernsSheetProps): ReactElement {
  const { t } = useTranslation(['concerns', 'common']);
  const { personName } = useCircle();
  const acknowledgement = useCircleMutation(acknowledgeConcerns);
  const concernIds = concerns.map(({ id }) => id);

  return (
    <BottomSheet title={t('savedTitle', { personName })} onClose={onClose}>
      {concerns.map((concern) => (
        <ConcernCard key={concern.id} header={<ConcernHeader concern={concern} />}>
          <Text>{concern.nextStep}</Text>
        </ConcernCard>
      ))}
      <CareContacts concerns={concerns} onNavigate={onClose} />
      <Text variant="caption" color="textSecondary">
        {t('disclaimer')}
      </Text>
      <AdaptiveRow>
        <Button variant="secondary" label={t('common:done')} onPress={onClose} />
        <Button
          label={t('acknowledge')}
          isLoading={acknowledgement.isPending}
          onPress={() => acknowledgement.mutate(concernIds, { onSuccess: onClose })}
        />
      </AdaptiveRow>
    </BottomSheet>
  );
}
