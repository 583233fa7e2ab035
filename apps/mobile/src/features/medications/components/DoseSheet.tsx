import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, ListCard, Notice, Text } from '@/components/ui';
import { useCircle } from '@/features/circles';
import { useCurrentUser } from '@/store';

import type { Dose, DoseTarget } from '../doses';
import { useDoseText } from '../hooks/useDoseText';
import { DoseRecorder } from './DoseRecorder';
import { RecordedDoseRow } from './RecordedDoseRow';

interface DoseSheetProps {
  target: DoseTarget;
  doses: Dose[];
  isRepeated: boolean;
  onClose: () => void;
}

export function DoseSheet({ target, doses, isRepeated, onClose }: DoseSheetProps): ReactElement {
  const { t } = useTranslation('medications', { keyPrefix: 'doses' });
  const { role } = useCircle();
  const userId = useCurrentUser().id;
  const { formatTarget } = useDoseText();

  return (
    <BottomSheet title={formatTarget(target)} onClose={onClose}>
      {isRepeated && <Notice icon="alert-outline" tone="danger" message={t('repeatedAdvice')} />}
      <ListCard>
        {doses.map((dose) => (
          <RecordedDoseRow key={dose.observationId} dose={dose} onOpen={onClose} />
        ))}
      </ListCard>
      {doses.some(({ authorId }) => authorId === userId) && (
        <Text variant="detail" color="textSecondary">
          {t('correctionHint')}
        </Text>
      )}
      {role !== 'viewer' && <Text variant="label">{t('recordAgain')}</Text>}
      <DoseRecorder target={target} onRecorded={onClose} />
    </BottomSheet>
  );
}
