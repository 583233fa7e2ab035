import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState, Screen, ScreenHeader } from '@/components/ui';
import { useObservation } from '@/features/observations';
import type { ScreenProps } from '@/navigation/types';

import { EditForm } from '../components/EditForm';

export function EditObservationScreen({ route }: ScreenProps<'EditObservation'>): ReactElement {
  const { t } = useTranslation('review');
  const observationQuery = useObservation(route.params.observationId);
  return observationQuery.data ? (
    <EditForm reading={observationQuery.data.reading} />
  ) : (
    <Screen header={<ScreenHeader title={t('editTitle')} />}>
      <QueryState query={observationQuery}>{() => null}</QueryState>
    </Screen>
  );
}
