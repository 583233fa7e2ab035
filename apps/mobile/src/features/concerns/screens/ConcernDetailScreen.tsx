import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, QueryState, Screen, ScreenHeader, Text } from '@/components/ui';
import { useCircle } from '@/features/circles';
import { NotesSection } from '@/features/notes';
import type { ScreenProps } from '@/navigation/types';

import { CareContacts } from '../components/CareContacts';
import { CitedObservations } from '../components/CitedObservations';
import { ConcernSummary } from '../components/ConcernSummary';
import { useConcernDetail, useUnresolvedConcerns } from '../hooks/useConcerns';

export function ConcernDetailScreen({ route }: ScreenProps<'ConcernDetail'>): ReactElement {
  const { t } = useTranslation('concerns');
  const { concernId } = route.params;
  const { personName } = useCircle();
  const { data, error, refetch } = useConcernDetail(concernId);
  const cachedConcern = useUnresolvedConcerns().data?.find(({ id }) => id === concernId);

  return (
    <Screen
      header={<ScreenHeader title={t('detail.title')} subtitle={t('about', { personName })} />}
    >
      <QueryState query={{ data: data ?? cachedConcern, error, refetch }}>
        {(concern) => (
          <>
            <ConcernSummary concern={concern} />
            {concern.sensitive && <Notice icon="lock-outline" message={t('detail.sensitive')} />}
            {concern.status !== 'resolved' && <CareContacts concerns={[concern]} />}
            <CitedObservations concern={concern} />
            <NotesSection concernId={concern.id} />
            <Text variant="caption" color="textSecondary">
              {t('disclaimer')}
            </Text>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
