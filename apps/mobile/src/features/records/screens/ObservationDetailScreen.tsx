import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, QueryState, Screen, ScreenHeader } from '@/components/ui';
import { useCircle } from '@/features/circles';
import { ObservationConcerns } from '@/features/concerns';
import { NotesSection } from '@/features/notes';
import { getObservationIds, useObservation } from '@/features/observations';
import { PhotosSection } from '@/features/photos';
import type { ScreenProps } from '@/navigation/types';
import { useCurrentUser } from '@/store';

import { DeleteReadingButton } from '../components/DeleteReadingButton';
import { ReadingFacts } from '../components/ReadingFacts';

export function ObservationDetailScreen({
  navigation,
  route,
}: ScreenProps<'ObservationDetail'>): ReactElement {
  const { t } = useTranslation(['records', 'common']);
  const { personName, role } = useCircle();
  const userId = useCurrentUser().id;
  const observationQuery = useObservation(route.params.observationId);
  const canEdit = observationQuery.data?.reading.authorId === userId && role !== 'viewer';

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('detail.title')}
          subtitle={t('detail.subtitle', { name: personName })}
        />
      }
    >
      <QueryState query={observationQuery}>
        {({ reading, sourceMessageText }) => (
          <>
            <ReadingFacts reading={reading} sourceMessageText={sourceMessageText} />
            {canEdit && (
              <Button
                label={t('common:edit')}
                variant="secondary"
                icon="pencil-outline"
                onPress={() => navigation.navigate('EditObservation', route.params)}
              />
            )}
            <ObservationConcerns observationIds={getObservationIds(reading)} />
            <PhotosSection observation={reading} />
            <NotesSection observationId={reading.id} />
            {(canEdit || role === 'owner') && <DeleteReadingButton reading={reading} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
