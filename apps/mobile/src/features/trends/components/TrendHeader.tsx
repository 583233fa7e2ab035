import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { useCircle } from '@/features/circles';
import { useFormatters } from '@/localization';
import type { Trend } from '@/services/api/types';
import { createThemedStyles, spacing } from '@/theme';

import { useTrendText } from '../hooks/useTrendText';

interface TrendHeaderProps {
  trend: Trend;
  selectedDate: string | undefined;
  onPress: () => void;
}

export function TrendHeader({ trend, selectedDate, onPress }: TrendHeaderProps): ReactElement {
  const { t } = useTranslation('trends');
  const styles = useStyles();
  const { timeZone } = useCircle();
  const { formatDay } = useFormatters();
  const { describeChart, describeDay } = useTrendText(trend);
  return (
    <Touchable aria-label={describeChart()} accessibilityHint={t('opensRecords')} onPress={onPress}>
      <View style={styles.titleRow}>
        <Text variant="bodyStrong" style={styles.title}>
          {trend.title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatDay(trend.latestDate, timeZone)}
        </Text>
        <Text variant="heading">{trend.latestText}</Text>
      </View>
      <Text variant="detail" color="textSecondary" style={!!selectedDate && styles.hidden}>
        {trend.summary}
      </Text>
      {selectedDate && (
        <Text variant="label" style={styles.dayValue}>
          {describeDay(selectedDate)}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    titleRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      columnGap: spacing.sm,
    },
    title: { flexGrow: 1 },
    hidden: { opacity: 0 },
    // An overlay, so that a longer text does not move the chart under the finger.
    dayValue: {
      position: 'absolute',
      left: 0,
      right: 0,
      bottom: spacing.xs,
      backgroundColor: colors.surface,
    },
  })
);
