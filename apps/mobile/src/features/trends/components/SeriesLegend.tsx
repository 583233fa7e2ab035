import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui';
import { DIASTOLIC_CODE } from '@/features/catalog';
import type { Trend } from '@/services/api/types';
import { spacing } from '@/theme';

import { getSeriesTone } from '../seriesTones';

/** Names the two lines of a blood-pressure chart. */
export function SeriesLegend({ trend }: { trend: Trend }): ReactElement {
  const { t } = useTranslation('trends');
  return (
    <View aria-hidden style={styles.legend}>
      {trend.series.map((series) => (
        <Badge
          key={series.code}
          label={t(series.code === DIASTOLIC_CODE ? 'diastolic' : 'systolic')}
          tone={getSeriesTone(trend, series)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
});
