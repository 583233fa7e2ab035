import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AdaptiveRow, Button } from '@/components/ui';
import { useCircle } from '@/features/circles';
import type { DoseOutcome } from '@/services/api/types';
import { spacing } from '@/theme';

import { buildDoseRow, DOSE_OUTCOMES, type DoseTarget } from '../doses';
import { useDoseText } from '../hooks/useDoseText';
import { useRecordDoses } from '../hooks/useRecordDoses';
import { RepeatedDoseNotice } from './RepeatedDoseNotice';

interface DoseRecorderProps {
  target: DoseTarget;
  onRecorded?: () => void;
}

/** The buttons that record a dose, below any warning. A viewer gets neither. */
export function DoseRecorder({ target, onRecorded }: DoseRecorderProps): ReactElement | null {
  const { t } = useTranslation('medications', { keyPrefix: 'doses' });
  const { formatTarget } = useDoseText();
  const recordDoses = useRecordDoses();
  const outcomes: DoseOutcome[] = target.scheduledAt ? DOSE_OUTCOMES : ['given'];
  if (useCircle().role === 'viewer') {
    return null;
  }

  return (
    <View style={styles.container}>
      <RepeatedDoseNotice {...buildDoseRow(target, 'given', new Date())} />
      <AdaptiveRow>
        {outcomes.map((outcome) => (
          <Button
            key={outcome}
            variant="secondary"
            label={target.scheduledAt ? t(`statuses.${outcome}`) : t('recordNow')}
            accessibilityLabel={t(`record.${outcome}`, { target: formatTarget(target) })}
            onPress={() => recordDoses([target], outcome).then(onRecorded)}
            style={styles.button}
          />
        ))}
      </AdaptiveRow>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, paddingBottom: spacing.md },
  button: { paddingHorizontal: spacing.xs },
});
