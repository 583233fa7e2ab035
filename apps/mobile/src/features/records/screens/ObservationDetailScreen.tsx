import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState, Screen, ScreenHeader } from '@/components/ui';
import { useCircle } from '@/features/circles';
import { ObservationConcerns } from '@/features/concerns';
import { NotesSection } from '@/features/notes';
import { getObservationIds, useObservation } from '@/features/observations';
import { PhotosSection } from '@/features/photos';
import type { ScreenProps } from '@/navigation/types';

import { ReadingActions } from '../components/ReadingActions';
import { ReadingFacts } from '../components/ReadingFacts';

export function ObservationDetailScreen({ route }: ScreenProps<'ObservationDetail'>): ReactElement {
  const { t } = useTranslation('records', { keyPrefix: 'detail' });
  const { personName } = useCircle();
  const observationQuery = useObservation(route.params.observationId);

  return (
    <Screen
      header={<ScreenHeader title={t('title')} subtitle={t('subtitle', { name: personName })} />}
    >
      <QueryState query={observationQuery}>
        {({ reading, sourceMessageText }) => (
          <>
            <ReadingFacts reading={reading} sourceMessageText={sourceMessageText} />
            <ReadingActions reading={reading} />
            <ObservationConcerns observationIds={getObservationIds(reading)} />
            <PhotosSection observation={reading} />
            <NotesSection observationId={reading.id} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
