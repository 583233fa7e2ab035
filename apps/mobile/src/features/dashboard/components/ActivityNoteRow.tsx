import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow } from '@/components/ui';
import { findCatalogItem } from '@/features/catalog';
import { useCircle } from '@/features/circles';
import { joinDetails, useFormatters } from '@/localization';
import type { ActivityNote } from '@/services/api/types';

export function ActivityNoteRow({ note }: { note: ActivityNote }): ReactElement {
  const { t } = useTranslation('dashboard');
  const { formatDayAndTime } = useFormatters();
  const navigation = useNavigation();
  const { id: circleId, timeZone } = useCircle();
  const { concernId, observationId } = note;
  return (
    <ListRow
      leading={<IconTile icon="note-text-outline" />}
      title={joinDetails(note.authorName, findCatalogItem(note.itemCode)?.label)}
      subtitle={t('activity.note', {
        text: note.text,
        time: formatDayAndTime(note.createdAt, timeZone),
      })}
      onPress={() =>
        concernId
          ? navigation.navigate('ConcernDetail', { circleId, concernId })
          : navigation.navigate('ObservationDetail', { circleId, observationId })
      }
    />
  );
}
