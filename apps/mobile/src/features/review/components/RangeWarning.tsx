import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui';
import { useCircle } from '@/features/circles';
import { isOutsideRange } from '@/features/observations';
import { spacing } from '@/theme';

import { convertToObservations, type Row } from '../rows';

/** Lets the author catch a mistyped reading before it alerts the circle. */
export function RangeWarning({ row }: { row: Row }): ReactNode {
  const { t } = useTranslation('review');
  const { personName, vitalRanges } = useCircle();
  return (
    convertToObservations(row).some((observation) => isOutsideRange(observation, vitalRanges)) && (
      <Text variant="label" color="warning" style={styles.warning}>
        {t('outsideRange', { name: personName })}
      </Text>
    )
  );
}

const styles = StyleSheet.create({
  warning: { paddingBottom: spacing.sm },
});
