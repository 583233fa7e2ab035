import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui';
import type { TabScreenProps } from '@/navigation/types';
import type { Trend } from '@/services/api/types';
import { spacing } from '@/theme';

import { SeriesLegend } from './SeriesLegend';
import { TrendChart } from './TrendChart';
import { TrendHeader } from './TrendHeader';

interface TrendCardProps {
  trend: Trend;
  today: string;
  /** A day to mark although its readings are within range. */
  flaggedDate?: string;
}

export const TrendCard = memo(function TrendCard({
  trend,
  today,
  flaggedDate,
}: TrendCardProps): ReactElement {
  const navigation = useNavigation<TabScreenProps<'Dashboard'>['navigation']>();
  const [selectedDate, setSelectedDate] = useState<string>();
  const openRecords = (): void => navigation.navigate('Records', { category: trend.category });
  return (
    <Card style={styles.card}>
      <TrendHeader trend={trend} selectedDate={selectedDate} onPress={openRecords} />
      <TrendChart
        trend={trend}
        today={today}
        flaggedDate={flaggedDate}
        selectedDate={selectedDate}
        onSelectDate={setSelectedDate}
        onPress={openRecords}
      />
      {trend.series.length > 1 && <SeriesLegend trend={trend} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
