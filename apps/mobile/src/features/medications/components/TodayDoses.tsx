import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, QueryState, SectionHeading } from '@/components/ui';
import { useCircle } from '@/features/circles';

import { useDoseSchedule } from '../hooks/useDoseSchedule';
import { useMedications } from '../hooks/useMedications';
import { TodayDosesCard } from './TodayDosesCard';

/** Renders nothing for a circle without current medications. */
export function TodayDoses(): ReactElement | null {
  const { t } = useTranslation('medications');
  const navigation = useNavigation();
  const circle = useCircle();
  const scheduleQuery = useDoseSchedule();
  const hasMedications = useMedications().data?.some(({ status }) => status !== 'stopped');
  if (!hasMedications) {
    return null;
  }

  return (
    <>
      <SectionHeading
        title={t('doses.title')}
        action={
          <Button
            variant="link"
            label={t('title')}
            onPress={() => navigation.navigate('Medications', { circleId: circle.id })}
          />
        }
      />
      <QueryState query={scheduleQuery}>
        {(schedule) => <TodayDosesCard schedule={schedule} hasLoadError={scheduleQuery.isError} />}
      </QueryState>
    </>
  );
}
