import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListCard, SectionHeading, Text } from '@/components/ui';
import { useCircle } from '@/features/circles';
import { ConcernRow } from '@/features/concerns';
import { groupReadings, ReadingRow } from '@/features/observations';
import { joinDetails, useFormatters } from '@/localization';
import type { RootNavigation } from '@/navigation/types';
import type { ActivityResponse } from '@/services/api/types';

import { useActivityDescription } from '../hooks/useActivityDescription';
import { ActivityNoteRow } from './ActivityNoteRow';

export function ActivityList({ activity }: { activity: ActivityResponse }): ReactElement {
  const { t } = useTranslation('dashboard');
  const { formatDay, formatTime } = useFormatters();
  const navigation = useNavigation<RootNavigation>();
  const { id: circleId, timeZone } = useCircle();
  const description = useActivityDescription(activity.summary);
  const readings = groupReadings(activity.observations);
  const concerns = [
    ...activity.concerns.filter(({ status }) => status !== 'resolved'),
    ...activity.concerns.filter(({ status }) => status === 'resolved'),
  ];
  const dates = [...new Set(readings.map((reading) => reading.localDate))];
  return (
    <>
      <Text color="textSecondary">{description}</Text>
      {concerns.length > 0 && (
        <>
          <SectionHeading title={t('activity.concernsHeading')} />
          <ListCard>
            {concerns.map((concern) => (
              <ConcernRow key={concern.id} concern={concern} />
            ))}
          </ListCard>
        </>
      )}
      {activity.notes.length > 0 && (
        <>
          <SectionHeading title={t('activity.notesHeading')} />
          <ListCard>
            {activity.notes.map((note) => (
              <ActivityNoteRow key={note.id} note={note} />
            ))}
          </ListCard>
        </>
      )}
      {dates.map((date) => (
        <Fragment key={date}>
          <SectionHeading title={formatDay(date, timeZone)} />
          <ListCard>
            {readings
              .filter((reading) => reading.localDate === date)
              .map((reading) => (
                <ReadingRow
                  key={reading.id}
                  reading={reading}
                  subtitle={joinDetails(
                    formatTime(reading.observedAt, timeZone),
                    reading.authorName
                  )}
                  onPress={() =>
                    navigation.navigate('ObservationDetail', {
                      circleId,
                      observationId: reading.id,
                    })
                  }
                />
              ))}
          </ListCard>
        </Fragment>
      ))}
      {activity.hasMoreObservations && (
        <Button
          label={t('activity.olderEntries')}
          variant="secondary"
          onPress={() => navigation.popTo('CircleTabs', { circleId, screen: 'Records' })}
        />
      )}
    </>
  );
}
