import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListCard, SectionHeading } from '@/components/ui';
import { useCircle } from '@/features/circles';
import { groupReadings, ReadingRow, useAuthorName } from '@/features/observations';
import { joinDetails, useFormatters } from '@/localization';
import type { ConcernResponse } from '@/services/api/types';

import { useConcernDetail } from '../hooks/useConcerns';

export function CitedObservations({ concern }: { concern: ConcernResponse }): ReactNode {
  const { t } = useTranslation('concerns', { keyPrefix: 'detail' });
  const navigation = useNavigation();
  const { id: circleId, timeZone } = useCircle();
  const { formatDayAndTime } = useFormatters();
  const getAuthorName = useAuthorName();
  const observations = useConcernDetail(concern.id).data?.observations;

  function openObservation(observationId: string): void {
    navigation.navigate('ObservationDetail', { circleId, observationId });
  }

  // The observation's own screen also works offline.
  if (!observations) {
    return (
      <Button
        variant="secondary"
        label={t('openEntry')}
        onPress={() => openObservation(concern.observationId)}
      />
    );
  }
  if (observations.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t('entries')} />
      <ListCard>
        {groupReadings(observations).map((reading) => (
          <ReadingRow
            key={reading.id}
            reading={reading}
            subtitle={joinDetails(
              formatDayAndTime(reading.observedAt, timeZone),
              getAuthorName(reading)
            )}
            badge={null}
            onPress={() => openObservation(reading.id)}
          />
        ))}
      </ListCard>
    </>
  );
}
