import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Trend } from '@/services/api/types';
import { spacing } from '@/theme';

import { useTrendText } from '../hooks/useTrendText';
import type { Projection } from '../projection';
import { AxisLabel } from './AxisLabel';

const TICK_HEIGHT = 32;

interface ValueAxisProps {
  trend: Trend;
  ticks: number[];
  projection: Projection;
}

export function ValueAxis({ trend, ticks, projection }: ValueAxisProps): ReactElement {
  const { formatTick } = useTrendText(trend);
  return (
    <View aria-hidden style={styles.axis}>
      {ticks.map((tick) => (
        <View key={tick} style={[styles.tick, { top: projection.getY(tick) - TICK_HEIGHT / 2 }]}>
          <AxisLabel text={formatTick(tick)} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { minWidth: spacing.xxl, paddingRight: spacing.sm },
  // The margin cancels the height. Unlike absolute ones, such ticks give the axis their width.
  tick: { height: TICK_HEIGHT, marginBottom: -TICK_HEIGHT, justifyContent: 'center' },
});
