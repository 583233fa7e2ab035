import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, QueryState, Screen, ScreenHeader } from '@/components/ui';
import { useCircle } from '@/features/circles';
import type { ScreenProps } from '@/navigation/types';

import { AllergySection } from '../components/AllergySection';
import { MedicationList } from '../components/MedicationList';
import { ReminderSwitch } from '../components/ReminderSwitch';
import { useMedications } from '../hooks/useMedications';

export function MedicationsScreen({ navigation }: ScreenProps<'Medications'>): ReactElement {
  const { t } = useTranslation('medications');
  const { id: circleId, personName, role } = useCircle();
  const medicationsQuery = useMedications();
  const canEdit = role !== 'viewer';

  return (
    <Screen
      header={<ScreenHeader title={t('title')} subtitle={personName} />}
      footer={
        canEdit && (
          <Button
            icon="plus"
            label={t('add')}
            onPress={() => navigation.navigate('MedicationForm', { circleId })}
          />
        )
      }
    >
      <QueryState query={medicationsQuery}>
        {(medications) => (
          <>
            <AllergySection />
            {medications.length === 0 && (
              <EmptyState
                icon="pill"
                title={t('list.emptyTitle')}
                message={t(canEdit ? 'list.emptyMessage' : 'list.emptyViewerMessage', {
                  personName,
                })}
              />
            )}
            <MedicationList status="active" medications={medications} />
            <MedicationList status="upcoming" medications={medications} />
            {canEdit && medications.length > 0 && <ReminderSwitch />}
            <MedicationList status="stopped" medications={medications} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
