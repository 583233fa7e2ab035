import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Trend } from '@/services/api/types';
import { useIsLargeText } from '@/theme';

import { listDates } from '../points';
import { createProjection } from '../projection';
import { getScale } from '../scale';
import { DateAxis } from './DateAxis';
import { DaySelector } from './DaySelector';
import { Plot } from './Plot';
import { ValueAxis } from './ValueAxis';

const PLOT_HEIGHT = 96;
const LARGE_TEXT_PLOT_HEIGHT = 132;

interface TrendChartProps {
  trend: Trend;
  today: string;
  flaggedDate: string | undefined;
  selectedDate: string | undefined;
  onSelectDate: (date: string | undefined) => void;
  onPress: () => void;
}

export function TrendChart({
  trend,
  today,
  flaggedDate,
  ...selection
}: TrendChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const height = useIsLargeText() ? LARGE_TEXT_PLOT_HEIGHT : PLOT_HEIGHT;
  const dates = listDates(trend);
  const scale = useMemo(() => getScale(trend), [trend]);
  const projection = useMemo(
    () => createProjection(scale, dates.length, { width, height }),
    [scale, dates.length, width, height]
  );
  return (
    <View style={styles.chart}>
      <ValueAxis trend={trend} ticks={scale.ticks} projection={projection} />
      <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <DaySelector trend={trend} projection={projection} {...selection}>
          <Plot
            trend={trend}
            ticks={scale.ticks}
            projection={projection}
            flaggedDate={flaggedDate}
          />
        </DaySelector>
        <DateAxis dates={dates} today={today} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  plot: { flex: 1 },
});
