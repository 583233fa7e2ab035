import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import { useCircle } from '@/features/circles';

import type { Dose } from '../doses';
import { useDoseText } from '../hooks/useDoseText';
import { StatusBadge } from './StatusBadge';

interface RecordedDoseRowProps {
  dose: Dose;
  leading?: ReactNode;
  onOpen?: () => void;
}

/** Opens the dose's observation, where it is corrected or deleted, once the server has it. */
export function RecordedDoseRow({ dose, leading, onOpen }: RecordedDoseRowProps): ReactElement {
  const { t } = useTranslation('medications');
  const navigation = useNavigation();
  const circle = useCircle();
  const { formatAttribution } = useDoseText();

  function openObservation(): void {
    onOpen?.();
    navigation.navigate('ObservationDetail', {
      circleId: circle.id,
      observationId: dose.observationId,
    });
  }

  return (
    <ListRow
      title={dose.description ?? t('doses.unnamed')}
      subtitle={formatAttribution(dose)}
      leading={leading}
      badge={<StatusBadge status={dose.outcome} />}
      onPress={dose.syncState ? undefined : openObservation}
    />
  );
}
