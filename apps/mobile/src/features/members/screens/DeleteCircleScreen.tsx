import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen, ScreenHeader } from '@/components/ui';
import { useCircle, useOpenCircle } from '@/features/circles';
import type { ScreenProps } from '@/navigation/types';
import { deleteCircle } from '@/services/api/endpoints/members';

import { ConfirmedAction } from '../components/ConfirmedAction';

export function DeleteCircleScreen({ navigation }: ScreenProps<'DeleteCircle'>): ReactElement {
  const { t } = useTranslation('members', { keyPrefix: 'deletion' });
  const { id: circleId, personName, memberCount } = useCircle();
  const openCircle = useOpenCircle();

  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <EmptyState
        icon="trash-can-outline"
        tone="danger"
        title={t('heading', { personName })}
        message={t('consequences', { count: memberCount })}
      >
        <Button
          label={t('export')}
          variant="secondary"
          onPress={() => navigation.navigate('VisitSummary', { circleId })}
        />
        <ConfirmedAction
          action="deleteCircle"
          variant="danger"
          sendRequest={deleteCircle}
          onSuccess={() => openCircle(null)}
        />
      </EmptyState>
    </Screen>
  );
}
