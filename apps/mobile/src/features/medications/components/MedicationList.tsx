import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListCard, ListRow, SectionHeading } from '@/components/ui';
import { useCircle } from '@/features/circles';
import { joinDetails, useFormatters } from '@/localization';
import type { MedicationResponse, MedicationStatus } from '@/services/api/types';

import { getScheduleKind } from '../medicationForm';
import { ISO_WEEKDAYS, parseDailyTime, WALL_CLOCK_ZONE } from '../wallClock';

interface MedicationListProps {
  status: MedicationStatus;
  medications: MedicationResponse[];
}

/** Lists those of `medications` that have `status`, under its heading. */
export function MedicationList({ status, medications }: MedicationListProps): ReactElement | null {
  const { t } = useTranslation('medications');
  const { formatDate, formatTime } = useFormatters();
  const navigation = useNavigation();
  const { id: circleId, role } = useCircle();
  const listedMedications = medications.filter((medication) => medication.status === status);
  if (listedMedications.length === 0) {
    return null;
  }

  function formatSchedule(medication: MedicationResponse): string {
    const { weekdays, dailyTimes, startDate, stopDate } = medication;
    const dayNames = ISO_WEEKDAYS.filter((weekday) => weekdays.includes(weekday)).map((weekday) =>
      t(`weekdays.${weekday}`)
    );
    const times = dailyTimes.map((time) => formatTime(parseDailyTime(time), WALL_CLOCK_ZONE));
    return joinDetails(
      getScheduleKind(medication) === 'weekly' && dayNames.join(', '),
      times.join(', ') || t('scheduleKinds.asNeeded'),
      status === 'upcoming' && startDate && t('list.firstDay', { date: formatDate(startDate) }),
      stopDate && t('list.lastDay', { date: formatDate(stopDate) })
    );
  }

  function openForm(medicationId: string): void {
    navigation.navigate('MedicationForm', { circleId, medicationId });
  }

  return (
    <>
      <SectionHeading title={t(`list.headings.${status}`)} />
      <ListCard>
        {listedMedications.map((medication) => (
          <ListRow
            key={medication.id}
            title={joinDetails(medication.name, medication.dose)}
            subtitle={formatSchedule(medication)}
            leading={
              <IconTile
                icon={status === 'stopped' ? 'pill-off' : 'pill'}
                tone={status === 'active' ? 'primary' : 'neutral'}
              />
            }
            onPress={role === 'viewer' ? undefined : () => openForm(medication.id)}
          />
        ))}
      </ListCard>
    </>
  );
}
